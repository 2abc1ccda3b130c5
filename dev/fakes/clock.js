import { createClock } from '@sinonjs/fake-timers';

const DEFAULT_START_MS = Date.parse('2027-01-14T08:12:00+01:00');

/** A clock that moves only through `advance`, `advanceAsync` and `setSystemTime`. */
export function createFakeClock(startMs = DEFAULT_START_MS) {
  const timers = createClock(startMs);
  let systemTimeOffsetMs = 0;
  return {
    now: () => timers.now + systemTimeOffsetMs,
    getMonotonicMs: () => timers.now - startMs,
    setTimeout: timers.setTimeout,
    clearTimeout: timers.clearTimeout,
    setInterval: timers.setInterval,
    clearInterval: timers.clearInterval,

    advance: durationMs => timers.tick(durationMs),
    /** Also lets promises settle between timers. */
    advanceAsync: durationMs => timers.tickAsync(durationMs),
    setSystemTime(epochMs) {
      systemTimeOffsetMs = epochMs - timers.now;
    },
  };
}
