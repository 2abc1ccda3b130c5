import { calculatePlaneDistance } from './odometer';

export const PASS_RADIUS_M = 15;
const APPROACH_RADIUS_M = 45;
const ARC_PER_CHORD = 1.1;
const JITTER_MARGIN_M = 5;
const MIN_PASS_INTERVAL_M = 40;

/** The middle of a short side, at `point`, which the rider was passing at `odometerM`. */
export function createCheckpoint(point, odometerM) {
  let lastPassOdometerM = odometerM;
  let wasAhead = false;

  /** Negative while the checkpoint is ahead of the rider. */
  function getOvershootM({ x, y, heading }) {
    return heading ? (x - point.x) * heading.x + (y - point.y) * heading.y : 0;
  }

  return {
    /** Returns how far the rider is past the checkpoint if this reading passed it, else null. */
    detectPass(reading) {
      const overshootM = getOvershootM(reading);
      // Turning round also moves the checkpoint from ahead to behind, but by more than one step.
      const isPass =
        wasAhead &&
        overshootM >= 0 &&
        overshootM <= reading.stepM + JITTER_MARGIN_M &&
        calculatePlaneDistance(point, reading) <= PASS_RADIUS_M + overshootM &&
        reading.odometerM - lastPassOdometerM >= MIN_PASS_INTERVAL_M;
      wasAhead = overshootM < 0;
      lastPassOdometerM = isPass ? reading.odometerM : lastPassOdometerM;
      return isPass ? overshootM : null;
    },

    /** Returns the distance left along the track, or null unless it is near and ahead. */
    measureApproach(reading) {
      const overshootM = getOvershootM(reading);
      const chordM = calculatePlaneDistance(point, reading);
      if (chordM <= PASS_RADIUS_M) {
        return overshootM <= reading.stepM ? -overshootM : null;
      }
      return overshootM < 0 && chordM <= APPROACH_RADIUS_M ? chordM * ARC_PER_CHORD : null;
    },
  };
}
