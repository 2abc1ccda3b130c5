import { v5 as deriveUuid, validate as isUuid } from 'uuid';

import { measureFixSegments } from '../recording/measurement';
import {
  MAX_DISTANCE_M,
  MAX_DURATION_MS,
  MAX_POINT_COUNT,
  MAX_SEGMENT_COUNT,
  MAX_SPEED_MS,
  MAX_START_AHEAD_MS,
} from '../recording/rideLimits';
import { GpxError } from './GpxError';
import { parseGpx } from './parseGpx';

const SESSION_ID_NAMESPACE = 'b514c3a0-2323-40db-b998-f5156b6df49b';
const MAX_FILE_BYTES = 30 * 1024 * 1024;
// GPX has no field for accuracy in metres.
const ASSUMED_ACCURACY_M = 5;
const MAX_DROPPED_SHARE = 0.5;

function toFixSegments(segments) {
  // Some exporters write a speed of 0 on every point.
  const hasSpeeds = segments.some(points => points.some(({ speedMs }) => speedMs > 0));
  return segments.map(points =>
    points.map(point => ({
      ...point,
      speedMs: hasSpeeds ? point.speedMs : -1,
      accuracyM: ASSUMED_ACCURACY_M,
    })),
  );
}

function getSessionId({ source, userId, startedAtMs }) {
  return source.riderId === userId && isUuid(source.sessionId)
    ? source.sessionId
    : deriveUuid(`${userId}/${Math.floor(startedAtMs / 1000)}`, SESSION_ID_NAMESPACE);
}

/**
 * Measures a GPX document with the recorder's rules. `result` has the shape of the recorder's
 * `getResult()`, and its id is the same each time that `userId` imports the ride.
 *
 * @returns {{result: object, name: string | null, untimedPointCount: number}}
 * @throws {GpxError}
 */
export function importGpx(text, { userId, gaitProfile, nowMs }) {
  const { name, source, segments, untimedPointCount } = parseGpx(text);
  const startedAtMs = segments[0][0].timestampMs;
  const { result, isAtLimit, sampleCount } = measureFixSegments(
    toFixSegments(segments),
    gaitProfile,
  );
  const timestampCount = new Set(segments.flat().map(point => point.timestampMs)).size;

  if (startedAtMs - nowMs > MAX_START_AHEAD_MS) {
    throw new GpxError('futureDate', `the track starts in the future, at ${result.startedAt}`);
  }
  if (isAtLimit) {
    throw new GpxError(
      'tooLong',
      `the track must be under ${MAX_DURATION_MS / 1000} s, ${MAX_DISTANCE_M} m, ` +
        `${MAX_POINT_COUNT} points and ${MAX_SEGMENT_COUNT} segments`,
    );
  }
  if (1 - sampleCount / timestampCount > MAX_DROPPED_SHARE) {
    throw new GpxError('tooFast', `most of the track is faster than ${MAX_SPEED_MS} m/s`);
  }
  return {
    result: { id: getSessionId({ source, userId, startedAtMs }), ...result },
    name,
    untimedPointCount,
  };
}

/** Runs `importGpx` on a `{sizeBytes, readText}` file from the document picker. */
export async function importGpxFile(file, options) {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new GpxError(
      'tooLarge',
      `sizeBytes must be at most ${MAX_FILE_BYTES}, got ${file.sizeBytes}`,
    );
  }
  const text = await file.readText().catch(error => {
    throw new GpxError('unreadable', `the file cannot be read as text: ${error.message}`);
  });
  return importGpx(text, options);
}
