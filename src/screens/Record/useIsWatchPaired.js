import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../runtime/contexts';

/** Checks again when the app returns, as a watch is paired outside it. */
export function useIsWatchPaired() {
  const { watchConnectivity } = useServices();
  const [isPaired, setIsPaired] = useState(false);
  useEffect(() => {
    const checkPairing = () =>
      watchConnectivity.isPaired().then(setIsPaired, () => setIsPaired(false));
    checkPairing();
    const subscription = AppState.addEventListener('change', checkPairing);
    return () => subscription.remove();
  }, [watchConnectivity]);
  return isPaired;
}
