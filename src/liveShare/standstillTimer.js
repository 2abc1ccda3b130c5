import { calculateDistance } from '../geometry/coordinates';

const MIN_RADIUS_M = 30;
const DEPARTURE_FIX_COUNT = 10;
const MIN_RIDING_SPEED_MS = 0.8;
const RIDING_FIX_COUNT = 30;

/**
 * Returns a function that takes each fix, with a monotonic `timeMs`, and returns for how many
 * seconds the rider has stayed in one spot. Jitter and brief outliers do not restart the count.
 * Pause and Resume do, since the rider pressed a button, and so does riding on a small circle.
 */
export function createStandstillTimer() {
  let anchorFix = null;
  let outsideFixCount = 0;
  let ridingFixCount = 0;
  let standstillS = 0;

  return function measureStandstill(fix) {
    const radiusM = Math.max(MIN_RADIUS_M, 2 * fix.accuracyM);
    const isOutside = anchorFix !== null && calculateDistance(anchorFix, fix) > radiusM;
    outsideFixCount = isOutside ? outsideFixCount + 1 : 0;
    // A speed derived from positions would count jitter as riding.
    const hasRidingSpeed = fix.isSpeedReported && fix.speedMs >= MIN_RIDING_SPEED_MS;
    ridingFixCount = hasRidingSpeed ? ridingFixCount + 1 : 0;
    const hasMoved = outsideFixCount >= DEPARTURE_FIX_COUNT || ridingFixCount >= RIDING_FIX_COUNT;
    if (anchorFix?.isPaused !== fix.isPaused || hasMoved) {
      anchorFix = fix;
      outsideFixCount = 0;
    }
    if (outsideFixCount === 0) {
      standstillS = Math.floor((fix.timeMs - anchorFix.timeMs) / 1000);
    }
    return standstillS;
  };
}
