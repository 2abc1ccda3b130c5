import { InfiniteQueryObserver } from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { buildPagedQueryOptions } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { listHorseSessions, listUserSessions } from './endpoints';

/** Returns the options of `usePagedQuery` for a horse's diary. */
export function buildHorseDiaryQuery({ queryClient }, horseId, filters = {}) {
  const isOwnHorse = queryClient
    .getQueryData(queryKeys.ownHorses)
    ?.some(({ id }) => id === horseId);
  return {
    ...(isOwnHorse && Object.keys(filters).length === 0 && PERSISTED_QUERY_OPTIONS),
    queryKey: queryKeys.horseSessions(horseId, filters),
    request: (api, cursor) => listHorseSessions(api, horseId, { ...filters, cursor }),
  };
}

/** Returns the options of `usePagedQuery` for a rider's diary. */
export function buildUserDiaryQuery({ userId }, riderId) {
  return {
    ...(riderId === userId && PERSISTED_QUERY_OPTIONS),
    queryKey: queryKeys.userSessions(riderId, {}),
    request: (api, cursor) => listUserSessions(api, riderId, { cursor }),
  };
}

/** Keeps a diary fetched. Returns the function that stops it. */
export function observeDiary({ api, queryClient }, options) {
  const observer = new InfiniteQueryObserver(queryClient, buildPagedQueryOptions(api, options));
  return observer.subscribe(() => {});
}

/** Keeps the user's diary fetched, so it is there offline without having been opened. */
export function startDiaryPrefetch(core) {
  return observeDiary(core, buildUserDiaryQuery(core, core.userId));
}
