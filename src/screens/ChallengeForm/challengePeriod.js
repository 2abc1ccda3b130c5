import { addDays, countDaysBetween } from '../../i18n/dates';

const MAX_DAY_COUNT = 366;

/** Returns the name of the period's error, or null. An ended challenge may keep `savedEndDate`. */
export function findPeriodError({ startDate, endDate }, { today, savedEndDate }) {
  if (endDate < startDate) {
    return 'endBeforeStart';
  }
  if (endDate < today && endDate !== savedEndDate) {
    return 'pastEnd';
  }
  return countDaysBetween(startDate, endDate) >= MAX_DAY_COUNT ? 'tooLong' : null;
}

/** A start after the end moves the end along, so that the period keeps its length. */
export function moveStartDate(period, startDate) {
  const dayCount = countDaysBetween(period.startDate, period.endDate);
  const endDate = startDate > period.endDate ? addDays(startDate, dayCount) : period.endDate;
  return { startDate, endDate };
}
