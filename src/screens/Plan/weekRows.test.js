import { buildWeekRows, moveRow } from './weekRows';

const ROWS = buildWeekRows([
  { id: 'a', day: 0 },
  { id: 'b', day: 0 },
  { id: 'c', day: 2 },
]);

test('gives each day without items a row', () => {
  expect(ROWS.map(row => row.day)).toEqual([0, 0, 1, 2, 3, 4, 5, 6]);
});

test.each([
  ['within its day', 0, 1, 'b0 a0 c2'],
  ['to a rest day', 0, 2, 'b0 a1 c2'],
  ['down, after the item of another day', 0, 3, 'b0 c2 a2'],
  ['up, between the items of another day', 3, 1, 'a0 c0 b0'],
])('moves an item %s', (_, fromIndex, toIndex, expectedOrder) => {
  const items = moveRow(ROWS, fromIndex, toIndex);

  expect(items.map(({ id, day }) => id + day).join(' ')).toBe(expectedOrder);
});
