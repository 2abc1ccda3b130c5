import { MAX_SPEED_AGE_MS } from '../recording/measurement';
import { createCheckpoint } from './checkpoint';

// A horse goes about half a metre outside the measured line, which makes its lap this much longer.
const INITIAL_EXCESS_M = 3.3;
// A pass is measured about as exactly as the count, so a small residual is applied in part.
const POSITION_GAIN = 0.45;
const LAP_LENGTH_GAIN = 0.3;
const CHECKPOINT_GAIN = 0.25;
const MAX_NOISE_RESIDUAL_M = 18;
// Nobody has turned this soon after the cue, and the pass that ends the lap may lie within it.
const SLOWING_DISTANCE_M = 15;

/**
 * Turns odometer readings into the distance along an oval's measured line. The first reading is the
 * middle of a short side, and each pass of that point or the opposite one corrects the count.
 */
export function createLapCounter(ovalLengthM) {
  const halfLapM = ovalLengthM / 2;
  /** The start point and, once it has been reached, the opposite one. */
  let checkpoints = [];
  let lastReading = null;
  let distanceM = 0;
  let riddenLapM = ovalLengthM + INITIAL_EXCESS_M;
  /** A distance at which the rider is at the start point. */
  let startOffsetM = 0;
  /** The odometer value at which counting stops for a hold. */
  let suspensionOdometerM = Infinity;
  /** After a hold, the distance that the next checkpoint gets. */
  let seekTargetM = null;
  /** False from a gap, pause or hold until the next pass. */
  let isSynchronized = true;
  let lapStartOdometerM = 0;
  let startPassCount = 0;

  function desynchronizePosition() {
    isSynchronized = false;
    lapStartOdometerM = null;
  }

  function completeLap(odometerM) {
    const measuredLapM = odometerM - lapStartOdometerM;
    if (lapStartOdometerM !== null && Math.abs(measuredLapM - ovalLengthM) < ovalLengthM / 3) {
      const isNoise = Math.abs(measuredLapM - riddenLapM) <= MAX_NOISE_RESIDUAL_M;
      riddenLapM += (measuredLapM - riddenLapM) * (isNoise ? LAP_LENGTH_GAIN : 1);
      // With a wrong oval length, the opposite point was wrong too.
      checkpoints = isNoise ? checkpoints : checkpoints.slice(0, 1);
    }
    lapStartOdometerM = odometerM;
    startPassCount += 1;
  }

  function applyPass(checkpointIndex, overshootM) {
    const offsetM = startOffsetM + checkpointIndex * halfLapM + overshootM - distanceM;
    const residualM = offsetM - Math.round(offsetM / ovalLengthM) * ovalLengthM;
    const isNoise = isSynchronized && Math.abs(residualM) <= MAX_NOISE_RESIDUAL_M;
    distanceM += residualM * (isNoise ? POSITION_GAIN : 1);
    // The start point is never moved, or both points could drift along the track.
    if (isNoise && checkpointIndex > 0) {
      checkpoints[checkpointIndex].movePoint(lastReading.heading, residualM * CHECKPOINT_GAIN);
    }
    isSynchronized = true;
    if (checkpointIndex === 0) {
      completeLap(lastReading.odometerM - overshootM);
    }
  }

  function locateOppositeCheckpoint({ x, y, heading, odometerM }, stepM) {
    const overshootM = ((distanceM - startOffsetM) % ovalLengthM) - halfLapM;
    if (heading && overshootM >= 0 && overshootM <= stepM) {
      const point = { x: x - heading.x * overshootM, y: y - heading.y * overshootM };
      checkpoints.push(createCheckpoint(point, odometerM));
    }
  }

  function countReading(reading) {
    // Whole laps without a signal are left out, as the rider heard no cues during them.
    const stepM = ((reading.stepM * ovalLengthM) / riddenLapM) % ovalLengthM;
    distanceM += stepM;
    checkpoints.forEach((checkpoint, index) => {
      const overshootM = checkpoint.detectPass(reading);
      if (overshootM !== null) {
        applyPass(index, overshootM);
      }
    });
    if (checkpoints.length === 1 && isSynchronized) {
      locateOppositeCheckpoint(reading, stepM);
    }
  }

  function seekCheckpoint(reading) {
    const approachesM = checkpoints.map(checkpoint => checkpoint.estimateApproach(reading));
    const index = approachesM.findIndex(approachM => approachM !== null);
    distanceM = seekTargetM - (approachesM[index] ?? halfLapM);
    if (index >= 0 && approachesM[index] <= reading.speedMs) {
      startOffsetM = seekTargetM - index * halfLapM;
      seekTargetM = null;
      isSynchronized = true;
    }
  }

  return {
    /** Call it when the rider may have moved without readings. */
    desynchronizePosition,
    getStartPassCount: () => startPassCount,

    addReading(reading) {
      if (!lastReading) {
        checkpoints = [createCheckpoint(reading, reading.odometerM)];
      }
      lastReading = reading;
      if (reading.isAfterGap) {
        desynchronizePosition();
      }
      if (seekTargetM !== null) {
        seekCheckpoint(reading);
      } else if (reading.odometerM <= suspensionOdometerM) {
        countReading(reading);
      }
    },

    /** Stops counting while the rider changes direction. */
    suspendCounting() {
      suspensionOdometerM = lastReading.odometerM + SLOWING_DISTANCE_M;
    },

    /** Resumes counting, and returns the distance that the next middle of a short side gets. */
    seekShortSide() {
      desynchronizePosition();
      checkpoints.forEach(checkpoint => checkpoint.resetApproach());
      suspensionOdometerM = Infinity;
      distanceM = Math.ceil(distanceM / halfLapM) * halfLapM;
      seekTargetM = distanceM + halfLapM;
      return seekTargetM;
    },

    /** Extrapolates from the last reading, as a fast horse covers 8 m between two fixes. */
    getDistanceM(ridingTimeMs) {
      const ageMs = Math.min(ridingTimeMs - lastReading.ridingTimeMs, MAX_SPEED_AGE_MS);
      return distanceM + (lastReading.speedMs * Math.max(0, ageMs)) / 1000;
    },
  };
}
