import { getShoeingStatus } from './shoeing';

test.each([
  ['2027-01-22', { state: 'upcoming', dayCount: 8 }],
  ['2027-01-21', { state: 'due', dayCount: 7 }],
  ['2027-01-14', { state: 'due', dayCount: 0 }],
  ['2027-01-13', { state: 'overdue', dayCount: 1 }],
  [null, null],
])('on 14 January the due date %s gives %j', (shoeingDueDate, expected) => {
  expect(getShoeingStatus({ shoeingDueDate }, '2027-01-14')).toEqual(expected);
});
