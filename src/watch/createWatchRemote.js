import { getRideStage } from '../recording/recorderState';
import { createCommandFilter } from './commandFilter';
import { buildWatchState, hasUrgentChange, UNAVAILABLE_STATE } from './watchState';

const REFRESH_INTERVAL_MS = 5000;

/**
 * The phone's side of the protocol in docs/watch.md. `appState` is React Native's `AppState`.
 * It needs no timer, because the recorder's store changes every second of a ride.
 */
export function createWatchRemote({
  services,
  i18n,
  queryClient,
  appState,
  recorder,
  rideDraft,
  programRunner,
}) {
  const { clock, watchConnectivity } = services;
  const acceptCommand = createCommandFilter(clock);
  let lastSent = null;
  let isPermissionRefused = false;

  // While-using permission cannot start GPS from the background.
  const canStart = () =>
    appState.currentState === 'active' && !isPermissionRefused && rideDraft.hasHorse();
  const getRideStatus = () => recorder.store.getState().status;

  function buildState() {
    return buildWatchState({
      ride: recorder.store.getState(),
      program: programRunner.store.getState(),
      canStart: getRideStatus() === 'idle' && canStart(),
      t: i18n.t,
    });
  }

  function sendState(state) {
    lastSent = { state, monotonicMs: clock.getMonotonicMs() };
    try {
      watchConnectivity.sendState({ ...state, sentAtMs: clock.now() });
    } catch (error) {
      // This runs inside the recorder's store update, which a transport error must not abort.
      console.warn('watchConnectivity.sendState failed', error);
    }
  }

  function sendStateIfDue() {
    const state = buildState();
    const isRefreshDue =
      state.status === 'recording' &&
      clock.getMonotonicMs() - lastSent.monotonicMs >= REFRESH_INTERVAL_MS;
    if (isRefreshDue || hasUrgentChange(lastSent.state, state)) {
      sendState(state);
    }
  }

  /** The rider may have granted the permission in the system's settings, or by starting a ride. */
  function handleAppOrRideChange() {
    isPermissionRefused = false;
    sendStateIfDue();
  }

  const commandHandlers = {
    async start() {
      if (getRideStatus() === 'idle' && canStart()) {
        await rideDraft.startRide();
        isPermissionRefused = getRideStatus() === 'idle';
      }
    },
    pause: () => recorder.pause(),
    // The recorder would also resume an ended ride, which needs the app in the foreground.
    resume: () => getRideStatus() === 'paused' && recorder.resume(),
    end: () =>
      getRideStage(recorder.store.getState()) === 'waiting' ? recorder.clear() : recorder.end(),
    startProgram: () => programRunner.startProgram(),
    continueProgram: () => programRunner.continueProgram(),
  };

  async function handleCommand(command) {
    if (acceptCommand(command)) {
      const sentBeforeCommand = lastSent;
      await commandHandlers[command.type]();
      // A command without effect means that the watch shows an outdated state.
      if (lastSent === sentBeforeCommand) {
        sendState(buildState());
      }
    }
  }

  sendState(buildState());
  const appStateSubscription = appState.addEventListener('change', handleAppOrRideChange);
  const subscriptions = [
    () => appStateSubscription.remove(),
    recorder.store.subscribe(handleAppOrRideChange),
    programRunner.store.subscribe(sendStateIfDue),
    // The first horse makes a start possible.
    queryClient.getQueryCache().subscribe(sendStateIfDue),
    watchConnectivity.onCommand(handleCommand),
  ];

  return {
    dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      sendState(UNAVAILABLE_STATE);
    },
  };
}
