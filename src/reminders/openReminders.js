import { focusManager, hashKey, QueryObserver } from '@tanstack/react-query';

import { startAccountFieldSync } from '../data/me/startAccountFieldSync';
import { applyPendingTicks } from '../data/plans/pendingTicks';
import { PLAN_CALENDAR_QUERY, REMINDERS_QUERY } from '../data/plans/queries';
import { queryKeys } from '../data/queryKeys';
import { openReminderState } from './openReminderState';
import { buildReminderSchedule } from './reminderSchedule';

/** The data from which the server derives reminders. */
const SOURCE_QUERY_KEYS = [queryKeys.planCalendar, queryKeys.ownHorses, queryKeys.me];

function subscribeToDataChange(queryClient, queryKey, listener) {
  const queryHash = hashKey(queryKey);
  let previousData = queryClient.getQueryData(queryKey);
  return queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.queryHash === queryHash && query.state.data !== previousData) {
      const isFirstResult = previousData === undefined;
      previousData = query.state.data;
      if (!isFirstResult) {
        listener();
      }
    }
  });
}

/** Keeps the plans and reminders fetched, and the reminders scheduled as local notifications. */
export async function openReminders({ outbox, ...core }) {
  const { api, queryClient, services } = core;
  const { clock, localNotifications } = services;
  const stateStore = await openReminderState(core);
  let scheduledJson = null;
  let isDisposed = false;

  function reportFailure(error) {
    scheduledJson = null;
    console.warn('Scheduling reminders failed', error);
  }

  /** The first reminder follows a new plan or shoeing date, so the question has a context. */
  function requestPermissionOnce() {
    if (!stateStore.getState().hasRequestedPermission && focusManager.isFocused()) {
      stateStore.setState({ hasRequestedPermission: true });
      localNotifications.requestPermission().then(() => {
        // iOS drops what was scheduled before the answer.
        scheduledJson = null;
        scheduleReminders();
      }, reportFailure);
    }
  }

  function scheduleReminders() {
    const reminders = queryClient.getQueryData(queryKeys.reminders);
    if (!reminders || isDisposed) {
      return;
    }
    const ticks = queryClient.getQueryData(queryKeys.planCalendar)?.ticks ?? [];
    const { notifications, fireTimes } = buildReminderSchedule({
      reminders,
      ticks: applyPendingTicks(ticks, outbox.store.getState()),
      fireTimes: stateStore.getState().fireTimes,
      nowMs: clock.now(),
    });
    const json = JSON.stringify(notifications);
    if (json !== scheduledJson) {
      scheduledJson = json;
      stateStore.setState({ fireTimes });
      localNotifications.replaceScheduled(notifications).catch(reportFailure);
    }
    if (notifications.length > 0) {
      requestPermissionOnce();
    }
  }

  function observeQuery({ request, ...options }) {
    const observer = new QueryObserver(queryClient, { ...options, queryFn: () => request(api) });
    return observer.subscribe(scheduleReminders);
  }

  const refetchReminders = () => queryClient.invalidateQueries({ queryKey: queryKeys.reminders });

  const subscriptions = [
    observeQuery(PLAN_CALENDAR_QUERY),
    observeQuery(REMINDERS_QUERY),
    outbox.store.subscribe(scheduleReminders),
    ...SOURCE_QUERY_KEYS.map(key => subscribeToDataChange(queryClient, key, refetchReminders)),
    startAccountFieldSync({
      ...core,
      field: 'timeZone',
      getValue: () => core.services.locale.getTimeZone(),
    }),
  ];
  scheduleReminders();

  return {
    /** Runs on sign-out, and cancels the scheduled reminders. */
    async dispose() {
      isDisposed = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      await localNotifications.replaceScheduled([]).catch(reportFailure);
    },
  };
}
