import { createEmitter } from './createEmitter';

export function createFakeWatchConnectivity() {
  const commands = createEmitter();
  const states = createEmitter();
  let lastState = null;
  return {
    isPaired: async () => true,
    sendState(state) {
      lastState = state;
      states.emit(state);
    },
    onCommand: commands.subscribe,

    emitCommand: commands.emit,
    getLastState: () => lastState,
    onState: states.subscribe,
  };
}
