import { offsetCoordinate } from '../../geometry/coordinates';

const MIN_SPAN_M = 300;
const SWEDEN_BOUNDS = { south: 55.3, west: 11, north: 69.1, east: 24.2 };

/** Returns the edges, in degrees, of a box around `coordinates` that is at least 300 m across. */
export function calculateCameraBounds(coordinates) {
  if (coordinates.length === 0) {
    return SWEDEN_BOUNDS;
  }
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  function includeCoordinate({ lat, lng }) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  coordinates.forEach(includeCoordinate);

  const center = { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
  for (const offsetM of [-MIN_SPAN_M / 2, MIN_SPAN_M / 2]) {
    includeCoordinate(offsetCoordinate(center, { eastM: offsetM, northM: offsetM }));
  }
  return bounds;
}
