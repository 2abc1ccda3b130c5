import { downsamplePointLists } from './downsamplePointLists';

test('keeps a route that is within the limit', () => {
  expect(downsamplePointLists([[1, 2, 3]], 3)).toEqual([[1, 2, 3]]);
});

test('keeps both ends of each list', () => {
  const pointLists = [
    [1, 2, 3, 4, 5, 6],
    [7, 8, 9],
  ];

  expect(downsamplePointLists(pointLists, 3)).toEqual([
    [1, 4, 6],
    [7, 9],
  ]);
});
