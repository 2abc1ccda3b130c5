import { buildProgramRun } from '../../test/factories/programs';
import { reviewRuns } from './review';

const buildPrevious = overrides => ({ localDate: '2027-01-02', run: buildProgramRun(overrides) });

test('the tölt range is fast minus slow tölt', () => {
  expect(reviewRuns([buildProgramRun()])[0].toltRangeMs).toBe(4);
});

test('the tölt range is null without a measured speed', () => {
  expect(reviewRuns([buildProgramRun({ fastSpeedMs: null })])[0].toltRangeMs).toBeNull();
});

test('compares each phase with the previous run', () => {
  const [review] = reviewRuns([buildProgramRun()], [buildPrevious({ fastSpeedMs: 6.5 })]);

  expect(review.phases.map(phase => phase.speedChangeMs)).toEqual([0, 0, 0.5]);
});

test('compares a second run with the first one of the session', () => {
  const runs = [buildProgramRun({ fastSpeedMs: 8 }), buildProgramRun()];

  expect(reviewRuns(runs, [buildPrevious({ fastSpeedMs: 6.5 })])[1].toltRangeChangeMs).toBe(-1);
});

test.each([{ isCompleted: false }, { classProgramId: 'T3' }])(
  'does not compare with a run that has %j',
  overrides => {
    expect(reviewRuns([buildProgramRun(overrides), buildProgramRun()])[1].previous).toBeNull();
  },
);
