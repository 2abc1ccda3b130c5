import { buildFix, buildFixes } from '../../test/recording/buildFixes';
import { buildGpx } from '../gpx/exportGpx';
import { importGpx } from '../gpx/importGpx';
import { measureFixSegments } from './measurement';
import { decodeTrack } from './trackCodec';

const measureFixes = fixes => measureFixSegments([fixes]).result;

test('bridges a signal gap at the speed that its distance implies', () => {
  const fixes = buildFixes([{ speedMs: 3, durationS: 200 }]);

  const result = measureFixes([...fixes.slice(0, 20), ...fixes.slice(180)]);

  expect(result).toMatchObject({ distanceM: 600, sections: [{ gait: 'tolt', avgSpeedMs: 3 }] });
});

test('adds no distance for jitter while standing still', () => {
  const fixes = [0, 2, -3, 4, 0].map((northM, index) =>
    buildFix({ northM, speedMs: 0, timestampMs: index * 1000 }),
  );

  expect(measureFixes(fixes).distanceM).toBe(0);
});

test('leaves a far-off first fix out of the track', () => {
  const [first, ...following] = buildFixes([{ speedMs: 3, durationS: 20 }]);

  const { track } = measureFixes([{ ...first, lat: 59 }, ...following]);

  expect(decodeTrack(track)[0][0]).toMatchObject({ lat: 60.000027, offsetS: 1 });
});

/** Rides 60 m, halts for a minute, relocates by 550 m and rides 57 m. */
function measureRelocationAfterHalt() {
  const leg = { speedMs: 3, durationS: 20 };
  const fixes = buildFixes([leg, { speedMs: 0, durationS: 60 }, leg]);
  return measureFixes(fixes.map((fix, index) => (index > 80 ? { ...fix, lng: 15.01 } : fix)));
}

test('starts a segment at a relocation', () => {
  expect(measureRelocationAfterHalt().track.segments).toMatchObject([
    { startS: 0, durationS: 81 },
    { startS: 81, durationS: 19, startedAt: '2027-01-10T09:01:21.000Z' },
  ]);
});

test('adds no distance for a relocation after a halt in a GPX round trip', () => {
  const session = { id: 'ride-1', ...measureRelocationAfterHalt() };
  const text = buildGpx({ session, userId: 'user-1', title: 'Glói' });

  const { result } = importGpx(text, { userId: 'user-1', nowMs: Date.UTC(2027, 1, 1) });

  expect(result).toMatchObject({ distanceM: 117, durationS: 100 });
});

test('adds no distance for a relocation in the middle of a ride', () => {
  const fixes = buildFixes([{ speedMs: 3, durationS: 41 }]).map((fix, index) =>
    index > 20 ? { ...fix, lng: 15.1 } : fix,
  );

  expect(measureFixes(fixes).distanceM).toBe(120);
});

test('keeps the mean speed within 20 m/s when the duration is rounded down', () => {
  const result = measureFixes([
    buildFix({ timestampMs: 0 }),
    buildFix({ timestampMs: 1400, northM: 27 }),
  ]);

  expect(result).toMatchObject({ durationS: 1, distanceM: 20 });
});

test('caps the distance at 300 km', () => {
  const fixes = [
    buildFix({ timestampMs: 0 }),
    buildFix({ timestampMs: 20_000_000, northM: 301_000 }),
  ];

  expect(measureFixSegments([fixes])).toMatchObject({
    isAtLimit: true,
    result: { distanceM: 300_000 },
  });
});

test('stores at most 100,000 points', () => {
  const fixes = Array.from({ length: 100_002 }, (_, index) =>
    buildFix({ timestampMs: index * 500, northM: index }),
  );

  expect(measureFixes(fixes).track.segments[0].timeDeltasMs).toHaveLength(100_000);
});

test('reaches the limit at 2,000 segments', () => {
  const segments = Array.from({ length: 2000 }, (_, index) => [buildFix({ timestampMs: index })]);

  expect(measureFixSegments(segments).isAtLimit).toBe(true);
});
