import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { useApiMutation, useApiQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { getMe, updateMe } from './endpoints';

/** The signed-in user. `data` is always defined inside the signed-in screens. */
export function useMe() {
  return useApiQuery({ ...PERSISTED_QUERY_OPTIONS, queryKey: queryKeys.me, request: getMe });
}

export function useUpdateMe() {
  return useApiMutation({
    request: updateMe,
    invalidatedKeys: [queryKeys.me, queryKeys.users, queryKeys.feed, queryKeys.sessionLists],
  });
}
