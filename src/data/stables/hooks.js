import { useMe } from '../me/hooks';
import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { useApiMutation, useApiQuery, usePagedQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { createStable, getStable, listStableMembers, searchStables, setStable } from './endpoints';

/** The queries that depend on which stable the user belongs to. */
export const STABLE_DEPENDENT_KEYS = [
  queryKeys.me,
  queryKeys.users,
  queryKeys.stables,
  queryKeys.feed,
  queryKeys.events,
  queryKeys.challenges,
];

function useStableCacheOptions(stableId) {
  return useMe().data.stable?.id === stableId ? PERSISTED_QUERY_OPTIONS : {};
}

/** Stables whose name or region contains `searchText`, ignoring case and accents. */
export function useStableSearch(searchText) {
  return usePagedQuery({
    queryKey: queryKeys.stableSearch(searchText),
    request: (api, cursor) => searchStables(api, { searchText, cursor }),
  });
}

export function useStable(stableId) {
  return useApiQuery({
    ...useStableCacheOptions(stableId),
    queryKey: queryKeys.stable(stableId),
    request: api => getStable(api, stableId),
  });
}

export function useStableMembers(stableId) {
  return usePagedQuery({
    ...useStableCacheOptions(stableId),
    queryKey: queryKeys.stableMembers(stableId),
    request: (api, cursor) => listStableMembers(api, stableId, cursor),
  });
}

export function useCreateStable() {
  return useApiMutation({ request: createStable, invalidatedKeys: [queryKeys.stables] });
}

/** Joins the stable with the given id, or leaves the current one when given null. */
export function useSetStable(options) {
  return useApiMutation({ request: setStable, invalidatedKeys: STABLE_DEPENDENT_KEYS, ...options });
}
