import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const ENTRANCE_DURATION_MS = 220;

/** Returns a shared value that goes from 0 to 1 on mount, at once when motion is reduced. */
export function useEntranceProgress() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: ENTRANCE_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);
  return progress;
}
