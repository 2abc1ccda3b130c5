import { QueryObserver } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { createCacheActions } from '../data/treatCaches/createCacheActions';
import { getCacheStatus } from '../data/treatCaches/getCacheStatus';
import { applyPendingChanges } from '../data/treatCaches/pendingChanges';
import { TREAT_CACHES_QUERY } from '../data/treatCaches/queries';
import { calculateDistance } from '../geometry/coordinates';
import { isRideActive } from '../recording/recorderState';
import { selectCachesNear } from './circles';
import { createCacheAlert } from './createCacheAlert';

// A fix is compared with the local caches only. They are reselected once per interval ridden.
const LOCAL_RANGE_M = 5000;
const RESELECTION_INTERVAL_M = 1000;
// The horse may have left the circle by the time the phone is out of the pocket.
export const BANNER_MARGIN_M = 150;
const MAX_FIX_AGE_MS = 5000;

const IDLE_STATE = {
  /** The caches to draw on the ride's map. */
  localCaches: [],
  /** The unfound caches that have alerted in this ride and are still close. */
  nearbyCaches: [],
  /** Those of `nearbyCaches` whose circle contains the rider. */
  findableCaches: [],
};

/** Keeps the circles stored, and alerts when a ride enters one. See `docs/treat-caches.md`. */
export function createTreatCacheMonitor({ recorder, outbox, programRunner, ...core }) {
  const { api, i18n, queryClient, services } = core;
  const { request, ...queryOptions } = TREAT_CACHES_QUERY;
  const observer = new QueryObserver(queryClient, { ...queryOptions, queryFn: () => request(api) });
  const { enqueueFind } = createCacheActions({ clock: services.clock, outbox });
  const cacheAlert = createCacheAlert({ services, i18n, programRunner });
  const store = createStore(() => IDLE_STATE);
  let lastFix = null;
  let selectionOrigin = null;

  function publishState(lists) {
    const state = store.getState();
    const changes = Object.entries(lists).filter(([name, list]) => !shallow(list, state[name]));
    if (changes.length > 0) {
      store.setState(Object.fromEntries(changes));
    }
    if (lists.nearbyCaches.length === 0) {
      cacheAlert.dismissNotification();
    }
  }

  function selectLocalCaches(fix) {
    if (selectionOrigin && calculateDistance(selectionOrigin, fix) < RESELECTION_INTERVAL_M) {
      return store.getState().localCaches;
    }
    selectionOrigin = fix;
    const storedCaches = queryClient.getQueryData(queryOptions.queryKey) ?? [];
    const caches = applyPendingChanges(storedCaches, outbox.store.getState());
    return selectCachesNear(caches, fix, LOCAL_RANGE_M);
  }

  // The ids are in the ride's journaled setup, so they survive an app kill and end with the ride.
  const getAlertedCacheIds = () => recorder.store.getState().setup.alertedCacheIds ?? [];
  const hasAlerted = cache => getAlertedCacheIds().includes(cache.id);

  function playAlertOnce(caches) {
    const newCaches = caches.filter(cache => !hasAlerted(cache));
    if (newCaches.length > 0) {
      const newIds = newCaches.map(cache => cache.id);
      recorder.updateSetup({ alertedCacheIds: [...getAlertedCacheIds(), ...newIds] });
      cacheAlert.playAlert(newCaches);
    }
  }

  function handleFix(fix) {
    lastFix = fix;
    const localCaches = selectLocalCaches(fix);
    const candidates = cacheAlert.isSuppressed()
      ? []
      : localCaches.filter(cache => getCacheStatus(cache) === 'unfound');
    const closeCaches = selectCachesNear(candidates, fix, BANNER_MARGIN_M);
    const findableCaches = selectCachesNear(closeCaches, fix, 0);
    playAlertOnce(findableCaches);
    publishState({ localCaches, nearbyCaches: closeCaches.filter(hasAlerted), findableCaches });
  }

  function handleCachesChange() {
    selectionOrigin = null;
    if (lastFix) {
      handleFix(lastFix);
    }
  }

  function handleRecorderChange(ride, previousRide) {
    if (!isRideActive(ride)) {
      lastFix = null;
      selectionOrigin = null;
      publishState(IDLE_STATE);
    } else if (!isRideActive(previousRide)) {
      // The stable may be the last place with a signal.
      observer.refetch();
    } else if (ride.gpsQuality === 'lost') {
      lastFix = null;
      publishState({ ...store.getState(), findableCaches: [] });
    }
  }

  const subscriptions = [
    observer.subscribe(handleCachesChange),
    outbox.store.subscribe(handleCachesChange),
    recorder.onFix(handleFix),
    recorder.store.subscribe(handleRecorderChange),
  ];

  return {
    store,

    /** Returns the position for a new cache, or null without a recent fix. */
    getCurrentPosition: () =>
      lastFix && services.clock.now() - lastFix.timestampMs <= MAX_FIX_AGE_MS ? lastFix : null,

    /** Queues a find. Resolves to false, and queues nothing, unless the cache is findable. */
    async markFound(cacheId) {
      const cache = store.getState().findableCaches.find(({ id }) => id === cacheId);
      if (cache) {
        await enqueueFind(cache, lastFix);
      }
      return Boolean(cache);
    },

    dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      cacheAlert.dispose();
    },
  };
}
