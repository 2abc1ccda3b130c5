import { buildGaitRuns, calculateGaitShares, splitIntoGaitLines } from './gaitRuns';

const GAIT_RUNS = [
  { gait: 'tolt', endS: 20 },
  { gait: 'walk', endS: 45 },
  { gait: 'tolt', endS: 100 },
];

function splitOffsets(offsetLists) {
  const pointLists = offsetLists.map(offsetsS => offsetsS.map(offsetS => ({ offsetS })));
  return splitIntoGaitLines(pointLists, GAIT_RUNS).map(line => [
    line.gait,
    line.coordinates.map(point => point.offsetS),
  ]);
}

test('joins neighbouring sections of one gait into a run', () => {
  expect(
    buildGaitRuns([
      { gait: 'tolt', endS: 20 },
      { gait: 'tolt', endS: 50 },
    ]),
  ).toEqual([{ gait: 'tolt', endS: 50 }]);
});

test('sums the time per gait', () => {
  expect(calculateGaitShares(GAIT_RUNS)).toEqual([
    { gait: 'walk', durationS: 25, share: 0.25 },
    { gait: 'tolt', durationS: 75, share: 0.75 },
  ]);
});

test('gives both lines the point at which the gait changes', () => {
  expect(splitOffsets([[0, 10, 20, 30]])).toEqual([
    ['tolt', [0, 10, 20]],
    ['walk', [20, 30]],
  ]);
});

test('draws no line across a pause', () => {
  expect(
    splitOffsets([
      [50, 60],
      [61, 70],
    ]),
  ).toEqual([
    ['tolt', [50, 60]],
    ['tolt', [61, 70]],
  ]);
});
