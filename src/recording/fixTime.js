const RESYNC_FIX_COUNT = 2;
const MAX_ARRIVAL_JITTER_MS = 500;

/**
 * Returns a function that converts a fix's timestamp to monotonic time.
 *
 * Timestamps follow the system clock on some phones and satellite time on others, so the offset is
 * taken from the fixes themselves: when one is dated in the future, or when several dated in the
 * past arrive at the rate of their timestamps, which cached fixes do not.
 */
export function createFixTimeConverter(clock) {
  let latestMs = clock.getMonotonicMs();
  let offsetMs = clock.now() - latestMs;
  let previous = null;
  let backdatedCount = 0;

  return function convertFixTime(timestampMs) {
    const receivedMs = clock.getMonotonicMs();
    const observedOffsetMs = timestampMs - receivedMs;
    const isLive =
      previous !== null &&
      timestampMs > previous.timestampMs &&
      Math.abs(observedOffsetMs - previous.observedOffsetMs) <= MAX_ARRIVAL_JITTER_MS;
    backdatedCount = isLive && timestampMs - offsetMs < latestMs ? backdatedCount + 1 : 0;
    if (observedOffsetMs > offsetMs || backdatedCount >= RESYNC_FIX_COUNT) {
      offsetMs = observedOffsetMs;
    }
    previous = { timestampMs, observedOffsetMs };
    const timeMs = timestampMs - offsetMs;
    if (timeMs > latestMs) {
      latestMs = timeMs;
    }
    return timeMs;
  };
}
