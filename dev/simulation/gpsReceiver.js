import { offsetCoordinate } from '../../src/geometry/coordinates';
import { createCorrelatedNoise } from './random';

const POSITION_ERROR = { stdDev: 3, correlationS: 30 };
const JITTER_STD_DEV_M = 0.5;
const SPEED_STD_DEV_MS = 0.3;

/** Turns true positions, in metres from `origin`, into fixes with a phone's GPS errors. */
export function createGpsReceiver({ random, origin }) {
  const getEastErrorM = createCorrelatedNoise(random, POSITION_ERROR);
  const getNorthErrorM = createCorrelatedNoise(random, POSITION_ERROR);

  return {
    measureFix: ({ eastM, northM, speedMs, timestampMs, elapsedS = 1 }) => ({
      ...offsetCoordinate(origin, {
        eastM: eastM + getEastErrorM(elapsedS) + random.getGaussian(JITTER_STD_DEV_M),
        northM: northM + getNorthErrorM(elapsedS) + random.getGaussian(JITTER_STD_DEV_M),
      }),
      speedMs: speedMs === 0 ? 0 : Math.max(0, speedMs + random.getGaussian(SPEED_STD_DEV_MS)),
      accuracyM: random.getUniform(3.5, 6),
      timestampMs,
    }),
  };
}
