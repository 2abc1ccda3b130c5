import { createGpsReceiver } from './gpsReceiver';
import { createRandom } from './random';

const DEFAULT_ORIGIN = { lat: 59.9213, lng: 17.5306 };
const LOOP_LENGTH_M = 7000;
const BENDS = [
  { wavelengthM: 1900, amplitudeRad: 0.7 },
  { wavelengthM: 610, amplitudeRad: 0.55 },
  { wavelengthM: 170, amplitudeRad: 0.3 },
];

/** Simulates a rider on a winding loop trail. Call `getNextFix` once per simulated second. */
export function createRideSimulator({ seed, origin = DEFAULT_ORIGIN }) {
  const random = createRandom(seed);
  const receiver = createGpsReceiver({ random, origin });
  const initialHeadingRad = random.getUniform(0, 2 * Math.PI);
  const bends = BENDS.map(bend => ({ ...bend, phaseRad: random.getUniform(0, 2 * Math.PI) }));
  const position = { eastM: 0, northM: 0 };
  let distanceM = 0;
  let previousTimestampMs = null;

  function getHeadingRad() {
    return bends.reduce(
      (headingRad, { wavelengthM, amplitudeRad, phaseRad }) =>
        headingRad + amplitudeRad * Math.sin((2 * Math.PI * distanceM) / wavelengthM + phaseRad),
      initialHeadingRad + (2 * Math.PI * distanceM) / LOOP_LENGTH_M,
    );
  }

  return {
    getNextFix({ speedMs, timestampMs }) {
      const elapsedS = Math.max(0, timestampMs - (previousTimestampMs ?? timestampMs)) / 1000;
      const stepM = speedMs * elapsedS;
      const headingRad = getHeadingRad();
      position.eastM += stepM * Math.sin(headingRad);
      position.northM += stepM * Math.cos(headingRad);
      distanceM += stepM;
      previousTimestampMs = timestampMs;
      return receiver.measureFix({ ...position, speedMs, timestampMs, elapsedS });
    },
  };
}
