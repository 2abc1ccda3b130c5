import { addDays, dayjs, getWeekStart } from '../../i18n/dates';

const EMPTY_TOTALS = {
  sessionCount: 0,
  distanceM: 0,
  durationS: 0,
  classProgramCount: 0,
  sessionIds: [],
};

/** Moves the window of `weeks` so that it ends at `today`: a stored one can be weeks old. */
export function alignWeeks(weeks, today) {
  return weeks.map((_, index) => {
    const weekStart = addDays(getWeekStart(today), 7 * (index + 1 - weeks.length));
    const emptyWeek = { ...EMPTY_TOTALS, weekStart, isoWeek: dayjs(weekStart).isoWeek() };
    return weeks.find(week => week.weekStart === weekStart) ?? emptyWeek;
  });
}
