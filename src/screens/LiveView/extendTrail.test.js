import { extendTrail } from './extendTrail';

const buildPoint = t => ({ lat: 59.92, lng: 17.53, t });

test('keeps the latest 600 points', () => {
  const points = Array.from({ length: 601 }, (_, second) => buildPoint(second * 1000));

  expect(points.reduce(extendTrail, [])).toEqual(points.slice(1));
});

test('draws no line across a gap of 30 s', () => {
  expect(extendTrail([buildPoint(0)], buildPoint(30_000))).toEqual([buildPoint(30_000)]);
});
