import { useSyncExternalStore } from 'react';

import { useServices } from '../runtime/contexts';

export function useIsOnline() {
  const { networkStatus } = useServices();
  return useSyncExternalStore(networkStatus.subscribe, networkStatus.isOnline);
}
