import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useUserRuntime } from '../../runtime/contexts';
import { useRecorderState } from '../ride/useRecorderState';

/** Returns `{cache, disabledReason}` per nearby cache. The reason is null if it can be found. */
export function useNearbyCaches() {
  const { t } = useTranslation();
  const { findableCaches, nearbyCaches } = useStore(useUserRuntime().treatCacheMonitor.store);
  const isGpsLost = useRecorderState(state => state.gpsQuality === 'lost');
  const reason = t(isGpsLost ? 'caches.ride.gpsLost' : 'caches.ride.outside');
  return nearbyCaches.map(cache => ({
    cache,
    disabledReason: findableCaches.includes(cache) ? null : reason,
  }));
}
