import { SHORT_SIDE_LENGTH_M } from '../../src/classPrograms/cuePlan';
import { createGpsReceiver } from './gpsReceiver';
import { createRandom } from './random';

const ORIGIN = { lat: 59.9213, lng: 17.5306 };
const TURN_RADIUS_M = SHORT_SIDE_LENGTH_M / Math.PI;
const CORNER_LENGTH_M = SHORT_SIDE_LENGTH_M / 2;
const STEP_COUNT = 20;

/**
 * Simulates a rider `wideM` outside the measured line of an oval with semicircular ends, from the
 * middle of a short side. Call `getNextFix` once per simulated second.
 */
export function createOvalSimulator({ seed, ovalLengthM = 250, wideM = 0.5 }) {
  const random = createRandom(seed);
  const receiver = createGpsReceiver({ random, origin: ORIGIN });
  const rotationRad = random.getUniform(0, 2 * Math.PI);
  const halfLapM = ovalLengthM / 2;
  const longSideM = halfLapM - SHORT_SIDE_LENGTH_M;
  const riddenRadiusM = TURN_RADIUS_M + wideM;
  let direction = 1;
  let positionM = 0;
  let distanceM = 0;

  function locateRider() {
    const halfLapCount = Math.floor(positionM / halfLapM);
    const offsetM = positionM - halfLapCount * halfLapM;
    const straightM = Math.min(Math.max(offsetM - CORNER_LENGTH_M, 0), longSideM);
    const turnRad = (offsetM - straightM) / TURN_RADIUS_M;
    const x = longSideM / 2 - straightM + riddenRadiusM * Math.cos(turnRad);
    const y = riddenRadiusM * Math.sin(turnRad);
    const angleRad = rotationRad + halfLapCount * Math.PI;
    return {
      eastM: x * Math.cos(angleRad) - y * Math.sin(angleRad),
      northM: x * Math.sin(angleRad) + y * Math.cos(angleRad),
      isTurning: straightM === 0 || straightM === longSideM,
    };
  }

  return {
    /** The true distance ridden along the measured line, in either direction. */
    getDistanceM: () => distanceM,

    changeDirection() {
      direction = -direction;
    },

    getNextFix({ speedMs, timestampMs }) {
      for (let step = 0; step < STEP_COUNT; step += 1) {
        const scale = locateRider().isTurning ? TURN_RADIUS_M / riddenRadiusM : 1;
        positionM += (direction * scale * speedMs) / STEP_COUNT;
        distanceM += (scale * speedMs) / STEP_COUNT;
      }
      return receiver.measureFix({ ...locateRider(), speedMs, timestampMs });
    },
  };
}
