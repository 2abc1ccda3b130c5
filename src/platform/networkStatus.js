import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

export function createNetworkStatus(apiUrl) {
  NetInfo.configure({
    // The default probe goes to Google. Any response proves a connection, even an error status.
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async () => true,
  });

  const onlineStore = createStore(() => true);
  // Both fields are null until they are known, and a request is worth trying then.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineStore.setState(isConnected !== false && isInternetReachable !== false),
  );

  return {
    isOnline: onlineStore.getState,
    subscribe: listener => onlineStore.subscribe(isOnline => listener(isOnline)),
  };
}
