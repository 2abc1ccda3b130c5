import { createEmitter } from './createEmitter';

export function createFakeNetworkStatus(isInitiallyOnline = true) {
  const changes = createEmitter();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,

    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      changes.emit(isOnline);
    },
  };
}

export function createFakeDeepLinks(initialUrl = null) {
  const urls = createEmitter();
  const openedUrls = [];
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: urls.subscribe,
    async openUrl(url) {
      openedUrls.push(url);
    },
    async openSystemSettings() {
      openedUrls.push('app-settings:');
    },

    emitUrl: urls.emit,
    openedUrls,
  };
}
