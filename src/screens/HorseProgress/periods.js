import { addDays, countDaysBetween, dayjs, toLocalDate } from '../../i18n/dates';

/** Returns the `{unit, firstDate, lastDate}` of the day, week, month or year that holds `date`. */
export function getPeriod(unit, date) {
  const boundaryUnit = unit === 'week' ? 'isoWeek' : unit;
  return {
    unit,
    firstDate: toLocalDate(dayjs(date).startOf(boundaryUnit)),
    lastDate: toLocalDate(dayjs(date).endOf(boundaryUnit)),
  };
}

export const containsDate = ({ firstDate, lastDate }, date) =>
  firstDate <= date && date <= lastDate;

export function listDates({ firstDate, lastDate }) {
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

/** Splits `period` into periods of `unit`. The first and the last are clipped to it. */
export function splitPeriod(period, unit) {
  const parts = [];
  let { firstDate } = period;
  while (firstDate <= period.lastDate) {
    const unitEndDate = getPeriod(unit, firstDate).lastDate;
    const lastDate = unitEndDate < period.lastDate ? unitEndDate : period.lastDate;
    parts.push({ unit, firstDate, lastDate });
    firstDate = addDays(lastDate, 1);
  }
  return parts;
}

/** Lays the dates of `period` out in rows from Monday to Sunday, with null outside it. */
export function listCalendarRows(period) {
  return splitPeriod(period, 'week').map(({ firstDate }) =>
    listDates(getPeriod('week', firstDate)).map(date => (containsDate(period, date) ? date : null)),
  );
}
