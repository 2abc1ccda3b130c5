import polyline from '@mapbox/polyline';

export const COORDINATE_PRECISION = 6;

function encodeSegment({ startedAtMs, startMs, endMs, points }) {
  return {
    startedAt: new Date(startedAtMs).toISOString(),
    startS: startMs / 1000,
    durationS: (endMs - startMs) / 1000,
    polyline: polyline.encode(
      points.map(({ lat, lng }) => [lat, lng]),
      COORDINATE_PRECISION,
    ),
    timeDeltasMs: points.map(
      ({ timeMs }, index) => timeMs - (points[index - 1]?.timeMs ?? startMs),
    ),
    speedsMs: points.map(point => point.speedMs),
    accuraciesM: points.map(point => point.accuracyM),
  };
}

function decodeCoordinates(encoded) {
  return polyline.decode(encoded, COORDINATE_PRECISION).map(([lat, lng]) => ({ lat, lng }));
}

function decodeSegment(segment) {
  const startedAtMs = Date.parse(segment.startedAt);
  let elapsedMs = 0;
  return decodeCoordinates(segment.polyline).map(({ lat, lng }, index) => {
    elapsedMs += segment.timeDeltasMs[index];
    return {
      lat,
      lng,
      offsetS: segment.startS + elapsedMs / 1000,
      timestampMs: startedAtMs + elapsedMs,
      speedMs: segment.speedsMs[index],
      accuracyM: segment.accuraciesM[index],
    };
  });
}

/** Encodes segments, timed in riding milliseconds, as the API's track. Null without points. */
export function encodeTrack(segments) {
  const encoded = segments.filter(({ points }) => points.length > 0).map(encodeSegment);
  return encoded.length > 0 ? { segments: encoded } : null;
}

/**
 * Returns one list per segment of `{lat, lng, offsetS, timestampMs, speedMs, accuracyM}`, where
 * `offsetS` is riding time. A null track gives no lists.
 */
export function decodeTrack(track) {
  return (track?.segments ?? []).map(decodeSegment);
}

/** Returns one list of `{lat, lng, offsetS}` per line of a session's `routePreview`. */
export function decodeRoutePreview(routePreview) {
  return (routePreview ?? []).map(line =>
    decodeCoordinates(line.polyline).map((coordinate, index) => ({
      ...coordinate,
      offsetS: line.offsetsS[index],
    })),
  );
}
