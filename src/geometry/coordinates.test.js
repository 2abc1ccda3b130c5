import { calculateDistance, isValidCoordinate, offsetCoordinate } from './coordinates';

test('measures one degree of latitude as 111,195 m', () => {
  expect(calculateDistance({ lat: 59, lng: 18 }, { lat: 60, lng: 18 })).toBeCloseTo(111_195, 0);
});

test('measures the short way across the antimeridian', () => {
  expect(calculateDistance({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(
    111,
    0,
  );
});

test('offsets a coordinate by metres east and north', () => {
  const origin = { lat: 60, lng: 15 };

  const coordinate = offsetCoordinate(origin, { eastM: 300, northM: 400 });

  expect(calculateDistance(origin, coordinate)).toBeCloseTo(500, 1);
});

test.each([
  { lat: 0, lng: 0 },
  { lat: 91, lng: 15 },
  { lat: 60, lng: -181 },
  { lat: NaN, lng: 15 },
  { lat: null, lng: 15 },
])('treats $lat,$lng as invalid', coordinate => {
  expect(isValidCoordinate(coordinate)).toBe(false);
});
