import { QueryObserver } from '@tanstack/react-query';

import { buildGaitProfileQuery } from '../gaitCalibration/gaitProfileQuery';
import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { queryKeys } from '../queryKeys';
import { buildHorseDiaryQuery, observeDiary } from '../sessions/diaryQueries';
import { getWeeklyStatistics, listHorses } from './endpoints';

function observeQuery({ api, queryClient }, { request, ...options }, listener = () => {}) {
  const queryOptions = { ...PERSISTED_QUERY_OPTIONS, ...options, queryFn: () => request(api) };
  return new QueryObserver(queryClient, queryOptions).subscribe(listener);
}

function observeHorse(core, horseId) {
  const subscriptions = [
    observeDiary(core, buildHorseDiaryQuery(core, horseId)),
    observeQuery(core, buildGaitProfileQuery(horseId)),
    observeQuery(core, {
      queryKey: queryKeys.weeklyStatistics(horseId),
      request: api => getWeeklyStatistics(api, horseId),
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/**
 * Keeps the user's horses fetched, each with its diary, gait profile and weekly statistics, so they
 * are there offline without having been opened. Returns the function that stops it.
 */
export function startHorsePrefetch(core) {
  const { queryClient } = core;
  const subscriptionsByHorseId = new Map();

  function updateSubscriptions() {
    const horseIds = queryClient.getQueryData(queryKeys.ownHorses)?.map(horse => horse.id) ?? [];
    for (const [horseId, unsubscribe] of subscriptionsByHorseId) {
      if (!horseIds.includes(horseId)) {
        unsubscribe();
        subscriptionsByHorseId.delete(horseId);
        const predicate = ({ queryKey }) => queryKey.includes(horseId);
        queryClient.removeQueries({ predicate, type: 'inactive' });
      }
    }
    for (const horseId of horseIds.filter(id => !subscriptionsByHorseId.has(id))) {
      subscriptionsByHorseId.set(horseId, observeHorse(core, horseId));
    }
  }

  const horsesQuery = { queryKey: queryKeys.ownHorses, request: listHorses };
  const unsubscribeFromHorses = observeQuery(core, horsesQuery, updateSubscriptions);
  updateSubscriptions();

  return function stopHorsePrefetch() {
    unsubscribeFromHorses();
    subscriptionsByHorseId.forEach(unsubscribe => unsubscribe());
  };
}
