const MIN_SPAN_DEGREES = 0.0027;

/**
 * Returns the projection that centres `coordinates` in a `width` × `height` drawing, inside
 * `padding`. Routes under about 300 m across are not enlarged further.
 */
export function fitProjection({ coordinates, width, height, padding }) {
  const findRange = axis =>
    coordinates.reduce(
      ([low, high], point) => [Math.min(low, point[axis]), Math.max(high, point[axis])],
      [Infinity, -Infinity],
    );
  const [south, north] = findRange('lat');
  const [west, east] = findRange('lng');
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const lngFactor = Math.cos((center.lat * Math.PI) / 180);
  const innerWidth = Math.max(1, width - padding.left - padding.right);
  const innerHeight = Math.max(1, height - padding.top - padding.bottom);
  const scale = Math.min(
    innerWidth / Math.max((east - west) * lngFactor, MIN_SPAN_DEGREES),
    innerHeight / Math.max(north - south, MIN_SPAN_DEGREES),
  );
  return ({ lat, lng }) => ({
    x: padding.left + innerWidth / 2 + (lng - center.lng) * lngFactor * scale,
    y: padding.top + innerHeight / 2 - (lat - center.lat) * scale,
  });
}
