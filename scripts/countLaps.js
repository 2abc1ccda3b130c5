import { createLapCounter } from '../src/classPrograms/lapCounter';
import { createOdometer } from '../src/classPrograms/odometer';
import { OVAL_LENGTH_LIMITS_M } from '../src/classPrograms/programSettings';
import { createFixFilter } from '../src/recording/fixFilter';

/** Runs the fixes of `parseFixLog` through the fix filter and the class programs' lap counter. */
export function countLaps(fixSegments, ovalLengthM) {
  const { minimum, maximum } = OVAL_LENGTH_LIMITS_M;
  if (!(ovalLengthM >= minimum && ovalLengthM <= maximum)) {
    throw new Error(`--oval must be between ${minimum} and ${maximum}, got ${ovalLengthM}`);
  }
  const readFix = createOdometer();
  const lapCounter = createLapCounter(ovalLengthM);
  let segmentStartMs = 0;
  let distanceM = 0;
  for (const fixes of fixSegments) {
    const epochOffsetMs = fixes[0].timestampMs - segmentStartMs;
    const filterFix = createFixFilter(segmentStartMs);
    const samples = fixes.flatMap(fix =>
      filterFix({ ...fix, timeMs: fix.timestampMs - epochOffsetMs }),
    );
    for (const { kind, timeMs, ...point } of samples) {
      const fix = { ...point, ridingTimeMs: timeMs, isStandingStill: kind === 'standing' };
      lapCounter.addReading(readFix(fix));
      distanceM = lapCounter.getDistanceM(timeMs);
    }
    lapCounter.desynchronizePosition();
    segmentStartMs = fixes.at(-1).timestampMs - epochOffsetMs;
  }
  return {
    lapCount: Math.round(distanceM / ovalLengthM),
    trackDistanceM: Math.round(distanceM),
    startPassCount: lapCounter.getStartPassCount(),
  };
}
