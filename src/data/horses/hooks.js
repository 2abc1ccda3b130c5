import { useUserRuntime } from '../../runtime/contexts';
import { useAddPendingPhoto } from '../media/profilePhotos';
import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { useApiMutation, useApiQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import {
  deleteHorse,
  getHorse,
  importHorse,
  listHorseMembers,
  listHorses,
  removeHorseMember,
  setHorseMember,
  transferHorse,
  updateHorse,
} from './endpoints';

/** The queries that show a horse's name, or depend on who its members are. */
export const HORSE_DEPENDENT_KEYS = [
  queryKeys.horses,
  queryKeys.sessions,
  queryKeys.plans,
  queryKeys.feed,
];

/** The horses on which the user has a role, as an array. */
export function useHorses() {
  const addPendingPhoto = useAddPendingPhoto();
  return useApiQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.ownHorses,
    request: listHorses,
    select: horses => horses.map(addPendingPhoto),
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

/** Query options that store data about an own horse, and not about every horse that was visited. */
export function useHorseCacheOptions(horseId) {
  const isOwnHorse = useHorses().data?.some(horse => horse.id === horseId);
  return isOwnHorse ? PERSISTED_QUERY_OPTIONS : {};
}

/** Returns a function that refetches the horse and everything on screen that is keyed by it. */
export function useRefreshHorse(horseId) {
  const { queryClient } = useUserRuntime();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: queryKeys.ownHorses }),
      queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(horseId) }),
    ]);
}

export function useUpdateHorse(horseId) {
  return useApiMutation({
    request: (api, changes) => updateHorse(api, horseId, changes),
    invalidatedKeys: HORSE_DEPENDENT_KEYS,
  });
}

export function useDeleteHorse(horseId, options) {
  return useApiMutation({
    request: api => deleteHorse(api, horseId),
    invalidatedKeys: HORSE_DEPENDENT_KEYS,
    ...options,
  });
}

export function useTransferHorse(horseId) {
  return useApiMutation({
    request: (api, userId) => transferHorse(api, horseId, userId),
    invalidatedKeys: HORSE_DEPENDENT_KEYS,
  });
}

export function useImportHorse() {
  return useApiMutation({ request: importHorse });
}

/** The horse's `{user, role}` entries, the owner first. */
export function useHorseMembers(horseId) {
  return useApiQuery({
    ...useHorseCacheOptions(horseId),
    queryKey: queryKeys.horseMembers(horseId),
    request: api => listHorseMembers(api, horseId),
  });
}

export function useSetHorseMember(horseId, options) {
  return useApiMutation({
    request: (api, member) => setHorseMember(api, horseId, member),
    invalidatedKeys: HORSE_DEPENDENT_KEYS,
    ...options,
  });
}

export function useRemoveHorseMember(horseId, options) {
  return useApiMutation({
    request: (api, userId) => removeHorseMember(api, horseId, userId),
    invalidatedKeys: HORSE_DEPENDENT_KEYS,
    ...options,
  });
}
