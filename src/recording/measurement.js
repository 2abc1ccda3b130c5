import { calculateDistance } from '../geometry/coordinates';
import { createFixFilter, MAX_ACCURACY_M } from './fixFilter';
import { DEFAULT_GAIT_PROFILE } from './gaits';
import {
  MAX_DISTANCE_M,
  MAX_DURATION_MS,
  MAX_POINT_COUNT,
  MAX_SEGMENT_COUNT,
  MAX_SPEED_MS,
} from './rideLimits';
import { createSectioner } from './sectioner';
import { createTrackChunks } from './trackChunks';
import { encodeTrack } from './trackCodec';

/** A fix's speed says nothing about a time further away than this. */
export const MAX_SPEED_AGE_MS = 10_000;

/** Accumulates a ride's totals, sections and track. Every `timeMs` is riding time. */
export function createMeasurement(gaitProfile) {
  const sectioner = createSectioner(gaitProfile ?? DEFAULT_GAIT_PROFILE);
  const trackChunks = createTrackChunks();
  const segments = [];
  let distanceM = 0;
  let pointCount = 0;
  let lastSampleMs = 0;

  function appendSegment(startMs, startedAtMs) {
    segments.push({ startedAtMs, startMs, endMs: null, startDistanceM: distanceM, points: [] });
    trackChunks.startSegment();
  }

  /** A relocation starts a segment, so that neither a map nor a GPX import joins its two ends. */
  function breakSegment(timeMs) {
    const segment = segments.at(-1);
    // A segment that relocates before it has gone anywhere began at a false position.
    if (distanceM - segment.startDistanceM <= MAX_ACCURACY_M) {
      distanceM = segment.startDistanceM;
      pointCount -= segment.points.length;
      segment.points = [];
      trackChunks.clearSegment();
    } else if (segments.length < MAX_SEGMENT_COUNT) {
      segment.endMs = timeMs;
      appendSegment(timeMs, segment.startedAtMs + timeMs - segment.startMs);
    }
  }

  function addSpeed({ timeMs, speedMs }, stepM) {
    const elapsedMs = timeMs - lastSampleMs;
    if (elapsedMs <= MAX_SPEED_AGE_MS) {
      sectioner.addSpeed(timeMs, speedMs);
    } else if (stepM === null) {
      sectioner.addUnknownSpeed(timeMs);
    } else {
      sectioner.addSpeed(timeMs, Math.min(stepM / (elapsedMs / 1000), MAX_SPEED_MS));
    }
    lastSampleMs = timeMs;
  }

  return {
    startSegment(timeMs, epochMs) {
      const previous = segments.at(-1);
      // Segments stay in order even if the system time was set back during the pause.
      const startedAtMs = previous
        ? Math.max(epochMs, previous.startedAtMs + previous.endMs - previous.startMs)
        : epochMs;
      appendSegment(timeMs, startedAtMs);
      lastSampleMs = timeMs;
    },

    endSegment(timeMs) {
      segments.at(-1).endMs = timeMs;
      sectioner.addUnknownSpeed(timeMs);
    },

    /** Takes a sample from the fix filter. A `standing` sample needs only its time. */
    addSample({ kind, timeMs, lat, lng, speedMs, accuracyM }) {
      if (kind === 'standing') {
        addSpeed({ timeMs, speedMs: 0 }, 0);
        return;
      }
      if (pointCount >= MAX_POINT_COUNT) {
        return;
      }
      if (kind === 'relocated') {
        breakSegment(timeMs);
      }
      const segment = segments.at(-1);
      const point = { timeMs, lat, lng, speedMs, accuracyM };
      const previous = segment.points.at(-1);
      const stepM = previous ? calculateDistance(previous, point) : null;
      distanceM += stepM ?? 0;
      pointCount += 1;
      segment.points.push(point);
      addSpeed(point, stepM);
      trackChunks.addPoint(point, sectioner.getOpenRun());
    },

    setGaitOverride: sectioner.setOverride,

    getStartedAtMs: () => segments[0]?.startedAtMs ?? null,

    isAtLimit: timeMs =>
      timeMs >= MAX_DURATION_MS ||
      distanceM >= MAX_DISTANCE_M ||
      pointCount >= MAX_POINT_COUNT ||
      segments.length >= MAX_SEGMENT_COUNT,

    getLiveValues: isSpeedCurrent => ({
      distanceM,
      ...sectioner.getMotion(isSpeedCurrent),
      gaitRuns: sectioner.getGaitRuns(),
      trackChunks: trackChunks.getChunks(),
    }),

    /** Returns the measured fields of a session that began at `startedAtMs` and ends at `timeMs`. */
    getResult({ timeMs, startedAtMs }) {
      const durationS = Math.max(1, Math.round(timeMs / 1000));
      return {
        startedAt: new Date(startedAtMs).toISOString(),
        durationS,
        distanceM: Math.min(Math.round(distanceM), MAX_DISTANCE_M, durationS * MAX_SPEED_MS),
        sections: sectioner.getSections(durationS),
        track: encodeTrack(
          segments.map(segment => ({
            ...segment,
            startedAtMs: startedAtMs + segment.startedAtMs - segments[0].startedAtMs,
            endMs: segment.endMs ?? timeMs,
          })),
        ),
      };
    },
  };
}

/**
 * Measures a finished ride with the recorder's rules. Each of `fixSegments` is a non-empty list of
 * the fixes between two pauses, in time order.
 */
export function measureFixSegments(fixSegments, gaitProfile) {
  const measurement = createMeasurement(gaitProfile);
  let timeMs = 0;
  let sampleCount = 0;
  for (const fixes of fixSegments) {
    const epochOffsetMs = fixes[0].timestampMs - timeMs;
    const filterFix = createFixFilter(timeMs);
    measurement.startSegment(timeMs, fixes[0].timestampMs);
    for (const fix of fixes) {
      const samples = filterFix({ ...fix, timeMs: fix.timestampMs - epochOffsetMs });
      samples.forEach(measurement.addSample);
      sampleCount += samples.length;
    }
    timeMs = fixes.at(-1).timestampMs - epochOffsetMs;
    measurement.endSegment(timeMs);
  }
  return {
    result: measurement.getResult({ timeMs, startedAtMs: measurement.getStartedAtMs() }),
    isAtLimit: measurement.isAtLimit(timeMs),
    sampleCount,
  };
}
