/** The recorder's fix subscribers. One that throws stops neither the ride nor the others. */
export function createFixListeners() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    emit(fix) {
      for (const listener of [...listeners]) {
        try {
          listener(fix);
        } catch (error) {
          console.error('An onFix listener threw', error);
        }
      }
    },
  };
}
