import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { queryKeys } from '../queryKeys';
import { markNotificationRead } from './endpoints';

/** The data that has changed when a notification of each category arrives. */
const AFFECTED_QUERY_KEYS = {
  horses: [queryKeys.horses, queryKeys.plans, queryKeys.reminders, queryKeys.sessions],
  followers: [queryKeys.users],
  engagement: [queryKeys.feed, queryKeys.pendingTags],
  events: [queryKeys.events],
  liveRides: [queryKeys.liveShares],
  treatCaches: [queryKeys.treatCaches],
};

// The phone has scheduled these itself, so presenting the server's copy would alert twice.
const LOCALLY_SCHEDULED_CATEGORIES = ['plan', 'shoeing'];

/** A live ride alert can mean that a rider needs help, so it must not pass unseen. */
export const isUrgent = category => category === 'liveRides';

const reportFailure = error => console.warn('Local notification call failed', error);

/**
 * Presents the notifications that arrive over /live: as `store.bannerNotification` while the app
 * is in the foreground, and as a local notification otherwise.
 */
export function createNotificationReceiver({
  services: { localNotifications },
  api,
  queryClient,
  realtime,
  appState = AppState,
}) {
  const store = createStore(() => ({ bannerNotification: null }));
  const shownKeys = new Set();

  const invalidateQueries = queryKey => queryClient.invalidateQueries({ queryKey });
  const refetchNotifications = () => invalidateQueries(queryKeys.notifications);
  const dismissBanner = () => store.setState({ bannerNotification: null });

  function dismissLocalNotification(key) {
    shownKeys.delete(key);
    localNotifications.dismiss(key).catch(reportFailure);
  }

  /** If the request fails, the notification stays unread until the list is opened. */
  function markRead(notificationId) {
    markNotificationRead(api, notificationId).then(refetchNotifications, () => {});
  }

  function presentNotification(notification) {
    const { bannerNotification } = store.getState();
    if (appState.currentState === 'background') {
      const { id, key, title, body, url } = notification;
      shownKeys.add(key);
      const data = { url, notificationId: id };
      localNotifications.show({ id: key, title, body, data }).catch(reportFailure);
    } else if (isUrgent(notification.category) || !isUrgent(bannerNotification?.category)) {
      store.setState({ bannerNotification: notification });
    }
  }

  function handleNotification(notification) {
    refetchNotifications();
    AFFECTED_QUERY_KEYS[notification.category]?.forEach(invalidateQueries);
    if (!LOCALLY_SCHEDULED_CATEGORIES.includes(notification.category)) {
      presentNotification(notification);
    }
  }

  function handleWithdrawal({ key }) {
    refetchNotifications();
    dismissLocalNotification(key);
    if (store.getState().bannerNotification?.key === key) {
      dismissBanner();
    }
  }

  const unsubscribers = [
    realtime.subscribe('notification', handleNotification),
    realtime.subscribe('notificationWithdrawn', handleWithdrawal),
    realtime.onConnect(refetchNotifications),
    localNotifications.onPress(({ data }) => data?.notificationId && markRead(data.notificationId)),
  ];

  function dispose() {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    shownKeys.forEach(dismissLocalNotification);
  }

  return { store, dismissBanner, markRead, dispose };
}
