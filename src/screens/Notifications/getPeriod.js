import { countDaysBetween } from '../../i18n/dates';

/** Returns the heading that a notification is listed under, by calendar days on the phone. */
export function getPeriod(createdAt, today) {
  const ageDays = countDaysBetween(createdAt, today);
  if (ageDays <= 0) {
    return 'today';
  }
  if (ageDays === 1) {
    return 'yesterday';
  }
  return 'earlier';
}
