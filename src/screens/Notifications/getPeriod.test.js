import { getPeriod } from './getPeriod';

test.each([
  ['2027-01-15T00:01', 'today'],
  ['2027-01-14T00:00', 'today'],
  ['2027-01-13T23:59', 'yesterday'],
  ['2027-01-12T23:59', 'earlier'],
])('lists %s under %s on 14 January', (createdAt, expected) => {
  expect(getPeriod(createdAt, '2027-01-14')).toBe(expected);
});
