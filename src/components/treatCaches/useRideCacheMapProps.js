import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useUserRuntime } from '../../runtime/contexts';
import { useTheme } from '../../theme';
import { getCircleCorners } from '../../treatCaches/circles';
import { BANNER_MARGIN_M } from '../../treatCaches/createTreatCacheMonitor';
import { buildCacheOverlays } from './cacheAppearance';

/**
 * Returns the ride map's `circles` and `padding`. While the banner shows, the map frames the nearby
 * circles above it, since they are too small to search on a map of the whole track.
 */
export function useRideCacheMapProps(padding) {
  const { radii, sizes, spacing } = useTheme();
  const { store } = useUserRuntime().treatCacheMonitor;
  const { findableCaches, localCaches, nearbyCaches } = useStore(store);
  const { circles } = useMemo(() => buildCacheOverlays(localCaches), [localCaches]);

  if (nearbyCaches.length === 0) {
    return { circles, padding };
  }
  return {
    circles,
    padding: { ...padding, bottom: radii.hero + sizes.saddleTarget + spacing.xxxl },
    fitCoordinates: nearbyCaches.flatMap(cache =>
      getCircleCorners(cache, findableCaches.length > 0 ? 0 : BANNER_MARGIN_M),
    ),
  };
}
