import { buildFix } from '../../../test/recording/buildFixes';
import { buildSpeedSeries, calculateTopSpeedMs } from './speedSeries';

const buildPoints = (speedsMs, startS = 0) =>
  speedsMs.map((speedMs, index) => buildFix({ speedMs, offsetS: startS + index }));

test('averages a short ride over 5 s', () => {
  const points = buildPoints([2, 2, 2, 2, 2, 2, 3, 3, 4, 5, 5]);

  expect(buildSpeedSeries([points], 10)).toEqual([
    [
      { offsetS: 2.5, speedMs: 2 },
      { offsetS: 7.5, speedMs: 4 },
    ],
  ]);
});

test('reduces a six-hour ride to 240 points', () => {
  const points = buildPoints(Array(21_601).fill(3));

  expect(buildSpeedSeries([points], 21_600)[0]).toHaveLength(240);
});

test('shows a halt, which has no points, as speed 0', () => {
  const points = [buildFix({ offsetS: 0 }), buildFix({ offsetS: 15 })];

  expect(buildSpeedSeries([points], 15)[0].map(point => point.speedMs)).toEqual([0, 0, 0]);
});

test('leaves a gap where the track is trimmed', () => {
  const pointLists = [buildPoints([3, 3], 0), buildPoints([3, 3], 60)];

  expect(buildSpeedSeries(pointLists, 65)).toEqual([
    [{ offsetS: 2.5, speedMs: 3 }],
    [{ offsetS: 62.5, speedMs: 3 }],
  ]);
});

test('damps one noisy fix in the top speed', () => {
  expect(calculateTopSpeedMs([buildPoints([3, 3, 3, 13, 3, 3])])).toBe(5);
});

test('gives a track of one point the top speed 0', () => {
  expect(calculateTopSpeedMs([buildPoints([3])])).toBe(0);
});
