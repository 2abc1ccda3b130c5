import { queryKeys } from '../queryKeys';
import { isTickOf } from './planCalendar';

/** What the server does to the ticks when it receives an outbox entry, by the entry's kind. */
const TICK_REDUCERS = {
  setPlanTick: (ticks, { itemId, weekStart, isDone }) =>
    isDone
      ? [...ticks, { itemId, weekStart, session: null }]
      : ticks.filter(tick => !isTickOf(tick, { itemId, weekStart })),

  createSession(ticks, { body: { id, durationS, distanceM, planItemId, planWeekStart } }) {
    const session = { id, durationS, distanceM };
    return planItemId
      ? [...ticks, { itemId: planItemId, weekStart: planWeekStart, session }]
      : ticks;
  },

  deleteSession: (ticks, { overview }) => ticks.filter(tick => tick.session?.id !== overview.id),
};

/** Returns `ticks` as they will be once the pending `outboxEntries` are sent. */
export function applyPendingTicks(ticks, outboxEntries) {
  return outboxEntries
    .filter(({ kind, status }) => status === 'pending' && kind in TICK_REDUCERS)
    .reduce((result, { kind, payload }) => TICK_REDUCERS[kind](result, payload), ticks);
}

/** Applies a confirmed outbox entry to the cached calendars. */
export async function cacheTicks(queryClient, kind, payload) {
  // A response that was requested before the write would undo the update when it arrives.
  await queryClient.cancelQueries({ queryKey: queryKeys.plans });
  queryClient.setQueriesData(
    { queryKey: queryKeys.plans },
    calendar => calendar && { ...calendar, ticks: TICK_REDUCERS[kind](calendar.ticks, payload) },
  );
}
