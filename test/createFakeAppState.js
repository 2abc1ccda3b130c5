import { createEmitter } from '../dev/fakes/createEmitter';

/** React Native's `AppState`, moved between foreground and background with `setState`. */
export function createFakeAppState() {
  const changes = createEmitter();
  const appState = {
    currentState: 'active',
    addEventListener: (_type, listener) => ({ remove: changes.subscribe(listener) }),
    setState(state) {
      appState.currentState = state;
      changes.emit(state);
    },
  };
  return appState;
}
