import { dayjs } from '../../i18n/dates';

/** Says which weeks a change to `week` applies to. */
export function formatPlanScope(t, { weekStart, nextPlanStart }) {
  const weekNumber = dayjs(weekStart).isoWeek();
  return nextPlanStart
    ? t('plan.appliesBetween', { weekNumber, nextWeekNumber: dayjs(nextPlanStart).isoWeek() })
    : t('plan.appliesFrom', { weekNumber });
}
