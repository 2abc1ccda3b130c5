import { calculatePlaneDistance } from './odometer';

const PASS_RADIUS_M = 15;
const APPROACH_RADIUS_M = 45;
const APPROACH_GAIN = 0.1;
const ARC_PER_CHORD = 1.12;
const JITTER_MARGIN_M = 5;
const MIN_PASS_INTERVAL_M = 40;

/** The middle of a short side, at `initialPoint`, which the rider was passing at `odometerM`. */
export function createCheckpoint(initialPoint, odometerM) {
  let point = initialPoint;
  let lastPassOdometerM = odometerM;
  let wasAhead = false;
  let approachM = null;

  /** Negative while the checkpoint is ahead of the rider. */
  function getOvershootM({ x, y, heading }) {
    return heading ? (x - point.x) * heading.x + (y - point.y) * heading.y : 0;
  }

  function measureApproach(reading) {
    const overshootM = getOvershootM(reading);
    const chordM = calculatePlaneDistance(point, reading);
    if (overshootM >= 0 || chordM > APPROACH_RADIUS_M) {
      return null;
    }
    // Close to the checkpoint, the chord is mostly sideways position error.
    return (chordM <= PASS_RADIUS_M ? -overshootM : chordM) * ARC_PER_CHORD;
  }

  return {
    movePoint(heading, distanceM) {
      point = { x: point.x + heading.x * distanceM, y: point.y + heading.y * distanceM };
    },

    /** Returns how far the rider is past the checkpoint if this reading passed it, else null. */
    detectPass(reading) {
      const overshootM = getOvershootM(reading);
      // Turning round also moves the checkpoint from ahead to behind, but by more than one step.
      const isPass =
        wasAhead &&
        overshootM >= 0 &&
        overshootM <= reading.stepM + JITTER_MARGIN_M &&
        calculatePlaneDistance(point, reading) <= PASS_RADIUS_M + reading.speedMs &&
        reading.odometerM - lastPassOdometerM >= MIN_PASS_INTERVAL_M;
      wasAhead = overshootM < 0;
      lastPassOdometerM = isPass ? reading.odometerM : lastPassOdometerM;
      return isPass ? overshootM : null;
    },

    /** Returns the smoothed distance left to the checkpoint, or null unless it is near and ahead. */
    estimateApproach(reading) {
      const measuredM = measureApproach(reading);
      const predictedM = approachM - reading.stepM;
      if (approachM === null || reading.isAfterGap) {
        approachM = measuredM;
      } else if (measuredM === null) {
        approachM = predictedM <= PASS_RADIUS_M ? predictedM : null;
      } else {
        approachM = predictedM + (measuredM - predictedM) * APPROACH_GAIN;
      }
      return approachM;
    },

    resetApproach() {
      approachM = null;
    },
  };
}
