import { buildTreatCache } from '../../test/factories/caches';
import { frameLocalCaches } from './circles';

const CACHES = [333_000, 0, 2000].map(northM => buildTreatCache({ northM }));

const roundLatitudes = coordinates => coordinates.map(({ lat }) => Math.round(lat));

test('frames only the caches in the region nearest to the origin', () => {
  expect(roundLatitudes(frameLocalCaches(CACHES, { lat: 59, lng: 15 }))).toEqual([60, 60, 60, 60]);
});

test('frames the region of the first cache without an origin', () => {
  expect(roundLatitudes(frameLocalCaches(CACHES))).toEqual([63, 63]);
});

test('frames nothing without caches', () => {
  expect(frameLocalCaches([])).toEqual([]);
});
