import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../runtime/contexts';
import { frameLocalCaches, selectCachesNear } from '../../treatCaches/circles';
import { buildCacheOverlays } from './cacheAppearance';
import { useLatestRoute } from './useLatestRoute';

// A small circle is only a few points wide on an overview.
const PRESS_MARGIN_M = 200;

/** The circles of `caches` and the rider's latest route. Other props go to the `MapView`. */
export function CacheOverviewMap({ caches, onCacheSelect, ...props }) {
  const { t } = useTranslation();
  const { MapView } = useServices().views;
  const { coordinates, polylines } = useLatestRoute();
  const overlays = useMemo(
    () => ({
      ...buildCacheOverlays(caches),
      fitCoordinates: frameLocalCaches(caches, coordinates[0]),
    }),
    [caches, coordinates],
  );

  function handlePress(coordinate) {
    const [cache] = selectCachesNear(caches, coordinate, PRESS_MARGIN_M);
    if (cache) {
      onCacheSelect(cache.id);
    }
  }

  return (
    <MapView
      accessibilityLabel={t('caches.map.label')}
      polylines={polylines}
      onPress={handlePress}
      {...overlays}
      {...props}
    />
  );
}
