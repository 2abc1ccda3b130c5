import { addDays } from '../../i18n/dates';

/** @typedef {import('../schema').PlanCalendar} PlanCalendar */

export const isTickOf = (tick, { itemId, weekStart }) =>
  tick.itemId === itemId && tick.weekStart === weekStart;

/**
 * Returns one week of a horse: its latest plan that starts no later, with that week's ticks.
 * @param {PlanCalendar} calendar
 */
export function selectPlanWeek(calendar, { horseId, weekStart }) {
  const weekPlans = calendar.weekPlans.filter(plan => plan.horseId === horseId);
  const weekPlan = weekPlans.filter(plan => plan.weekStart <= weekStart).at(-1);

  function addStatus(item) {
    const ticks = calendar.ticks.filter(tick => isTickOf(tick, { itemId: item.id, weekStart }));
    return {
      ...item,
      horseId,
      weekStart,
      date: addDays(weekStart, item.day),
      isDone: ticks.length > 0,
      session: ticks.find(tick => tick.session)?.session ?? null,
    };
  }

  return {
    horseId,
    weekStart,
    revision: weekPlan?.revision ?? null,
    template: weekPlan?.template ?? null,
    nextPlanStart: weekPlans.find(plan => plan.weekStart > weekStart)?.weekStart ?? null,
    items: weekPlan?.items.map(addStatus) ?? [],
  };
}
