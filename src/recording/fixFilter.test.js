import fc from 'fast-check';

import { buildFix } from '../../test/recording/buildFixes';
import { calculateDistance } from '../geometry/coordinates';
import { createFixFilter } from './fixFilter';

function filterFixes(fixes, startMs = 0) {
  return fixes
    .map((fields, index) => buildFix({ timeMs: index * 1000, ...fields }))
    .flatMap(createFixFilter(startMs));
}

const listKinds = samples => samples.map(sample => sample.kind);
const listTimes = samples => samples.map(sample => sample.timeMs);

test('accepts a fix with an accuracy of 25 m', () => {
  expect(listKinds(filterFixes([{ accuracyM: 25 }]))).toEqual(['moving']);
});

test.each([25.1, 0, -1, NaN])('drops a fix with an accuracy of %d m', accuracyM => {
  expect(filterFixes([{ accuracyM }])).toEqual([]);
});

test('drops a fix at 0,0', () => {
  expect(filterFixes([{ lat: 0, lng: 0 }])).toEqual([]);
});

test('drops a fix from before the start of the segment', () => {
  expect(filterFixes([{ timeMs: 4999 }], 5000)).toEqual([]);
});

test('drops the second of two fixes with equal timestamps', () => {
  expect(filterFixes([{ timeMs: 1000 }, { timeMs: 1000, northM: 1 }])).toHaveLength(1);
});

test('drops a jump above 20 m/s', () => {
  expect(listTimes(filterFixes([{ northM: 0 }, { northM: 21 }, { northM: 6 }]))).toEqual([0, 2000]);
});

test('continues from three fixes that agree with each other', () => {
  const samples = filterFixes([{ northM: 5000 }, { northM: 0 }, { northM: 3 }, { northM: 6 }]);

  expect(listKinds(samples)).toEqual(['moving', 'relocated', 'moving', 'moving']);
});

test('does not continue from jumps that disagree with each other', () => {
  const samples = filterFixes([{ northM: 0 }, { northM: 900 }, { eastM: 900 }, { northM: -900 }]);

  expect(samples).toHaveLength(1);
});

test.each([
  { fix: { northM: 9, speedMs: 0.3 }, expected: 'standing' },
  { fix: { northM: 19, speedMs: 0, accuracyM: 20 }, expected: 'standing' },
  { fix: { northM: 11, speedMs: 0 }, expected: 'moving' },
  { fix: { northM: 1, speedMs: 0.4 }, expected: 'moving' },
  { fix: { northM: 1, speedMs: -1 }, expected: 'moving' },
])('classifies $fix as $expected', ({ fix, expected }) => {
  expect(filterFixes([{}, fix])[1].kind).toBe(expected);
});

test('derives an unknown speed from positions', () => {
  expect(filterFixes([{}, { timeMs: 2000, northM: 9, speedMs: -1 }])[1].speedMs).toBe(4.5);
});

describe('for arbitrary fixes', () => {
  const fixLists = fc
    .array(
      fc.record({
        delayMs: fc.integer({ min: -1500, max: 1500 }),
        northM: fc.oneof(fc.integer({ min: 0, max: 30 }), fc.integer({ min: 900, max: 915 })),
        speedMs: fc.oneof(fc.constantFrom(-1, 0, 3), fc.double()),
        accuracyM: fc.integer({ min: -1, max: 28 }),
      }),
      { minLength: 30 },
    )
    .map(fixes =>
      fixes.map(({ delayMs, ...fix }, index) => ({ ...fix, timeMs: index * 1000 + delayMs })),
    );

  function assertForSamples(assertion) {
    fc.assert(
      fc.property(fixLists, fixes => assertion(filterFixes(fixes))),
      { seed: 1 },
    );
  }

  test('sample times increase strictly', () => {
    assertForSamples(samples =>
      samples
        .slice(1)
        .forEach((sample, index) => expect(sample.timeMs).toBeGreaterThan(samples[index].timeMs)),
    );
  });

  test('every speed is between 0 and 20 m/s', () => {
    assertForSamples(samples =>
      expect(samples.filter(({ speedMs }) => !(speedMs >= 0 && speedMs <= 20))).toEqual([]),
    );
  });

  test('no counted step exceeds 20 m/s', () => {
    assertForSamples(samples => {
      const points = samples.filter(sample => sample.kind !== 'standing');
      const speedsMs = points
        .slice(1)
        .map((point, index) =>
          point.kind === 'relocated'
            ? 0
            : calculateDistance(points[index], point) /
              ((point.timeMs - points[index].timeMs) / 1000),
        );
      expect(Math.max(...speedsMs)).toBeLessThanOrEqual(20);
    });
  });
});
