import carrotIcon from '@iconify-icons/mdi/carrot';
import checkIcon from '@iconify-icons/mdi/check-bold';
import pinIcon from '@iconify-icons/mdi/map-marker';

import { getCacheStatus } from '../../data/treatCaches/getCacheStatus';
import { darkColors } from '../../theme/colors';

/** By cache status, in list order. `color` is a key of the dark theme, as maps are always dark. */
export const CACHE_APPEARANCES = {
  unfound: { icon: carrotIcon, color: 'warningText' },
  own: { icon: pinIcon, color: 'accentText' },
  found: { icon: checkIcon, color: 'success' },
};

export const CACHE_STATUSES = Object.keys(CACHE_APPEARANCES);

/** Returns the `circles` of `MapView`, and `markers` for the rider's own caches. */
export function buildCacheOverlays(caches) {
  return {
    circles: caches.map(cache => ({
      id: cache.id,
      center: cache.center,
      radiusM: cache.radiusM,
      color: darkColors[CACHE_APPEARANCES[getCacheStatus(cache)].color],
    })),
    markers: caches
      .filter(({ point }) => point)
      .map(({ id, point }) => ({ id, kind: 'pin', coordinate: point })),
  };
}

export const formatCacheTitle = (t, cache) =>
  getCacheStatus(cache) === 'own'
    ? t('caches.ownTitle')
    : t('caches.hiddenBy', { name: cache.owner.displayName });
