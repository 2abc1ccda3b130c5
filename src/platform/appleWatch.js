import {
  getIsPaired,
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

/** The library's exports are undefined on Android. */
export function createAppleWatchConnectivity() {
  let lastState = null;

  function resendState() {
    if (lastState) {
      updateApplicationContext(lastState);
    }
  }

  return {
    isPaired: async () => (await getIsPaired()) && getIsWatchAppInstalled(),

    sendState(state) {
      lastState = state;
      updateApplicationContext(state);
    },

    onCommand(listener) {
      const subscriptions = [
        // First, because the library flushes its queued events when any listener is added.
        watchEvents.on('message', command => listener(command)),
        // A state sent before the session was active, or the watch app installed, is dropped.
        watchEvents.on('reachability', resendState),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
