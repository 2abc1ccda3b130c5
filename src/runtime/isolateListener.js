/**
 * Returns `listener` with its exceptions logged instead of thrown. In a release build an uncaught
 * exception ends the process, and the recording with it.
 */
export function isolateListener(listener) {
  return (...values) => {
    try {
      listener(...values);
    } catch (error) {
      console.error('A listener threw', error);
    }
  };
}
