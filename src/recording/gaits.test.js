import { classifyGait, classifyTempo } from './gaits';

test.each([
  [0, 'walk'],
  [1.99, 'walk'],
  [2, 'tolt'],
  [4.49, 'tolt'],
  [4.5, 'canter'],
  [8, 'canter'],
  [8.01, 'pace'],
])('guesses that %d m/s is %s', (speedMs, expected) => {
  expect(classifyGait(speedMs)).toBe(expected);
});

test.each([
  [0, 'walk', 'slow'],
  [1.5, 'walk', 'working'],
  [2.8, 'tolt', 'slow'],
  [2.9, 'trot', 'working'],
  [3.7, 'tolt', 'fast'],
  [14, 'pace', 'fast'],
])('classifies %d m/s in %s as %s', (speedMs, gait, expected) => {
  expect(classifyTempo(speedMs, gait)).toBe(expected);
});
