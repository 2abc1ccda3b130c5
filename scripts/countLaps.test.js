import { createOvalSimulator } from '../dev/simulation/ovalSimulator';
import { countLaps } from './countLaps';

test('counts laps from positions alone, across rests without fixes', () => {
  const oval = createOvalSimulator({ seed: 3, ovalLengthM: 400 });
  const fixes = [];
  for (let second = 0; oval.getDistanceM() < 3230; second += 1) {
    const restCount = Math.floor(oval.getDistanceM() / 200);
    const timestampMs = (second + restCount * 35) * 1000;
    fixes.push({ ...oval.getNextFix({ speedMs: 5, timestampMs }), speedMs: -1 });
  }

  expect(countLaps([fixes], 400)).toMatchObject({ lapCount: 8, startPassCount: 8 });
});

test('refuses an oval length outside the limits', () => {
  expect(() => countLaps([], 40)).toThrow('--oval must be between 150 and 500, got 40');
});
