import { isolateListener } from '../runtime/isolateListener';

/** The recorder's fix subscribers. One that throws stops neither the ride nor the others. */
export function createFixListeners() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      const isolatedListener = isolateListener(listener);
      listeners.add(isolatedListener);
      return () => {
        listeners.delete(isolatedListener);
      };
    },

    emit: fix => [...listeners].forEach(listener => listener(fix)),
  };
}
