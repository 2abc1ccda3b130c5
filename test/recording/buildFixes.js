import { offsetCoordinate } from '../../src/geometry/coordinates';

const ORIGIN = { lat: 60, lng: 15 };

/** Builds an accurate fix that lies `northM` and `eastM` from 60° N, 15° E. */
export function buildFix({ northM = 0, eastM = 0, ...fields } = {}) {
  return { ...offsetCoordinate(ORIGIN, { northM, eastM }), speedMs: 3, accuracyM: 5, ...fields };
}

/** Builds one fix a second for a ride due north. Each leg is `{speedMs, durationS}`. */
export function buildFixes(legs, { startedAtMs = Date.UTC(2027, 0, 10, 9), startNorthM = 0 } = {}) {
  const speedsMs = legs.flatMap(({ speedMs, durationS }) => Array(durationS).fill(speedMs));
  let northM = startNorthM;
  return [speedsMs[0], ...speedsMs].map((speedMs, index) => {
    northM += index === 0 ? 0 : speedMs;
    return buildFix({ northM, speedMs, timestampMs: startedAtMs + index * 1000 });
  });
}
