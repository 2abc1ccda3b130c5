import { STALE_POSITION_MS } from '../../liveShare/viewerStatus';

const MAX_POINT_COUNT = 600;

/** Adds `position` to the recent ones. A gap restarts the trail, as the route across it is unknown. */
export function extendTrail(trail, { lat, lng, t }) {
  const isContinuous = trail.length > 0 && Math.abs(t - trail.at(-1).t) < STALE_POSITION_MS;
  return [...(isContinuous ? trail : []), { lat, lng, t }].slice(-MAX_POINT_COUNT);
}
