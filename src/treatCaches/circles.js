import { calculateDistance, offsetCoordinate } from '../geometry/coordinates';

const FRAMED_RANGE_M = 5000;
const FRAME_MARGIN_M = 150;

/** Returns the metres from `position` to the edge of a cache's circle: at most 0 inside it. */
const calculateEdgeDistance = ({ center, radiusM }, position) =>
  calculateDistance(center, position) - radiusM;

export const sortByDistance = (caches, position) =>
  [...caches].sort(
    (first, second) =>
      calculateDistance(first.center, position) - calculateDistance(second.center, position),
  );

/** Returns the caches whose circle is at most `marginM` from `position`, nearest center first. */
export const selectCachesNear = (caches, position, marginM) =>
  sortByDistance(
    caches.filter(cache => calculateEdgeDistance(cache, position) <= marginM),
    position,
  );

/** Returns opposite corners of the square around a circle, widened by `marginM`. */
export const getCircleCorners = ({ center, radiusM }, marginM = 0) =>
  [-radiusM - marginM, radiusM + marginM].map(offsetM =>
    offsetCoordinate(center, { eastM: offsetM, northM: offsetM }),
  );

/**
 * Returns the coordinates that frame the caches around the one nearest to `origin`, or around the
 * first one without an origin. Framing caches in several regions would hide their circles.
 */
export function frameLocalCaches(caches, origin) {
  const [anchorCache] = origin ? sortByDistance(caches, origin) : caches;
  return anchorCache
    ? selectCachesNear(caches, anchorCache.center, FRAMED_RANGE_M).flatMap(cache =>
        getCircleCorners(cache, FRAME_MARGIN_M),
      )
    : [];
}
