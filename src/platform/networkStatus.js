import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

export function createNetworkStatus(apiUrl) {
  NetInfo.configure({
    // The default probe goes to Google. Any response proves a connection, even an error status.
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async () => true,
    // Android would otherwise report its own probe and skip this one.
    useNativeReachability: false,
  });

  const onlineStore = createStore(() => true);
  // Both fields are null until they are known, and a request is worth trying then.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineStore.setState(isConnected !== false && isInternetReachable !== false),
  );
  // iOS reports no change that happened while the app was suspended.
  AppState.addEventListener('change', state => state === 'active' && NetInfo.refresh());

  return {
    isOnline: onlineStore.getState,
    subscribe: listener => onlineStore.subscribe(isOnline => listener(isOnline)),
  };
}
