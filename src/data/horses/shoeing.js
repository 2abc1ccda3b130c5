import { countDaysBetween } from '../../i18n/dates';

export const DEFAULT_SHOEING_INTERVAL_DAYS = 49;
// About the notice that a farrier needs.
const DUE_SOON_DAY_COUNT = 7;

/** Returns `state` (`upcoming`, `due` or `overdue`) and the days to or past the due date, or null. */
export function getShoeingStatus({ shoeingDueDate }, today) {
  if (!shoeingDueDate) {
    return null;
  }
  const remainingDayCount = countDaysBetween(today, shoeingDueDate);
  if (remainingDayCount < 0) {
    return { state: 'overdue', dayCount: -remainingDayCount };
  }
  return {
    state: remainingDayCount <= DUE_SOON_DAY_COUNT ? 'due' : 'upcoming',
    dayCount: remainingDayCount,
  };
}
