import { createEmitter } from './createEmitter';

export function createFakeGeolocation() {
  const fixes = createEmitter();
  const errors = createEmitter();
  let permission = 'granted';
  return {
    requestPermission: async () => permission,
    watchPosition({ onFix, onError }) {
      const subscriptions = [fixes.subscribe(onFix), errors.subscribe(onError)];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },

    setPermission(nextPermission) {
      permission = nextPermission;
    },
    emitFix: fixes.emit,
    emitError: errors.emit,
    isWatching: () => fixes.getListenerCount() > 0,
  };
}

export function createFakeBackgroundTask() {
  let isRunning = false;
  return {
    async start() {
      isRunning = true;
    },
    async stop() {
      isRunning = false;
    },

    isRunning: () => isRunning,
  };
}
