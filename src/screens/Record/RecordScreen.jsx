import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useRecorderState } from '../../components/ride/useRecorderState';
import { useUserRuntime } from '../../runtime/contexts';
import { CurrentRideView } from './CurrentRideView';
import { RideSetupView } from './RideSetupView';

/** The params `horseId`, `planItemId` and `planWeekStart` preset the next ride. */
export function RecordScreen({ navigation, route: { params } }) {
  const { recorder, rideDraft } = useUserRuntime();
  const hasRide = useRecorderState(state => state.status !== 'idle');

  useEffect(() => {
    if (params?.horseId) {
      const { horseId, planItemId, planWeekStart } = params;
      const planItem =
        planItemId && planWeekStart ? { id: planItemId, weekStart: planWeekStart, horseId } : null;
      rideDraft.updateChoices({ horseId, planItem });
      // A tab keeps its params, and these apply to one ride only.
      navigation.replaceParams({});
    }
  }, [navigation, params, rideDraft]);

  // Navigation follows the recorder, because the watch also starts rides.
  useFocusEffect(
    useCallback(
      () =>
        recorder.store.subscribe(({ rideId }, previousState) => {
          if (rideId && !previousState.rideId) {
            navigation.navigate('ActiveRide');
          }
        }),
      [navigation, recorder],
    ),
  );

  return hasRide ? <CurrentRideView /> : <RideSetupView />;
}
