import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/**
 * Returns `selectValue(state)` of a zustand `store`, which must be a stable value. Changes cause
 * no render while the app is in the background, where it spends most of a ride.
 */
export function useForegroundStore(store, selectValue) {
  const subscribe = useCallback(
    listener => {
      function notifyInForeground() {
        if (AppState.currentState !== 'background') {
          listener();
        }
      }
      const unsubscribe = store.subscribe(notifyInForeground);
      const subscription = AppState.addEventListener('change', listener);
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
