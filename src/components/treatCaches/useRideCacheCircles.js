import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useUserRuntime } from '../../runtime/contexts';
import { buildCacheOverlays } from './cacheAppearance';

/** Returns the `circles` of the caches around the current ride. */
export function useRideCacheCircles() {
  const caches = useStore(useUserRuntime().treatCacheMonitor.store, state => state.localCaches);
  return useMemo(() => buildCacheOverlays(caches).circles, [caches]);
}
