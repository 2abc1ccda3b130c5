import { parseDecimal } from './parseDecimal';

test.each([
  ['6,5', 6.5],
  ['6.5', 6.5],
  [' 6, 5 ', 6.5],
  ['6,', 6],
  [',5', 0.5],
  ['06', 6],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', 'sex', '6 5', '6,5,1', '-6', '1e3'])('returns null for %j', text => {
  expect(parseDecimal(text)).toBeNull();
});
