import { calculateDistance } from '../geometry/coordinates';
import { MAX_SPEED_AGE_MS } from '../recording/measurement';

// Over a shorter distance, position jitter dominates the heading at a walk.
const HEADING_BASELINE_M = 7;

function projectFix(origin, { lat, lng }) {
  return {
    x: Math.sign(lng - origin.lng) * calculateDistance(origin, { lat: origin.lat, lng }),
    y: Math.sign(lat - origin.lat) * calculateDistance(origin, { lat, lng: origin.lng }),
  };
}

export const calculatePlaneDistance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

function calculateHeading(from, to) {
  const lengthM = calculatePlaneDistance(from, to);
  return lengthM > 0 ? { x: (to.x - from.x) / lengthM, y: (to.y - from.y) / lengthM } : null;
}

/**
 * Integrates speed, which drifts far less than summed positions. The returned function maps a
 * recorder fix to a reading: `x` and `y` in metres from the first fix, `stepM` since the previous
 * fix, the total `odometerM`, and `heading` as a unit vector or null.
 */
export function createOdometer() {
  let origin = null;
  let previous = null;
  const recentReadings = [];

  function measureStep(current) {
    const elapsedMs = Math.max(0, current.ridingTimeMs - previous.ridingTimeMs);
    if (elapsedMs <= MAX_SPEED_AGE_MS) {
      return { stepM: (((previous.speedMs + current.speedMs) / 2) * elapsedMs) / 1000 };
    }
    const estimateM = (Math.min(previous.speedMs, current.speedMs) * elapsedMs) / 1000;
    const stepM = Math.max(estimateM, calculatePlaneDistance(previous, current));
    return { stepM, isAfterGap: true };
  }

  return function readFix(fix) {
    origin ??= fix;
    const current = {
      ...projectFix(origin, fix),
      ridingTimeMs: fix.ridingTimeMs,
      speedMs: fix.isStandingStill ? 0 : fix.speedMs,
    };
    const step = previous ? measureStep(current) : { stepM: 0 };
    const reading = { ...current, ...step, odometerM: (previous?.odometerM ?? 0) + step.stepM };
    if (!previous || step.stepM > 0) {
      recentReadings.push(reading);
    }
    while (reading.odometerM - recentReadings[1]?.odometerM >= HEADING_BASELINE_M) {
      recentReadings.shift();
    }
    previous = reading;
    return { ...reading, heading: calculateHeading(recentReadings[0], recentReadings.at(-1)) };
  };
}
