import { calculateDistance } from '../geometry/coordinates';

const MIN_RADIUS_M = 30;
const DEPARTURE_FIX_COUNT = 10;

/**
 * Returns a function that takes each fix, with a monotonic `timeMs`, and returns for how many
 * seconds the rider has stayed in one spot. Jitter and brief outliers do not restart the count.
 * Pause and Resume do, since the rider pressed a button.
 */
export function createStandstillTimer() {
  let anchorFix = null;
  let outsideFixCount = 0;
  let standstillS = 0;

  return function measureStandstill(fix) {
    const radiusM = Math.max(MIN_RADIUS_M, 2 * fix.accuracyM);
    const isOutside = anchorFix !== null && calculateDistance(anchorFix, fix) > radiusM;
    outsideFixCount = isOutside ? outsideFixCount + 1 : 0;
    if (anchorFix?.isPaused !== fix.isPaused || outsideFixCount >= DEPARTURE_FIX_COUNT) {
      anchorFix = fix;
      outsideFixCount = 0;
    }
    if (outsideFixCount === 0) {
      standstillS = Math.floor((fix.timeMs - anchorFix.timeMs) / 1000);
    }
    return standstillS;
  };
}
