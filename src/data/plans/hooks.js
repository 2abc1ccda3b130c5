import { useMemo } from 'react';

import { useUserRuntime } from '../../runtime/contexts';
import { useApiMutation, useApiQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { useOutboxEntries } from '../sync/hooks';
import { getPlanCalendar, setWeekPlan } from './endpoints';
import { applyPendingTicks } from './pendingTicks';
import { selectPlanWeek } from './planCalendar';
import { PLAN_CALENDAR_QUERY } from './queries';

/** One week of a horse, with unsent ticks and sessions. Only old weeks need a connection. */
export function usePlanWeek({ horseId, weekStart }) {
  const outboxEntries = useOutboxEntries();
  const calendarQuery = useApiQuery(PLAN_CALENDAR_QUERY);
  const isBeforeCalendar = weekStart < calendarQuery.data?.firstWeekStart;
  const pastWeekQuery = useApiQuery({
    queryKey: queryKeys.pastPlanWeek(weekStart),
    request: api => getPlanCalendar(api, weekStart),
    enabled: isBeforeCalendar,
  });
  const query = isBeforeCalendar ? pastWeekQuery : calendarQuery;
  const calendar = query.data;

  const week = useMemo(
    () =>
      calendar &&
      selectPlanWeek(
        { ...calendar, ticks: applyPendingTicks(calendar.ticks, outboxEntries) },
        { horseId, weekStart },
      ),
    [calendar, horseId, outboxEntries, weekStart],
  );
  return { ...query, data: week };
}

/** The item that route params or a ride name, or undefined if the horse's week has none such. */
export function usePlanItem({ horseId, planItemId, planWeekStart }) {
  const week = usePlanWeek({ horseId, weekStart: planWeekStart }).data;
  return week?.items.find(item => item.id === planItemId);
}

function buildItemUpdate({ id, day, title, type, durationMin, assigneeId }) {
  return { id, day, title, type, durationMin, assigneeId };
}

/** Replaces the items of `week`, from that week on, with those of `{items, template?}`. */
export function useSetWeekPlan(week, { onError } = {}) {
  const { queryClient } = useUserRuntime();
  return useApiMutation({
    request: (api, { items, template = week.template }) =>
      setWeekPlan(api, week, {
        baseRevision: week.revision,
        template,
        items: items.map(buildItemUpdate),
      }),
    async onSuccess(calendar) {
      await queryClient.cancelQueries({ queryKey: queryKeys.planCalendar });
      queryClient.setQueryData(queryKeys.planCalendar, calendar);
    },
    onError(error) {
      onError?.(error);
      // The next attempt then builds on the other member's change.
      if (error.code === 'plan_changed') {
        queryClient.invalidateQueries({ queryKey: queryKeys.plans });
      }
    },
  });
}

/** Returns `setItemDone(item, isDone)`, which resolves once the change is in the outbox. */
export function useSetItemDone() {
  const { outbox } = useUserRuntime().sync;
  return ({ id, weekStart, date, title }, isDone) =>
    outbox.enqueue({
      kind: 'setPlanTick',
      // An item repeats, and a rejected entry blocks the later entries of its record.
      recordId: `${id}/${weekStart}`,
      payload: { itemId: id, weekStart, date, title, isDone },
    });
}

/** The oldest outbox entry of a tick or untick that the server has refused, or undefined. */
export function useRejectedTick() {
  return useOutboxEntries().find(
    ({ kind, status }) => kind === 'setPlanTick' && status === 'rejected',
  );
}
