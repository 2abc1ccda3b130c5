import { runCalibrationTrial } from '../../dev/simulation/calibrationTrial';
import { calibrateGaitProfile, findSimilarSections } from './gaitCalibration';
import { classifyGait, DEFAULT_GAIT_PROFILE } from './gaits';

/** Builds sections that the default profile guessed and the rider left or corrected as `gait`. */
function buildSections(gait, speedsMs, fields) {
  return speedsMs.map((avgSpeedMs, idx) => {
    const guessedGait = classifyGait(avgSpeedMs);
    return {
      sessionId: 'ride-1',
      idx,
      gait,
      guessedGait,
      userCorrected: gait !== guessedGait,
      avgSpeedMs,
      durationS: 60,
      ...fields,
    };
  });
}

const getToltRange = sections => calibrateGaitProfile(sections).speedRanges.tolt;

test('gives the default profile without corrections', () => {
  const sections = buildSections('tolt', [5.5, 6], { guessedGait: 'tolt', userCorrected: false });

  expect(calibrateGaitProfile(sections)).toEqual(DEFAULT_GAIT_PROFILE);
});

test('ignores corrections of the tempo alone', () => {
  const sections = buildSections('tolt', [5.5, 6], { guessedGait: 'tolt', userCorrected: true });

  expect(calibrateGaitProfile(sections)).toEqual(DEFAULT_GAIT_PROFILE);
});

test('changes no guess for a single correction', () => {
  expect(calibrateGaitProfile(buildSections('trot', [7.5]))).toEqual({
    ...DEFAULT_GAIT_PROFILE,
    correctedRideCount: 1,
  });
});

test('widens the tölt range over corrected fast tölt', () => {
  expect(getToltRange(buildSections('tolt', [6, 6]))).toEqual({ minSpeedMs: 2, maxSpeedMs: 6.6 });
});

test('does not follow one odd correction among consistent ones', () => {
  expect(getToltRange(buildSections('tolt', [5, 5, 5, 7.9])).maxSpeedMs).toBe(5.5);
});

test('lowers the boundary under corrected slow canter', () => {
  expect(getToltRange(buildSections('canter', [4, 4])).maxSpeedMs).toBe(3.6);
});

test('raises the boundary over corrected fast walk', () => {
  expect(getToltRange(buildSections('walk', [2.2, 2.2])).minSpeedMs).toBe(2.4);
});

test('moves no boundary for corrected sections of under 20 s', () => {
  expect(getToltRange(buildSections('walk', [2.2, 2.2], { durationS: 19 })).minSpeedMs).toBe(2);
});

test('moves no boundary for corrections within 5 % of it', () => {
  expect(getToltRange(buildSections('tolt', [4.6, 4.7])).maxSpeedMs).toBe(4.5);
});

test('takes no evidence from rides without a correction', () => {
  const uncorrected = buildSections('canter', Array(30).fill(6), { sessionId: 'ride-2' });

  expect(getToltRange([...buildSections('tolt', [6, 6]), ...uncorrected]).maxSpeedMs).toBe(6.6);
});

test('leaves canter a range above very fast tölt', () => {
  const { speedRanges } = calibrateGaitProfile(buildSections('tolt', [9, 9]));

  expect(speedRanges.canter).toEqual({ minSpeedMs: 9.9, maxSpeedMs: 10.4 });
});

test.each([
  { trotSpeedsMs: [3, 3, 3, 3], expected: 'trot' },
  { trotSpeedsMs: [3, 3], expected: 'tolt' },
])('guesses $expected when the horse spends more time in it', ({ trotSpeedsMs, expected }) => {
  const sections = [...buildSections('trot', trotSpeedsMs), ...buildSections('tolt', [3, 3, 3])];

  expect(calibrateGaitProfile(sections).intermediateGait).toBe(expected);
});

describe.each([1, 2, 3, 4])('after three corrected rides with seed %d', seed => {
  test('halves the mislabelled time of a horse with fast tölt', () => {
    const { calibratedShare, defaultShare } = runCalibrationTrial({ horseType: 'fastTolt', seed });

    expect(calibratedShare).toBeLessThanOrEqual(defaultShare / 2);
  });

  test('is no worse for a horse that fits the default bands', () => {
    const { calibratedShare, defaultShare } = runCalibrationTrial({
      horseType: 'defaultBands',
      seed,
    });

    expect(calibratedShare).toBeLessThanOrEqual(defaultShare);
  });
});

describe('findSimilarSections', () => {
  test('finds the other sections with the same guess and a speed within 20 %', () => {
    const sections = buildSections('canter', [5, 5.9, 6.1, 4.4], { userCorrected: false });

    expect(findSimilarSections(sections, sections[0])).toEqual([sections[1]]);
  });

  test('leaves out sections that the rider has corrected', () => {
    const sections = buildSections('trot', [5, 5]);

    expect(findSimilarSections(sections, sections[0])).toEqual([]);
  });
});
