import 'dayjs/locale/en-gb';
import 'dayjs/locale/sv';

import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

dayjs.extend(isoWeek);

export { dayjs };

/** Returns the calendar date on the phone as `YYYY-MM-DD`, the API's date format. */
export function toLocalDate(time) {
  return dayjs(time).format('YYYY-MM-DD');
}

/** Returns the Monday of the week as `YYYY-MM-DD`. */
export function getWeekStart(time) {
  return toLocalDate(dayjs(time).startOf('isoWeek'));
}

export function addDays(date, dayCount) {
  return toLocalDate(dayjs(date).add(dayCount, 'day'));
}

/** Returns the number of calendar days, negative when `end` is before `start`. */
export function countDaysBetween(start, end) {
  return dayjs(end).startOf('day').diff(dayjs(start).startOf('day'), 'day');
}
