import { useUserRuntime } from '../../runtime/contexts';
import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { useApiMutation, useApiQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { listAwards, markAwardsCelebrated, setAwardShared } from './endpoints';

/** A rider's `AwardCollection`. The user's own stays available offline. */
export function useAwards(userId) {
  const isOwn = userId === useUserRuntime().userId;
  return useApiQuery({
    ...(isOwn && PERSISTED_QUERY_OPTIONS),
    queryKey: queryKeys.userAwards(userId),
    request: api => listAwards(api, userId),
  });
}

export const useMarkAwardsCelebrated = () =>
  useApiMutation({ request: markAwardsCelebrated, invalidatedKeys: [queryKeys.awards] });

export const useSetAwardShared = () =>
  useApiMutation({ request: setAwardShared, invalidatedKeys: [queryKeys.awards, queryKeys.feed] });
