import { countDaysBetween, getWeekStart } from './dates';

test('Monday 00:30 in Stockholm belongs to the new week', () => {
  expect(getWeekStart('2027-01-10T23:30:00Z')).toBe('2027-01-11');
});

test('week 53 starts in the previous year', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});

test('counts the 23-hour day in spring as a whole day', () => {
  expect(countDaysBetween('2027-03-28', '2027-03-29')).toBe(1);
});
