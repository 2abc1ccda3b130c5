import { findPeriodError, moveStartDate } from './challengePeriod';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

test.each([
  ['2026-12-31', 'endBeforeStart'],
  ['2027-01-13', 'pastEnd'],
  ['2027-01-14', null],
  ['2028-01-01', null],
  ['2028-01-02', 'tooLong'],
])('validates the end date %s as %s', (endDate, expected) => {
  expect(findPeriodError({ ...JANUARY, endDate }, { today: '2027-01-14' })).toBe(expected);
});

test('accepts the unchanged end of an ended challenge', () => {
  expect(findPeriodError(JANUARY, { today: '2027-03-01', savedEndDate: '2027-01-31' })).toBeNull();
});

test('keeps the end when the start stays before it', () => {
  expect(moveStartDate(JANUARY, '2027-01-20').endDate).toBe('2027-01-31');
});

test('keeps the length when the start passes the end', () => {
  expect(moveStartDate(JANUARY, '2027-03-01').endDate).toBe('2027-03-31');
});
