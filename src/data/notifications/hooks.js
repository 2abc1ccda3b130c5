import { useQueryClient } from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { useApiMutation, useApiQuery, usePagedQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import {
  countUnreadNotifications,
  getNotificationSettings,
  listNotifications,
  markNotificationsRead,
  updateNotificationSetting,
} from './endpoints';

export function useNotifications() {
  return usePagedQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.notificationList,
    request: listNotifications,
  });
}

export function useUnreadNotificationCount() {
  const query = useApiQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.unreadNotificationCount,
    request: countUnreadNotifications,
  });
  return query.data?.unreadCount ?? 0;
}

/** Takes the `createdAt` of the newest notification to mark. */
export function useMarkNotificationsRead() {
  return useApiMutation({
    request: markNotificationsRead,
    invalidatedKeys: [queryKeys.notifications],
  });
}

export function useNotificationSettings() {
  return useApiQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.notificationSettings,
    request: getNotificationSettings,
  });
}

/** Takes whether `category` is enabled. Quick toggles are sent in order. */
export function useUpdateNotificationSetting(category) {
  const queryClient = useQueryClient();
  return useApiMutation({
    scope: { id: `notificationSetting:${category}` },
    request: (api, isEnabled) => updateNotificationSetting(api, { category, isEnabled }),
    onSuccess: settings => queryClient.setQueryData(queryKeys.notificationSettings, settings),
    invalidatedKeys: [queryKeys.notificationSettings, queryKeys.reminders],
  });
}
