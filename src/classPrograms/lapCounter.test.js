import { runCueTrials, summarizeCueErrors } from '../../dev/simulation/cueTrial';
import { createOvalSimulator } from '../../dev/simulation/ovalSimulator';
import { createTrackSource } from './positionSources';

/** Returns the counted minus the true distance, in laps, on an oval that is set to 250 m. */
function measureErrorLaps({
  seed = 1,
  lapCount,
  trueLengthM = 250,
  getSpeedMs = () => 4,
  hasSignal = () => true,
}) {
  const oval = createOvalSimulator({ seed, ovalLengthM: trueLengthM, wideM: 1.5 });
  const source = createTrackSource(250, { ...oval.getNextFix({ speedMs: 0 }), ridingTimeMs: 0 });
  let second = 0;
  while (oval.getDistanceM() < lapCount * trueLengthM) {
    second += 1;
    const fix = oval.getNextFix({ speedMs: getSpeedMs(second) });
    if (hasSignal(second)) {
      source.addFix({ ...fix, ridingTimeMs: second * 1000 });
    }
  }
  return source.getPosition(second * 1000) / 250 - oval.getDistanceM() / trueLengthM;
}

test.each([200, 250])('95 %% of cues on a %d m oval come within 10 m', ovalLengthM => {
  const cues = runCueTrials({ ovalLengthM, seedCount: 20 });

  expect(summarizeCueErrors(cues).shareWithin10M).toBeGreaterThanOrEqual(0.95);
});

test.each([2, 10, 30])('the count is still within 10 m after %d laps, 1.5 m wide', lapCount => {
  const errors = Array.from({ length: 30 }, (_, seed) => ({
    errorM: 250 * measureErrorLaps({ seed, lapCount }),
  }));

  expect(summarizeCueErrors(errors).shareWithin10M).toBeGreaterThanOrEqual(0.95);
});

test('adapts to a 200 m oval that is set to 250 m', () => {
  expect(measureErrorLaps({ lapCount: 3.9, trueLengthM: 200 })).toBeCloseTo(0, 1);
});

test('recovers after a signal gap during which the speed changed', () => {
  const hasSignal = second => second < 80 || second > 110;
  const getSpeedMs = second => (hasSignal(second) ? 4 : 2);

  expect(measureErrorLaps({ lapCount: 2.8, hasSignal, getSpeedMs })).toBeCloseTo(0, 1);
});
