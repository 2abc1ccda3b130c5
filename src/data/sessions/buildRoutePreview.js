import polyline from '@mapbox/polyline';

import { COORDINATE_PRECISION, decodeTrack } from '../../recording/trackCodec';

const TARGET_POINT_COUNT = 200;

/** Samples a track into the API's `routePreview`, for lists to show until the server's arrives. */
export function buildRoutePreview(track) {
  const lines = decodeTrack(track).filter(points => points.length > 1);
  if (lines.length === 0) {
    return null;
  }
  const pointCount = lines.reduce((count, points) => count + points.length, 0);
  const step = Math.ceil(pointCount / TARGET_POINT_COUNT);
  return lines.map(points => {
    const samples = points.filter((_, index) => index % step === 0 || index === points.length - 1);
    return {
      polyline: polyline.encode(
        samples.map(({ lat, lng }) => [lat, lng]),
        COORDINATE_PRECISION,
      ),
      offsetsS: samples.map(({ offsetS }) => Math.round(offsetS)),
    };
  });
}
