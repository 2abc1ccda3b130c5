import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { useApiQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { getHorse, listHorses } from './endpoints';

/** The horses on which the user has a role, as an array. */
export function useHorses() {
  return useApiQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.ownHorses,
    request: listHorses,
  });
}

/** One horse. An own horse is read from the stored list, so it opens without a network. */
export function useHorse(horseId) {
  const ownHorsesQuery = useHorses();
  const ownHorse = ownHorsesQuery.data?.find(horse => horse.id === horseId);
  const horseQuery = useApiQuery({
    queryKey: queryKeys.horse(horseId),
    request: api => getHorse(api, horseId),
    enabled: Boolean(horseId) && !ownHorse,
  });
  return ownHorse ? { ...ownHorsesQuery, data: ownHorse } : horseQuery;
}
