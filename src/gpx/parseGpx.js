import { parseXml } from '@rgrove/parse-xml';

import { isValidCoordinate } from '../geometry/coordinates';
import { GpxError } from './GpxError';

const MAX_NAME_LENGTH = 200;
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:[.,](\d+))?(?:Z|([+-]\d\d):?(\d\d)?)?$/i;
// Route planners and devices without a clock count from 1970 or earlier.
const MIN_TIMESTAMP_MS = Date.UTC(2000, 0, 1);

// Exporters choose their own namespace prefixes, and do not always declare them.
const getLocalName = name => name.slice(name.indexOf(':') + 1);

function listChildren(node, localName) {
  return node.children.filter(child => child.name && getLocalName(child.name) === localName);
}

function findDescendant(node, ...path) {
  return path.reduce((parent, localName) => parent && listChildren(parent, localName)[0], node);
}

const readText = (node, ...path) => findDescendant(node, ...path)?.text.trim() || null;

const parseNumber = text => Number(text?.trim() || NaN);

/** Rewrites the time in the one format that every engine must parse. GPX times default to UTC. */
function parseTimestamp(text) {
  const match = TIME_PATTERN.exec(text ?? '');
  if (!match) {
    return NaN;
  }
  const [, date, time, fraction = '', offsetHours = '+00', offsetMinutes = '00'] = match;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  return Date.parse(`${date}T${time}.${milliseconds}${offsetHours}:${offsetMinutes}`);
}

function readPoint(node) {
  return {
    lat: parseNumber(node.attributes.lat),
    lng: parseNumber(node.attributes.lon),
    timestampMs: parseTimestamp(readText(node, 'time')),
    speedMs: parseNumber(
      readText(node, 'speed') ?? readText(node, 'extensions', 'TrackPointExtension', 'speed'),
    ),
  };
}

function readName(root) {
  const name =
    readText(root, 'trk', 'name') ?? readText(root, 'metadata', 'name') ?? readText(root, 'name');
  // By code point, because the server refuses half a surrogate pair.
  return name && [...name].slice(0, MAX_NAME_LENGTH).join('');
}

function readRoot(text) {
  let root;
  try {
    // trimStart also removes a byte order mark. Names can hold HTML entities such as &nbsp;.
    root = parseXml(text.trimStart(), { ignoreUndefinedEntities: true }).root;
  } catch (error) {
    const [cause] = error.message.split('\n');
    throw new GpxError('notGpx', `the file is not well-formed XML: ${cause}`);
  }
  if (getLocalName(root.name) !== 'gpx') {
    throw new GpxError('notGpx', `the root element must be <gpx>, got <${root.name}>`);
  }
  return root;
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
  const allSegments = listChildren(root, 'trk')
    .flatMap(track => listChildren(track, 'trkseg'))
    .map(segment => listChildren(segment, 'trkpt').map(readPoint).filter(isValidCoordinate));
  const pointCount = allSegments.flat().length;
  if (pointCount === 0 && !findDescendant(root, 'rte')) {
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

  const source = findDescendant(root, 'trk', 'extensions', 'session')?.attributes;
  return {
    name: readName(root),
    source: { sessionId: source?.id, riderId: source?.riderId },
    segments,
    untimedPointCount: pointCount - timedSegments.flat().length,
  };
}
