import notifee, {
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';

import { lightColors } from '../theme/colors';
import { createNotificationEvents } from './notificationEvents';

// iOS keeps at most 64 pending notifications.
const MAX_SCHEDULED_COUNT = 60;
// The library throws on a time that has passed when it validates the trigger.
const MIN_LEAD_TIME_MS = 1000;

// NotificationChannels.kt creates the channels.
const ALERTS_CHANNEL_ID = 'alerts';
const REMINDERS_CHANNEL_ID = 'reminders';
const ANDROID_APPEARANCE = { smallIcon: 'ic_notification', color: lightColors.accent };

export function createLocalNotifications(clock) {
  const { onAction, onPress, resetPress } = createNotificationEvents();
  const categoriesById = new Map();
  let scheduleQueue = Promise.resolve();

  async function scheduleNotification({ id, title, body, data, fireAtMs }) {
    resetPress(id);
    const android = { ...ANDROID_APPEARANCE, channelId: REMINDERS_CHANNEL_ID };
    await notifee.createTriggerNotification(
      { id, title, body, data, android, ios: { sound: 'default' } },
      { type: TriggerType.TIMESTAMP, timestamp: fireAtMs },
    );
  }

  async function replaceTriggers(notifications) {
    await notifee.cancelTriggerNotifications();
    const upcoming = notifications
      .filter(({ fireAtMs }) => fireAtMs >= clock.now() + MIN_LEAD_TIME_MS)
      .sort((first, second) => first.fireAtMs - second.fireAtMs);
    for (const notification of upcoming.slice(0, MAX_SCHEDULED_COUNT)) {
      await scheduleNotification(notification);
    }
  }

  return {
    onAction,
    onPress,

    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus === AuthorizationStatus.AUTHORIZED;
    },

    /** Queued, so that a sync in progress cannot add reminders after sign-out has cleared them. */
    replaceScheduled(notifications) {
      const runReplacement = () => replaceTriggers(notifications);
      scheduleQueue = scheduleQueue.then(runReplacement, runReplacement);
      return scheduleQueue;
    },

    async show({ id, title, body, data, actions = [] }) {
      resetPress(id);
      // iOS takes a notification's buttons from its category, and replaces all categories at once.
      categoriesById.set(id, { id, actions });
      await notifee.setNotificationCategories([...categoriesById.values()]);
      await notifee.displayNotification({
        id,
        title,
        body,
        data,
        android: {
          ...ANDROID_APPEARANCE,
          channelId: ALERTS_CHANNEL_ID,
          visibility: AndroidVisibility.PUBLIC,
          // Without launchActivity, a button works on the lock screen.
          actions: actions.map(action => ({ title: action.title, pressAction: { id: action.id } })),
        },
        ios: { categoryId: id, interruptionLevel: 'timeSensitive', sound: 'default' },
      });
    },

    dismiss: id => notifee.cancelDisplayedNotification(id),
  };
}
