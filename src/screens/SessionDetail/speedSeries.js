import { calculateDistance } from '../../geometry/coordinates';

const MAX_BUCKET_COUNT = 240;
const MIN_BUCKET_S = 5;
const MAX_FIX_INTERVAL_S = 10;

/** A track has no points from a halt or a signal gap, so the speed there comes from the positions. */
function getIntervalSpeedMs(start, end) {
  const intervalS = end.offsetS - start.offsetS;
  return intervalS > MAX_FIX_INTERVAL_S ? calculateDistance(start, end) / intervalS : end.speedMs;
}

/** Returns the time-weighted mean speed of each `bucketS` of riding time that the track covers. */
function averageSpeeds(pointLists, bucketS) {
  const buckets = [];
  for (const points of pointLists) {
    points.slice(1).forEach((end, pointIndex) => {
      const start = points[pointIndex];
      const speedMs = getIntervalSpeedMs(start, end);
      for (
        let index = Math.floor(start.offsetS / bucketS);
        index * bucketS < end.offsetS;
        index += 1
      ) {
        const overlapS =
          Math.min(end.offsetS, (index + 1) * bucketS) - Math.max(start.offsetS, index * bucketS);
        buckets[index] ??= { index, durationS: 0, distanceM: 0 };
        buckets[index].durationS += overlapS;
        buckets[index].distanceM += overlapS * speedMs;
      }
    });
  }
  return buckets
    .filter(({ durationS }) => durationS > 0)
    .map(({ index, durationS, distanceM }) => ({ index, speedMs: distanceM / durationS }));
}

/** Returns at most 240 `{offsetS, speedMs}`, in one list per part of the ride that has a track. */
export function buildSpeedSeries(pointLists, durationS) {
  const bucketS = Math.max(MIN_BUCKET_S, Math.ceil(durationS / MAX_BUCKET_COUNT));
  const series = [];
  let nextIndex = null;
  for (const { index, speedMs } of averageSpeeds(pointLists, bucketS)) {
    if (index !== nextIndex) {
      series.push([]);
    }
    series.at(-1).push({ offsetS: Math.min((index + 0.5) * bucketS, durationS), speedMs });
    nextIndex = index + 1;
  }
  return series;
}

/** The highest mean over 5 s, which damps a single noisy fix. */
export function calculateTopSpeedMs(pointLists) {
  return averageSpeeds(pointLists, MIN_BUCKET_S).reduce(
    (topSpeedMs, { speedMs }) => Math.max(topSpeedMs, speedMs),
    0,
  );
}
