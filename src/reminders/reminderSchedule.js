import { isTickOf } from '../data/plans/planCalendar';
import { getWeekStart } from '../i18n/dates';

// Longer than the largest difference between two time zones.
const FIRED_RETENTION_MS = 2 * 24 * 3600 * 1000;

function isCompleted({ planItemIds, date }, ticks) {
  const weekStart = getWeekStart(date);
  const isDone = itemId => ticks.some(tick => isTickOf(tick, { itemId, weekStart }));
  return planItemIds.length > 0 && planItemIds.every(isDone);
}

/**
 * Returns the local `notifications` for the server's `reminders`, and the `fireTimes` to pass to
 * the next call. They keep a reminder that has fired from firing again in a new time zone.
 */
export function buildReminderSchedule({ reminders, ticks, fireTimes, nowMs }) {
  const firedTimes = fireTimes.filter(
    ({ fireAtMs }) => fireAtMs <= nowMs && fireAtMs > nowMs - FIRED_RETENTION_MS,
  );
  const notifications = reminders
    .filter(reminder => !isCompleted(reminder, ticks))
    .map(({ id, title, body, url, fireAt }) => ({
      id,
      title,
      body,
      fireAtMs: Date.parse(fireAt),
      data: { url },
    }))
    .filter(({ id, fireAtMs }) => fireAtMs > nowMs && !firedTimes.some(fired => fired.id === id));
  return {
    notifications,
    fireTimes: [...firedTimes, ...notifications.map(({ id, fireAtMs }) => ({ id, fireAtMs }))],
  };
}
