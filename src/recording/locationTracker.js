import { createFixFilter } from './fixFilter';
import { createFixTimeConverter } from './fixTime';
import { MAX_SPEED_AGE_MS } from './measurement';

const TICK_INTERVAL_MS = 1000;
const SIGNAL_TIMEOUT_MS = 30_000;
const MAX_GOOD_ACCURACY_M = 12;

/**
 * Owns what runs only during a ride: the GPS subscription, the background task and a 1 s timer.
 * `onSamples` gets the fix filter's output, timed on the monotonic clock.
 */
export function createLocationTracker({ services, i18n, onSamples, onTick, onPermissionLost }) {
  const { backgroundTask, clock, geolocation } = services;
  let subscription = null;
  let filterFix = null;
  let lastSample = null;
  let hasBackgroundError = false;
  let backgroundQueue = Promise.resolve();

  /** Queued, so that a stop cannot overtake a slow start and leave the task running. */
  function enqueueBackgroundCall(call) {
    backgroundQueue = backgroundQueue.then(call).catch(() => {
      hasBackgroundError = true;
    });
  }

  function handleFix(fix) {
    // A fix that was already queued can arrive after the subscription has ended.
    if (!subscription) {
      return;
    }
    const samples = filterFix({ ...fix, timeMs: subscription.convertFixTime(fix.timestampMs) });
    if (samples.length > 0) {
      lastSample = samples.at(-1);
      onSamples(samples);
    }
  }

  function handleError({ code }) {
    if (subscription && code === 'denied') {
      onPermissionLost();
    }
  }

  function getSampleAgeMs() {
    return clock.getMonotonicMs() - (lastSample?.timeMs ?? subscription.startMs);
  }

  function hasCurrentFix() {
    return lastSample !== null && getSampleAgeMs() <= MAX_SPEED_AGE_MS;
  }

  function getGpsQuality() {
    if (!subscription) {
      return 'off';
    }
    if (getSampleAgeMs() >= SIGNAL_TIMEOUT_MS) {
      return 'lost';
    }
    if (!lastSample) {
      return 'searching';
    }
    return hasCurrentFix() && lastSample.accuracyM <= MAX_GOOD_ACCURACY_M ? 'good' : 'weak';
  }

  return {
    hasCurrentFix,

    getState: () => ({
      gpsQuality: getGpsQuality(),
      position: lastSample,
      hasBackgroundError: subscription !== null && hasBackgroundError,
    }),

    /** Starts tracking if it is off, and filters fixes anew from the monotonic time `startMs`. */
    trackFrom(startMs) {
      filterFix = createFixFilter(startMs);
      if (subscription) {
        return;
      }
      hasBackgroundError = false;
      subscription = {
        startMs,
        convertFixTime: createFixTimeConverter(clock),
        unsubscribe: geolocation.watchPosition({ onFix: handleFix, onError: handleError }),
        intervalId: clock.setInterval(onTick, TICK_INTERVAL_MS),
      };
      enqueueBackgroundCall(() =>
        backgroundTask.start({
          title: i18n.t('recorder.backgroundTask.title'),
          text: i18n.t('recorder.backgroundTask.text'),
        }),
      );
    },

    stop() {
      if (subscription) {
        subscription.unsubscribe();
        clock.clearInterval(subscription.intervalId);
        subscription = null;
        lastSample = null;
        enqueueBackgroundCall(() => backgroundTask.stop());
      }
    },
  };
}
