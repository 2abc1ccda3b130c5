import fc from 'fast-check';

import { decodeRoutePreview, decodeTrack, encodeTrack } from './trackCodec';

const SEGMENT = {
  startedAtMs: Date.UTC(2027, 0, 10, 9),
  startMs: 60_500,
  endMs: 63_000,
  points: [
    { timeMs: 61_000, lat: 3.85, lng: -12.02, speedMs: 3.1, accuracyM: 4 },
    { timeMs: 62_000, lat: 4.07, lng: -12.095, speedMs: 3.2, accuracyM: 5 },
  ],
};

test("counts the first time delta from the segment's start", () => {
  expect(encodeTrack([SEGMENT]).segments).toEqual([
    {
      startedAt: '2027-01-10T09:00:00.000Z',
      startS: 60.5,
      durationS: 2.5,
      polyline: '_p~iF~ps|U_ulLnnqC',
      timeDeltasMs: [500, 1000],
      speedsMs: [3.1, 3.2],
      accuraciesM: [4, 5],
    },
  ]);
});

test('encodes a ride without points as null', () => {
  expect(encodeTrack([{ ...SEGMENT, points: [] }])).toBeNull();
});

test('decodes a null track as no segments', () => {
  expect(decodeTrack(null)).toEqual([]);
});

test('decodes a route preview with the riding time of each point', () => {
  expect(decodeRoutePreview([{ polyline: '_p~iF~ps|U_ulLnnqC', offsetsS: [4, 90] }])).toEqual([
    [
      { lat: 3.85, lng: -12.02, offsetS: 4 },
      { lat: 4.07, lng: -12.095, offsetS: 90 },
    ],
  ]);
});

test('decodes arbitrary points to what was encoded', () => {
  const pointLists = fc
    .uniqueArray(
      fc.record({
        timeMs: fc.nat(86_400_000),
        lat: fc.integer({ min: -90e6, max: 90e6 }).map(value => value / 1e6),
        lng: fc.integer({ min: -180e6, max: 180e6 }).map(value => value / 1e6),
        speedMs: fc.nat(200).map(value => value / 10),
        accuracyM: fc.integer({ min: 1, max: 25 }),
      }),
      { minLength: 1, selector: point => point.timeMs },
    )
    .map(points => [...points].sort((first, second) => first.timeMs - second.timeMs));

  fc.assert(
    fc.property(pointLists, points => {
      const [decoded] = decodeTrack(
        encodeTrack([{ startedAtMs: 0, startMs: 0, endMs: 86_400_000, points }]),
      );
      expect(decoded).toMatchObject(
        points.map(({ timeMs, ...point }) => ({ ...point, timestampMs: timeMs })),
      );
    }),
    { seed: 1 },
  );
});
