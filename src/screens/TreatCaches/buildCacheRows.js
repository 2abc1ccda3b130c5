import { CACHE_STATUSES } from '../../components/treatCaches/cacheAppearance';
import { getCacheStatus } from '../../data/treatCaches/getCacheStatus';
import { calculateDistance } from '../../geometry/coordinates';
import { sortByDistance } from '../../treatCaches/circles';

/** Groups `caches` by status, nearest to `origin` first. Without an origin, `distanceM` is null. */
export function buildCacheRows(caches, origin) {
  const sortedCaches = origin ? sortByDistance(caches, origin) : caches;
  return CACHE_STATUSES.flatMap(status =>
    sortedCaches
      .filter(cache => getCacheStatus(cache) === status)
      .map((cache, index) => ({
        id: cache.id,
        cache,
        status,
        isFirstOfStatus: index === 0,
        distanceM: origin ? calculateDistance(origin, cache.center) : null,
      })),
  );
}
