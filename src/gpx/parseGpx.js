import { XMLParser } from 'fast-xml-parser';

import { isValidCoordinate } from '../geometry/coordinates';
import { GpxError } from './GpxError';

const LIST_TAGS = ['trk', 'trkseg', 'trkpt'];
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:[.,](\d+))?(?:Z|([+-]\d\d):?(\d\d)?)?$/i;
// Route planners and devices without a clock count from 1970 or earlier.
const MIN_TIMESTAMP_MS = Date.UTC(2000, 0, 1);

const parser = new XMLParser({
  ignoreAttributes: false,
  removeNSPrefix: true,
  parseTagValue: false,
  // Also enables numeric character references such as &#246;.
  htmlEntities: true,
  isArray: tagName => LIST_TAGS.includes(tagName),
});

function readText(node) {
  const text = node?.['#text'] ?? node;
  return typeof text === 'string' && text.trim() !== '' ? text.trim() : null;
}

function readNumber(node) {
  return Number(readText(node) ?? NaN);
}

/** Rewrites the time in the one format that every engine must parse. GPX times default to UTC. */
function readTimestamp(node) {
  const match = TIME_PATTERN.exec(readText(node) ?? '');
  if (!match) {
    return NaN;
  }
  const [, date, time, fraction = '', offsetHours = '+00', offsetMinutes = '00'] = match;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  return Date.parse(`${date}T${time}.${milliseconds}${offsetHours}:${offsetMinutes}`);
}

function readPoint(node) {
  return {
    lat: readNumber(node['@_lat']),
    lng: readNumber(node['@_lon']),
    timestampMs: readTimestamp(node.time),
    speedMs: readNumber(node.speed ?? node.extensions?.TrackPointExtension?.speed),
  };
}

function readRoot(text) {
  let document;
  try {
    // trimStart also removes a byte order mark.
    document = parser.parse(text.trimStart(), true);
  } catch (error) {
    throw new GpxError('notGpx', `the file is not well-formed XML: ${error.message}`);
  }
  if (document.gpx === undefined) {
    throw new GpxError('notGpx', 'the root element is not <gpx>');
  }
  return document.gpx;
}

/** Orders points and segments by time, and drops what an earlier segment already covers. */
function orderSegments(segments) {
  const sorted = segments
    .filter(points => points.length > 0)
    .map(points => [...points].sort((first, second) => first.timestampMs - second.timestampMs))
    .sort((first, second) => first[0].timestampMs - second[0].timestampMs);
  const ordered = [];
  for (const points of sorted) {
    const coveredUntilMs = ordered.at(-1)?.at(-1).timestampMs ?? 0;
    const remaining = points.filter(({ timestampMs }) => timestampMs >= coveredUntilMs);
    if (remaining.length > 0 && remaining.at(-1).timestampMs > remaining[0].timestampMs) {
      ordered.push(remaining);
    }
  }
  return ordered;
}

/**
 * Reads GPX 1.0 or 1.1. `segments` are lists of `{lat, lng, timestampMs, speedMs}`, with a speed
 * of NaN where the file has none. `source` holds the ids that our own export writes.
 *
 * @throws {GpxError}
 */
export function parseGpx(text) {
  const root = readRoot(text);
  const tracks = root.trk ?? [];
  const allSegments = tracks
    .flatMap(track => track.trkseg ?? [])
    .map(segment => (segment.trkpt ?? []).map(readPoint).filter(isValidCoordinate));
  const pointCount = allSegments.flat().length;
  if (pointCount === 0 && root.rte === undefined) {
    throw new GpxError('noTrack', 'the file has no track');
  }

  const timedSegments = allSegments.map(points =>
    points.filter(({ timestampMs }) => timestampMs >= MIN_TIMESTAMP_MS),
  );
  const segments = orderSegments(timedSegments);
  if (segments.length === 0) {
    throw new GpxError(
      'noTimes',
      'the file has no usable times, so it is a planned route and not a ride',
    );
  }

  const sourceNode = tracks[0].extensions?.session;
  return {
    name: readText(tracks[0].name) ?? readText(root.metadata?.name) ?? readText(root.name),
    source: { sessionId: sourceNode?.['@_id'], riderId: sourceNode?.['@_riderId'] },
    segments,
    untimedPointCount: pointCount - timedSegments.flat().length,
  };
}
