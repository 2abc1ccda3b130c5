import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { isolateListener } from '../runtime/isolateListener';
import { openConnection } from './openConnection';

const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** The jitter spreads out the phones that one server restart disconnected. */
function calculateReconnectDelayMs(failureCount) {
  const limitMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return Math.round(limitMs * (0.5 + Math.random() / 2));
}

/**
 * Keeps the signed-in user connected to /live. `store.status` is `connecting` during the first
 * attempt, and then `connected` or `disconnected`.
 */
export function createRealtimeClient({ services, tokenSource, appState = AppState }) {
  const { clock, networkStatus } = services;
  const store = createStore(() => ({ status: 'connecting' }));
  const subscriptions = new Set();
  let connection = null;
  let failureCount = 0;
  let reconnectTimer;

  function connect() {
    clock.clearTimeout(reconnectTimer);
    connection = openConnection({
      services,
      tokenSource,
      onAuthenticated: handleAuthenticated,
      onMessage: dispatchMessage,
      onLost: scheduleReconnect,
    });
  }

  function handleAuthenticated() {
    failureCount = 0;
    store.setState({ status: 'connected' });
  }

  function dispatchMessage(message) {
    [...subscriptions]
      .filter(({ type }) => type === message.type)
      .forEach(({ listener }) => listener(message));
  }

  // This also retries while the phone reports no network, because that report can be wrong.
  function scheduleReconnect() {
    connection = null;
    reconnectTimer = clock.setTimeout(connect, calculateReconnectDelayMs(failureCount));
    failureCount += 1;
    store.setState({ status: 'disconnected' });
  }

  function checkConnection() {
    if (connection) {
      connection.sendPing();
    } else {
      failureCount = 0;
      connect();
    }
  }

  const unsubscribeFromNetwork = networkStatus.subscribe(isOnline => {
    if (isOnline || connection) {
      checkConnection();
    }
  });
  const appStateSubscription = appState.addEventListener('change', state => {
    if (state === 'active') {
      checkConnection();
    }
  });
  connect();

  return {
    store,

    /** Returns false, and drops `message`, unless connected. True is no proof of delivery. */
    send(message) {
      const isConnected = store.getState().status === 'connected';
      if (isConnected) {
        connection.send(message);
      }
      return isConnected;
    },

    /** Calls `listener` with each server message of `type`. Returns a function that unsubscribes. */
    subscribe(type, listener) {
      const subscription = { type, listener: isolateListener(listener) };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },

    /** The server replays nothing, so `listener` refetches what it may have missed. */
    onConnect: listener =>
      store.subscribe(({ status }, previousState) => {
        if (status === 'connected' && previousState.status !== 'connected') {
          listener();
        }
      }),

    dispose() {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      clock.clearTimeout(reconnectTimer);
      connection?.close();
      store.setState({ status: 'disconnected' });
    },
  };
}
