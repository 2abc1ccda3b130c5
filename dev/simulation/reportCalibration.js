import { HORSE_TYPES, runCalibrationTrial } from './calibrationTrial';

const HORSE_COUNT = 50;
// The calibration's constants were chosen on seeds 1 to 50.
const FIRST_SEED = 101;

function formatMean(shares) {
  return `${((100 * shares.reduce((sum, share) => sum + share, 0)) / shares.length).toFixed(1)} %`;
}

console.table(
  Object.keys(HORSE_TYPES).map(horseType => {
    const trials = Array.from({ length: HORSE_COUNT }, (_, index) =>
      runCalibrationTrial({ horseType, seed: FIRST_SEED + index }),
    );
    return {
      horseType,
      defaultBands: formatMean(trials.map(trial => trial.defaultShare)),
      calibrated: formatMean(trials.map(trial => trial.calibratedShare)),
      worstRatio: Math.max(
        ...trials.map(trial => trial.calibratedShare / trial.defaultShare),
      ).toFixed(2),
    };
  }),
);
