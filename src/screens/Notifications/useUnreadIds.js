import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useMarkNotificationsRead } from '../../data/notifications/hooks';
import { useIsOnline } from '../../hooks/useIsOnline';

const isAppFocused = () => focusManager.isFocused();

/**
 * Marks `notifications` read while the rider can see them. Returns the ids that have been unread
 * during this visit, so that their marks last until the screen closes.
 */
export function useUnreadIds(notifications = []) {
  const [unreadIds, setUnreadIds] = useState([]);
  const { mutate: markRead } = useMarkNotificationsRead();
  const isScreenFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, isAppFocused);
  const isOnline = useIsOnline();
  const unreadNotifications = notifications.filter(({ isRead }) => !isRead);
  const newestCreatedAt = unreadNotifications[0]?.createdAt;
  const canMarkRead = isScreenFocused && isInForeground && isOnline;

  useEffect(() => {
    if (newestCreatedAt && canMarkRead) {
      markRead(newestCreatedAt);
    }
  }, [canMarkRead, markRead, newestCreatedAt]);

  const newIds = unreadNotifications.map(({ id }) => id).filter(id => !unreadIds.includes(id));
  if (newIds.length > 0) {
    setUnreadIds([...unreadIds, ...newIds]);
  }
  return unreadIds;
}
