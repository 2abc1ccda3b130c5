import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRecorderState } from '../../components/ride/useRecorderState';
import { buildOpenTabAction } from '../../navigation/resolveDeepLink';
import { FreeRideView } from './FreeRideView';

export function ActiveRideScreen({ navigation }) {
  const isFocused = useIsFocused();
  const status = useRecorderState(state => state.status);

  // Navigation follows the status, because the watch and the pause timeout also end a ride.
  useEffect(() => {
    if (isFocused && status === 'ended') {
      navigation.replace('SaveRide');
    } else if (isFocused && status === 'idle') {
      navigation.dispatch(buildOpenTabAction('Record'));
    }
  }, [isFocused, navigation, status]);

  return <FreeRideView />;
}
