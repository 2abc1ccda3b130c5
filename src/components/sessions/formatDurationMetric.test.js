import { formatDurationMetric } from './formatDurationMetric';

test.each([
  [10, '1', 'min'],
  [5400, '90', 'min'],
  [6000, '1:40', 'h'],
  [7190, '2:00', 'h'],
  [21_900, '6:05', 'h'],
])('formats %i s as %s %s', (durationS, value, unit) => {
  expect(formatDurationMetric(durationS)).toEqual({ value, unit });
});
