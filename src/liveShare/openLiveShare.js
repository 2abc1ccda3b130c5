import { createStore } from 'zustand/vanilla';

import { getRideStage } from '../recording/recorderState';
import { openShareStorage } from './openShareStorage';
import { createStandstillTimer } from './standstillTimer';
import { startPublisher } from './startPublisher';

const isRiding = recorderState => ['recording', 'paused'].includes(getRideStage(recorderState));

/** Shares the recorder's ride with the chosen contacts, as `docs/live-share.md` describes. */
export async function openLiveShare({ services, userId, api, recorder, realtime, outbox }) {
  const { clock } = services;
  const storage = await openShareStorage({ services, userId, outbox });
  const store = createStore(() => ({
    ...storage.restoredState,
    // A choice made before a restart must not share a later ride unnoticed.
    isEnabled: storage.restoredState.isEnabled && recorder.store.getState().status !== 'idle',
    status: 'off',
    viewerIds: null,
    watcherIds: [],
  }));
  let publisher = null;
  let lastFix = null;
  let measureStandstill = createStandstillTimer();

  /** Following the clock keeps revisions rising even if the stored one is lost. */
  function advanceRevision() {
    const revision = Math.max(store.getState().revision + 1, Math.round(clock.now()));
    store.setState({ revision });
    return revision;
  }

  /** An app kill or a timeout is no End: the rider may need help, so the last position stays. */
  function getEndReason() {
    const { sessionId, isEnabled } = store.getState();
    const { rideId, endReason } = recorder.store.getState();
    if (rideId !== sessionId || endReason === 'rider') {
      return 'rideEnded';
    }
    return isEnabled ? null : 'stopped';
  }

  function endShare(reason) {
    const { sessionId } = store.getState();
    storage.enqueueEnd({ sessionId, revision: advanceRevision(), reason });
    store.setState({ sessionId: null });
    storage.writeState(store.getState());
  }

  function startPublishing() {
    const sessionId = recorder.store.getState().rideId;
    const viewerIds = store.getState().contacts.map(({ id }) => id);
    const share = { sessionId, revision: advanceRevision(), viewerIds };
    store.setState({ sessionId });
    storage.writeState(store.getState());
    publisher = startPublisher({
      clock,
      api,
      realtime,
      recorder,
      share,
      getLastFix: () => lastFix,
      onChange: store.setState,
    });
  }

  function stopPublishing() {
    publisher?.stop();
    publisher = null;
  }

  function reconcileShare() {
    const endReason = store.getState().sessionId && getEndReason();
    if (endReason) {
      endShare(endReason);
    }
    if (!store.getState().isEnabled || !isRiding(recorder.store.getState())) {
      stopPublishing();
      store.setState({ status: getInactiveStatus(), viewerIds: null, watcherIds: [] });
    } else if (publisher) {
      publisher.update();
    } else {
      startPublishing();
    }
  }

  function getInactiveStatus() {
    const { sessionId, isEnabled } = store.getState();
    if (sessionId) {
      return 'interrupted';
    }
    return isEnabled ? 'ready' : 'off';
  }

  function applyChoices(choices) {
    stopPublishing();
    store.setState(choices);
    reconcileShare();
    storage.writeState(store.getState());
  }

  function handleRecorderChange(state, previousState) {
    if (!isRiding(state)) {
      lastFix = null;
      measureStandstill = createStandstillTimer();
    }
    if (state.status === 'idle' && previousState.status === 'ended') {
      applyChoices({ isEnabled: false });
    } else {
      reconcileShare();
    }
  }

  function handleFix(fix) {
    const timedFix = { ...fix, timeMs: clock.getMonotonicMs() };
    lastFix = { ...timedFix, standstillS: measureStandstill(timedFix) };
    publisher?.update();
  }

  const subscriptions = [recorder.store.subscribe(handleRecorderChange), recorder.onFix(handleFix)];
  applyChoices({});

  return {
    store,

    /** Applies to the current ride, or to the next one if there is none. */
    setEnabled: isEnabled =>
      applyChoices({ isEnabled: isEnabled && store.getState().contacts.length > 0 }),

    /** Takes user summaries. Removing the last one stops the sharing. */
    setContacts: contacts =>
      applyChoices({
        contacts: contacts.map(({ id, displayName }) => ({ id, displayName })),
        isEnabled: store.getState().isEnabled && contacts.length > 0,
      }),

    async dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      stopPublishing();
      await storage.waitForWrites();
    },
  };
}
