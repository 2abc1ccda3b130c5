import { buildWeekRows, moveRow } from './weekRows';

const ITEMS = [
  { id: 'a', day: 0 },
  { id: 'b', day: 0 },
  { id: 'c', day: 2 },
];

test('gives each rest day from firstOpenDay on a row', () => {
  expect(buildWeekRows(ITEMS, 4).map(row => row.day)).toEqual([0, 0, 2, 4, 5, 6]);
});

test.each([
  ['within its day', 0, 1, 'b0 a0 c2'],
  ['to a rest day', 0, 2, 'b0 a1 c2'],
  ['down, after the item of another day', 0, 3, 'b0 c2 a2'],
  ['up, between the items of another day', 3, 1, 'a0 c0 b0'],
])('moves an item %s', (_, fromIndex, toIndex, expectedOrder) => {
  const items = moveRow(buildWeekRows(ITEMS, 0), fromIndex, toIndex);

  expect(items.map(({ id, day }) => id + day).join(' ')).toBe(expectedOrder);
});
