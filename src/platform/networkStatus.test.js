import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

function setUpNetworkStatus() {
  const networkStatus = createNetworkStatus('https://api.example');
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  return { networkStatus, emitState };
}

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline %s', (state, expectedIsOnline) => {
  const { networkStatus, emitState } = setUpNetworkStatus();

  emitState(state);

  expect(networkStatus.isOnline()).toBe(expectedIsOnline);
});

test('notifies a listener only of changes', () => {
  const { networkStatus, emitState } = setUpNetworkStatus();
  const listener = jest.fn();
  networkStatus.subscribe(listener);

  [true, false, false, true].forEach(isConnected => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('probes the API instead of using native reachability', () => {
  setUpNetworkStatus();

  expect(NetInfo.configure.mock.lastCall).toMatchObject([
    { reachabilityUrl: 'https://api.example/health', useNativeReachability: false },
  ]);
});

test('reads the network state again in the foreground', () => {
  setUpNetworkStatus();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
