import dayjs from 'dayjs';
import XMLBuilder from 'fast-xml-builder';

import { MAX_STANDING_SPEED_MS } from '../recording/fixFilter';
import { COORDINATE_PRECISION, decodeTrack } from '../recording/trackCodec';
import { getUserStoragePath } from '../runtime/userStorage';

const GPX_MIME_TYPE = 'application/gpx+xml';
const ROOT_ATTRIBUTES = {
  '@_version': '1.1',
  '@_creator': 'Hovtakt',
  '@_xmlns': 'http://www.topografix.com/GPX/1/1',
  '@_xmlns:gpxtpx': 'http://www.garmin.com/xmlschemas/TrackPointExtension/v2',
  '@_xmlns:hovtakt': 'urn:hovtakt:gpx:1',
};
// XML 1.0 cannot represent these characters, even escaped.
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const builder = new XMLBuilder({ ignoreAttributes: false, suppressEmptyNode: true });

function buildPointNode({ lat, lng, timestampMs, speedMs }) {
  // A stored point counts towards the distance, so an import must not skip it as standing still.
  const hasSpeed = speedMs > MAX_STANDING_SPEED_MS;
  return {
    '@_lat': lat.toFixed(COORDINATE_PRECISION),
    '@_lon': lng.toFixed(COORDINATE_PRECISION),
    time: new Date(timestampMs).toISOString(),
    extensions: hasSpeed
      ? { 'gpxtpx:TrackPointExtension': { 'gpxtpx:speed': speedMs } }
      : undefined,
  };
}

/**
 * GPX has no duration apart from its points. Riding time before a segment's first point and after
 * its last one is therefore kept by repeating those points.
 */
function listPaddedSegments({ track, durationS }) {
  return decodeTrack(track).map((points, index) => {
    const previous = track.segments[index - 1];
    const segment = track.segments[index];
    const startS = previous ? previous.startS + previous.durationS : 0;
    const endS =
      index === track.segments.length - 1 ? durationS : segment.startS + segment.durationS;
    const first = points[0];
    const last = points.at(-1);
    const leadingMs = Math.round((first.offsetS - startS) * 1000);
    const trailingMs = Math.round((endS - last.offsetS) * 1000);
    return [
      ...(leadingMs > 0 ? [{ ...first, timestampMs: first.timestampMs - leadingMs }] : []),
      ...points,
      ...(trailingMs > 0
        ? [{ ...last, timestampMs: last.timestampMs + trailingMs, speedMs: 0 }]
        : []),
    ];
  });
}

/**
 * Returns a GPX 1.1 document with one `trkseg` per stretch between pauses. `session` is a ride of
 * `userId` with `id`, `startedAt`, `durationS` and a `track`.
 */
export function buildGpx({ session, userId, title }) {
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      ...ROOT_ATTRIBUTES,
      metadata: { time: new Date(session.startedAt).toISOString() },
      trk: {
        name: title.replace(NON_XML_CHARACTERS, ''),
        type: 'horseback_riding',
        extensions: { 'hovtakt:session': { '@_id': session.id, '@_riderId': userId } },
        trkseg: listPaddedSegments(session).map(points => ({ trkpt: points.map(buildPointNode) })),
      },
    },
  });
}

/** Opens the share sheet with the ride as a GPX file. Only the latest export stays on the phone. */
export async function shareGpx({ services, session, userId, title }) {
  const { fileStorage, shareSheet } = services;
  const directory = getUserStoragePath(userId, 'gpx');
  const fileName = `hovtakt-${dayjs(session.startedAt).format('YYYY-MM-DD-HHmm')}.gpx`;
  const path = `${directory}/${fileName}`;
  await fileStorage.remove(directory);
  await fileStorage.writeText(path, buildGpx({ session, userId, title }));
  await shareSheet.shareFile({
    uri: await fileStorage.getUri(path),
    mimeType: GPX_MIME_TYPE,
    fileName,
  });
}
