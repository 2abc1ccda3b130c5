import { calculateDistance } from '../../geometry/coordinates';
import { calculateCameraBounds } from './cameraBounds';

test('frames Sweden when there are no coordinates', () => {
  expect(calculateCameraBounds([])).toEqual({ south: 55.3, west: 11, north: 69.1, east: 24.2 });
});

test('frames a long route exactly', () => {
  const bounds = calculateCameraBounds([
    { lat: 59.9, lng: 17.6 },
    { lat: 59.8, lng: 17.7 },
  ]);

  expect(bounds).toEqual({ south: 59.8, west: 17.6, north: 59.9, east: 17.7 });
});

test('frames 300 m around a single coordinate', () => {
  const { west, east } = calculateCameraBounds([{ lat: 60, lng: 17 }]);

  expect(calculateDistance({ lat: 60, lng: west }, { lat: 60, lng: east })).toBeCloseTo(300);
});
