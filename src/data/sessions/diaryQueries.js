import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';

import { listHorses } from '../horses/endpoints';
import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { buildPagedQueryOptions } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { listHorseSessions, listUserSessions } from './endpoints';

const getOwnHorseIds = queryClient =>
  queryClient.getQueryData(queryKeys.ownHorses)?.map(horse => horse.id) ?? [];

const getStorageOptions = (isOwn, filters) =>
  isOwn && Object.keys(filters).length === 0 ? PERSISTED_QUERY_OPTIONS : {};

/** Returns the options of `usePagedQuery` for a horse's diary. */
export function buildHorseDiaryQuery({ queryClient }, horseId, filters = {}) {
  return {
    ...getStorageOptions(getOwnHorseIds(queryClient).includes(horseId), filters),
    queryKey: queryKeys.horseSessions(horseId, filters),
    request: (api, cursor) => listHorseSessions(api, horseId, { ...filters, cursor }),
  };
}

/** Returns the options of `usePagedQuery` for a rider's diary. */
export function buildUserDiaryQuery({ userId }, riderId, filters = {}) {
  return {
    ...getStorageOptions(riderId === userId, filters),
    queryKey: queryKeys.userSessions(riderId, filters),
    request: (api, cursor) => listUserSessions(api, riderId, { ...filters, cursor }),
  };
}

/**
 * Keeps the user's diary, horses and horses' diaries fetched, so they are there offline without
 * having been opened. Returns the function that stops it.
 */
export function startDiaryPrefetch(core) {
  const { api, queryClient, userId } = core;
  const subscriptionsByHorseId = new Map();

  function observeDiary(options) {
    const observer = new InfiniteQueryObserver(queryClient, buildPagedQueryOptions(api, options));
    return observer.subscribe(() => {});
  }

  function observeHorseDiaries() {
    const horseIds = getOwnHorseIds(queryClient);
    for (const [horseId, unsubscribe] of subscriptionsByHorseId) {
      if (!horseIds.includes(horseId)) {
        unsubscribe();
        subscriptionsByHorseId.delete(horseId);
        const queryKey = queryKeys.horseSessions(horseId, {});
        queryClient.removeQueries({ queryKey, type: 'inactive' });
      }
    }
    for (const horseId of horseIds.filter(id => !subscriptionsByHorseId.has(id))) {
      subscriptionsByHorseId.set(horseId, observeDiary(buildHorseDiaryQuery(core, horseId)));
    }
  }

  const horsesObserver = new QueryObserver(queryClient, {
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.ownHorses,
    queryFn: () => listHorses(api),
  });
  const subscriptions = [
    observeDiary(buildUserDiaryQuery(core, userId)),
    horsesObserver.subscribe(observeHorseDiaries),
  ];
  observeHorseDiaries();

  return function stopDiaryPrefetch() {
    [...subscriptions, ...subscriptionsByHorseId.values()].forEach(unsubscribe => unsubscribe());
  };
}
