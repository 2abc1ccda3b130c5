const WINDOW_MS = 5000;

/** Returns a function that takes consecutive intervals and gives the last 5 s' mean speed. */
export function createSpeedSmoother() {
  let intervals = [];
  return function smoothSpeed(interval) {
    const windowStartMs = interval.endMs - WINDOW_MS;
    intervals = [...intervals.filter(({ endMs }) => endMs > windowStartMs), interval];
    let weightedSum = 0;
    let totalMs = 0;
    for (const { startMs, endMs, speedMs } of intervals) {
      const durationMs = endMs - Math.max(startMs, windowStartMs);
      weightedSum += speedMs * durationMs;
      totalMs += durationMs;
    }
    return weightedSum / totalMs;
  };
}
