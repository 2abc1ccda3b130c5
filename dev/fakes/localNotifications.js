import { createEmitter } from './createEmitter';

export function createFakeLocalNotifications() {
  const presses = createEmitter();
  const actions = createEmitter();
  const shownById = new Map();
  let scheduled = [];
  let isPermitted = true;
  return {
    requestPermission: async () => isPermitted,
    async replaceScheduled(notifications) {
      scheduled = notifications;
    },
    async show(notification) {
      shownById.set(notification.id, notification);
    },
    async dismiss(id) {
      shownById.delete(id);
    },
    onPress: presses.subscribe,
    onAction: actions.subscribe,

    setPermitted(isNowPermitted) {
      isPermitted = isNowPermitted;
    },
    getScheduled: () => scheduled,
    getShown: () => [...shownById.values()],
    emitPress: presses.emit,
    emitAction: actions.emit,
  };
}
