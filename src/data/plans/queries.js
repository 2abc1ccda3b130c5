import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { queryKeys } from '../queryKeys';
import { getPlanCalendar, listReminders } from './endpoints';

export const PLAN_CALENDAR_QUERY = {
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: queryKeys.planCalendar,
  request: getPlanCalendar,
};

export const REMINDERS_QUERY = {
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: queryKeys.reminders,
  request: listReminders,
};
