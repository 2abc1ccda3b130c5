// Riders plan in minutes up to about an hour and a half.
const MAX_MINUTE_COUNT = 99;

/** A session's length for a `Metric`, as "45" `min` or "2:05" `h`. `unit` is in `common.units`. */
export function formatDurationMetric(durationS) {
  const minuteCount = Math.max(1, Math.round(durationS / 60));
  if (minuteCount <= MAX_MINUTE_COUNT) {
    return { value: String(minuteCount), unit: 'min' };
  }
  const minutes = String(minuteCount % 60).padStart(2, '0');
  return { value: `${Math.floor(minuteCount / 60)}:${minutes}`, unit: 'h' };
}
