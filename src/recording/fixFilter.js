import { calculateDistance, isValidCoordinate } from '../geometry/coordinates';
import { MAX_SPEED_MS } from './rideLimits';
import { roundTo } from './roundTo';
import { COORDINATE_PRECISION } from './trackCodec';

export const MAX_ACCURACY_M = 25;
export const MAX_STANDING_SPEED_MS = 0.3;
const MIN_STANDING_RADIUS_M = 10;
const RELOCATION_FIX_COUNT = 3;

/** Rounds to the stored precision first, so a stored track measures the same as the live one. */
function quantizeFix({ timeMs, lat, lng, speedMs, accuracyM }) {
  const isSpeedKnown = Number.isFinite(speedMs) && speedMs >= 0 && speedMs <= MAX_SPEED_MS;
  return {
    timeMs: Math.round(timeMs),
    lat: roundTo(lat, COORDINATE_PRECISION),
    lng: roundTo(lng, COORDINATE_PRECISION),
    speedMs: isSpeedKnown ? roundTo(speedMs, 1) : null,
    accuracyM: Math.ceil(accuracyM),
  };
}

function calculateSpeed(from, to) {
  return calculateDistance(from, to) / ((to.timeMs - from.timeMs) / 1000);
}

function isReachable(from, to) {
  return calculateSpeed(from, to) <= MAX_SPEED_MS;
}

function isStandingStill(lastAccepted, fix) {
  return (
    fix.speedMs !== null &&
    fix.speedMs <= MAX_STANDING_SPEED_MS &&
    calculateDistance(lastAccepted, fix) <= Math.max(fix.accuracyM, MIN_STANDING_RADIUS_M)
  );
}

/**
 * Filters the fixes of one segment, which begins at `startMs` on the axis of `fix.timeMs`.
 *
 * The returned function maps a fix to a list of samples, empty when the fix is dropped. A sample
 * is a fix with a known speed and a `kind`: `moving`, `standing`, or `relocated` for the first of
 * several fixes that agree with each other but not with the track before them.
 */
export function createFixFilter(startMs) {
  let lastAccepted = null;
  let minTimeMs = startMs;
  let jumpedFixes = [];

  function acceptFix(fix, kind) {
    const previous = kind === 'relocated' ? null : lastAccepted;
    const speedMs = fix.speedMs ?? (previous ? roundTo(calculateSpeed(previous, fix), 1) : 0);
    if (kind !== 'standing') {
      lastAccepted = fix;
    }
    minTimeMs = fix.timeMs + 1;
    jumpedFixes = [];
    return { ...fix, speedMs, isSpeedReported: fix.speedMs !== null, kind };
  }

  function collectJump(fix) {
    const previous = jumpedFixes.at(-1);
    if (previous && fix.timeMs <= previous.timeMs) {
      return [];
    }
    jumpedFixes = previous && isReachable(previous, fix) ? [...jumpedFixes, fix] : [fix];
    if (jumpedFixes.length < RELOCATION_FIX_COUNT) {
      return [];
    }
    const [first, ...following] = jumpedFixes;
    return [acceptFix(first, 'relocated'), ...following.flatMap(classifyFix)];
  }

  function classifyFix(fix) {
    if (!lastAccepted) {
      return [acceptFix(fix, 'moving')];
    }
    if (isStandingStill(lastAccepted, fix)) {
      // The position is confirmed now; otherwise any jump would be reachable after a long halt.
      lastAccepted = { ...lastAccepted, timeMs: fix.timeMs };
      return [acceptFix(fix, 'standing')];
    }
    return isReachable(lastAccepted, fix) ? [acceptFix(fix, 'moving')] : collectJump(fix);
  }

  return function filterFix(fix) {
    const isUsable =
      isValidCoordinate(fix) &&
      fix.accuracyM > 0 &&
      fix.accuracyM <= MAX_ACCURACY_M &&
      fix.timeMs >= minTimeMs;
    return isUsable ? classifyFix(quantizeFix(fix)) : [];
  };
}
