import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { LiveShareNotice } from '../../components/live/LiveShareNotice';
import { LiveSharePill } from '../../components/live/LiveSharePill';
import { useLiveShareState } from '../../components/live/useLiveShareState';
import { MinimizeRideButton } from '../../components/ride/MinimizeRideButton';
import { RideControls } from '../../components/ride/RideControls';
import { RideNotices } from '../../components/ride/RideNotices';
import { useRecorderState } from '../../components/ride/useRecorderState';
import { NearbyCacheBanner } from '../../components/treatCaches/NearbyCacheBanner';
import { buildOpenTabAction } from '../../navigation/resolveDeepLink';
import { ProgramRunnerView } from '../ProgramRunner/ProgramRunnerView';
import { FreeRideView } from './FreeRideView';

export function ActiveRideScreen({ navigation }) {
  const isFocused = useIsFocused();
  const status = useRecorderState(state => state.status);
  const isShared = useLiveShareState(state => state.isEnabled);
  const hasProgram = useRecorderState(state => Boolean(state.setup?.classProgramId));

  // Navigation follows the status, because the watch and the pause timeout also end a ride.
  useEffect(() => {
    if (isFocused && status === 'ended') {
      navigation.replace('SaveRide');
    } else if (isFocused && status === 'idle') {
      navigation.dispatch(buildOpenTabAction('Record'));
    }
  }, [isFocused, navigation, status]);

  if (hasProgram) {
    return (
      <ProgramRunnerView
        notices={
          <>
            {isShared ? <LiveSharePill /> : null}
            <RideNotices isGpsRequired={false} />
            <LiveShareNotice />
            <NearbyCacheBanner />
          </>
        }
        controls={<RideControls />}
        headerAction={<MinimizeRideButton />}
      />
    );
  }
  return <FreeRideView />;
}
