import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { isolateListener } from '../runtime/isolateListener';
import { createFixListeners } from './fixListeners';
import { openJournal, readJournal } from './journal';
import { createLocationTracker } from './locationTracker';
import { buildRideState, IDLE_STATE } from './recorderState';
import { applyRideEvent, createRide, replayRideEvents } from './rideEvents';
import { MAX_DURATION_MS, MAX_START_AHEAD_MS } from './rideLimits';

// Checked once a second, so an app kill loses at most 5 s.
const FLUSH_INTERVAL_MS = 4000;
const PAUSE_TIMEOUT_MS = 2 * 3_600_000;

/**
 * The state machine of one user's ride, described in `docs/recording.md`. A command that does not
 * apply to the current status does nothing.
 */
export function createRecorder({ services, userId, i18n }) {
  const { clock, fileStorage, geolocation } = services;
  const store = createStore(() => IDLE_STATE);
  const fixListeners = createFixListeners();
  const tracker = createLocationTracker({
    services,
    i18n,
    onSamples: handleSamples,
    onTick: handleProgress,
    onPermissionLost: () => endRide('permissionLost'),
  });
  let ride = null;
  let journal = null;
  /** The monotonic time and the riding time of the latest Start, Pause or Resume. */
  let transition = null;
  let lastFlushMs = 0;
  let isDisposed = false;

  const getMonotonicMs = () => Math.round(clock.getMonotonicMs());
  const isActive = () => ride !== null && ride.status !== 'ended';

  function toRidingTimeMs(monotonicMs) {
    return ride?.status === 'recording' && transition
      ? Math.min(transition.timeMs + monotonicMs - transition.monotonicMs, MAX_DURATION_MS)
      : (ride?.timeMs ?? 0);
  }

  function getRidingTimeMs() {
    return toRidingTimeMs(getMonotonicMs());
  }

  function publishState() {
    store.setState(buildRideState({ ride, tracker, ridingTimeMs: getRidingTimeMs() }));
  }

  function recordEvent(fields) {
    const event = { timeMs: getRidingTimeMs(), ...fields };
    journal.append(event);
    applyRideEvent(ride, event);
  }

  /** Applies and publishes the event synchronously. The promise resolves after the write. */
  function commitEvent(fields) {
    recordEvent(fields);
    lastFlushMs = getMonotonicMs();
    const flushPromise = journal.flush();
    publishState();
    return flushPromise;
  }

  function openRide(createEvent, lastSeq) {
    const onWrite = isWritten => {
      if (ride?.id === createEvent.id && store.getState().hasStorageError === isWritten) {
        store.setState({ hasStorageError: !isWritten });
      }
    };
    ride = createRide(createEvent);
    journal = openJournal({ services, userId, rideId: ride.id, lastSeq, onWrite });
    transition = null;
  }

  /** GPS stays on during a pause, because iOS suspends a locked app that stops it. */
  function commitTransition(type) {
    const monotonicMs = getMonotonicMs();
    transition = { monotonicMs, timeMs: Math.max(toRidingTimeMs(monotonicMs), ride.timeMs) };
    tracker.trackFrom(monotonicMs);
    return commitEvent({ type, timeMs: transition.timeMs, epochMs: clock.now() });
  }

  async function endRide(reason) {
    tracker.stop();
    if (isActive()) {
      await commitEvent({ type: 'end', reason });
    }
  }

  /** Runs on fixes as well as on the timer, as either can stall on a locked phone. */
  function handleProgress() {
    const isPaused = ride.status === 'paused';
    const isFlushDue = getMonotonicMs() - lastFlushMs >= FLUSH_INTERVAL_MS;
    if (isPaused && getMonotonicMs() - transition.monotonicMs >= PAUSE_TIMEOUT_MS) {
      endRide('pauseTimeout');
    } else if (ride.measurement.isAtLimit(getRidingTimeMs())) {
      endRide('limit');
    } else if (!isPaused && isFlushDue) {
      commitEvent({ type: 'heartbeat' });
    } else {
      publishState();
    }
  }

  function handleSamples(samples) {
    const isPaused = ride.status === 'paused';
    const fixes = [];
    for (const { kind, timeMs: monotonicMs, isSpeedReported, ...point } of samples) {
      const timeMs = toRidingTimeMs(monotonicMs);
      const isStandingStill = kind === 'standing';
      if (!isPaused && timeMs < MAX_DURATION_MS) {
        recordEvent({ type: 'sample', kind, timeMs, ...(isStandingStill ? {} : point) });
      }
      const timestampMs = clock.now() - (getMonotonicMs() - monotonicMs);
      fixes.push({
        ...point,
        timestampMs,
        ridingTimeMs: timeMs,
        isPaused,
        isSpeedReported,
        isStandingStill,
      });
    }
    handleProgress();
    if (isActive()) {
      fixes.forEach(fixListeners.emit);
    }
  }

  return {
    store: { ...store, subscribe: listener => store.subscribe(isolateListener(listener)) },
    getRidingTimeMs,
    onFix: fixListeners.subscribe,
    end: () => endRide('rider'),

    /** Loads an unsaved ride, if there is one, with the status `ended`. */
    async restore() {
      const events = await readJournal({ fileStorage, userId }).catch(() => {
        store.setState({ hasStorageError: true });
      });
      if (events && !ride && !isDisposed) {
        openRide(events[0], events.at(-1).seq);
        replayRideEvents(ride, events.slice(1));
        // The class program that set an override did not survive the restart.
        recordEvent({ type: 'override', label: null });
        await commitEvent({ type: 'end', reason: ride.endReason ?? 'appKill' });
      }
    },

    /** Resolves to the permission (`granted` means started), or `busy` if a ride exists. */
    async start(setup, { isPaused = false } = {}) {
      const permission = await geolocation.requestPermission();
      if (ride || isDisposed) {
        return 'busy';
      }
      if (permission === 'granted') {
        const createEvent = { type: 'create', id: createUuid(), epochMs: clock.now(), setup };
        openRide(createEvent);
        journal.append(createEvent);
        await commitTransition(isPaused ? 'pause' : 'resume');
      }
      return permission;
    },

    /** Resolves to the permission (`granted` means recording), `limit`, or `idle` without a ride. */
    async resume() {
      const permission =
        ride?.status === 'ended' ? await geolocation.requestPermission() : 'granted';
      if (!ride) {
        return 'idle';
      }
      if (ride.measurement.isAtLimit(getRidingTimeMs())) {
        return 'limit';
      }
      if (permission === 'granted' && ride.status !== 'recording') {
        await commitTransition('resume');
      }
      return permission;
    },

    async pause() {
      if (ride?.status === 'recording') {
        await commitTransition('pause');
      }
    },

    /** Merges `patch`, which must be JSON, into `setup`. Clear a field with null. */
    async updateSetup(patch) {
      if (ride) {
        await commitEvent({ type: 'setup', patch });
      }
    },

    /** Makes `run` the last of `setup.programRuns`, at `index`, and journals only that run. */
    async setProgramRun(index, run) {
      if (ride) {
        await commitEvent({ type: 'programRun', index, run });
      }
    },

    /** Labels the riding from now on as `{gait, tempo}`, where tempo is optional. Null ends it. */
    async setGaitOverride(override) {
      if (ride) {
        const label = override && { gait: override.gait, tempo: override.tempo ?? null };
        await commitEvent({ type: 'override', label });
      }
    },

    /** Returns the measured fields of `POST /sessions`, or null without a ride. */
    getResult() {
      if (!ride) {
        return null;
      }
      const timeMs = getRidingTimeMs();
      const recordedStartMs = ride.measurement.getStartedAtMs() ?? ride.createdAtMs;
      const wasDateWrong = recordedStartMs - clock.now() > MAX_START_AHEAD_MS;
      const startedAtMs = wasDateWrong ? clock.now() - timeMs : recordedStartMs;
      return { id: ride.id, ...ride.measurement.getResult({ timeMs, startedAtMs }) };
    },

    /** Deletes the ride. Call it once the ride is in the outbox, or to discard it. */
    async clear() {
      tracker.stop();
      const removePromise = ride && journal.remove();
      ride = null;
      store.setState(IDLE_STATE);
      await removePromise;
    },

    /** Stops tracking and keeps the journal, so the ride is offered at the user's next sign-in. */
    async dispose() {
      const endPromise = endRide('appKill');
      isDisposed = true;
      ride = null;
      await endPromise;
    },
  };
}
