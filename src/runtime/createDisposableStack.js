/** Collects objects that have a `dispose` method, which may be asynchronous. */
export function createDisposableStack() {
  const disposables = [];
  return {
    addDisposable(disposable) {
      disposables.unshift(disposable);
      return disposable;
    },

    /** Disposes in reverse order of creation, so nothing outlives what it depends on. */
    async dispose() {
      for (const disposable of disposables) {
        try {
          await disposable.dispose();
        } catch (error) {
          // The remaining ones include the recorder, which must stop GPS.
          console.error('dispose() failed', error);
        }
      }
    },
  };
}
