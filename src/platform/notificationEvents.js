import notifee, { EventType } from 'react-native-notify-kit';

// The press action of the notification itself, as opposed to one of its buttons.
const BODY_ACTION_ID = 'default';

/** Registers the handlers at once, since a press can arrive before the app has rendered. */
export function createNotificationEvents() {
  const pressListeners = new Set();
  const actionListeners = new Set();
  const pressedIds = new Set();
  let pendingPress = null;

  function handlePress({ id, data = {} }) {
    // A press that launches the app arrives both as an event and as the initial notification.
    if (pressedIds.has(id)) {
      return;
    }
    pressedIds.add(id);
    pendingPress = pressListeners.size === 0 ? { data } : null;
    pressListeners.forEach(listener => listener({ data }));
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    } else if (type === EventType.ACTION_PRESS) {
      actionListeners.forEach(listener => listener({ actionId: detail.pressAction.id }));
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  notifee.getInitialNotification().then(initial => {
    if (initial && (initial.pressAction?.id ?? BODY_ACTION_ID) === BODY_ACTION_ID) {
      handlePress(initial.notification);
    }
  });

  return {
    /** Call when `id` is posted again, so that its next press is delivered. */
    resetPress: id => pressedIds.delete(id),

    onPress(listener) {
      pressListeners.add(listener);
      const press = pendingPress;
      pendingPress = null;
      if (press) {
        listener(press);
      }
      return () => pressListeners.delete(listener);
    },

    onAction(listener) {
      actionListeners.add(listener);
      return () => actionListeners.delete(listener);
    },
  };
}
