import { getPeriod } from './periods';
import { compareWithMean, createDayClassifier, listToltSpeeds, sumPeriod } from './progressTotals';

const WEEK = getPeriod('week', '2027-01-14');

const buildDay = (localDate, overrides) => ({
  localDate,
  sessionIds: [localDate],
  distanceM: 6000,
  durationS: 2700,
  gaitDurationsS: { tolt: 100 },
  toltDistanceM: 300,
  ...overrides,
});

test('totals only the days inside the period', () => {
  const days = ['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18'].map(date => buildDay(date));
  expect(sumPeriod(days, WEEK)).toMatchObject({
    sessionCount: 2,
    distanceM: 12_000,
    durationS: 5400,
  });
});

test('gait shares are of the time that has a gait', () => {
  const days = [buildDay('2027-01-11', { gaitDurationsS: { tolt: 300, walk: 100 } })];
  expect(sumPeriod(days, WEEK).gaitShares).toEqual([
    { gait: 'walk', durationS: 100, share: 0.25 },
    { gait: 'tolt', durationS: 300, share: 0.75 },
  ]);
});

test('tölt speed is weighted by time', () => {
  const days = [
    buildDay('2027-01-11'),
    buildDay('2027-01-12', { gaitDurationsS: { tolt: 300 }, toltDistanceM: 1500 }),
  ];
  expect(sumPeriod(days, WEEK).toltSpeedMs).toBe(4.5);
});

test('the tölt trend skips a day with under a minute of tölt', () => {
  const days = [buildDay('2027-01-11', { gaitDurationsS: { tolt: 59 } }), buildDay('2027-01-12')];
  expect(listToltSpeeds(days, WEEK)).toMatchObject([
    { period: { firstDate: '2027-01-12' }, speedMs: 3 },
  ]);
});

test('the tölt trend of a year has one point per week', () => {
  const days = ['2027-01-11', '2027-01-12', '2027-01-18'].map(date => buildDay(date));
  expect(listToltSpeeds(days, getPeriod('year', '2027-01-14'))).toHaveLength(2);
});

test.each([
  ['before the first session', 'unknown', '2027-01-11'],
  ['with a session', 'training', '2027-01-12'],
  ['without a session', 'rest', '2027-01-13'],
  ['that is not over', 'unknown', '2027-01-14'],
])('a day %s is %s', (_, expected, date) => {
  const progress = { days: [buildDay('2027-01-12')], firstSessionDate: '2027-01-12' };
  expect(createDayClassifier(progress, '2027-01-14')(date)).toBe(expected);
});

test('the mean covers the four weeks before the current one', () => {
  const weeks = [99, 4, 0, 3, 3, 1].map(sessionCount => ({ sessionCount }));
  expect(compareWithMean(weeks, 'sessionCount')).toEqual({ current: 1, mean: 2.5 });
});
