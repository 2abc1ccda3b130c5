import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { buildPagedQueryOptions } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { buildRiderSearchQuery } from '../riders/queries';
import { getFollowedIds, getProfile } from './endpoints';

export const FOLLOWED_IDS_QUERY = {
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: queryKeys.followedIds,
  request: getFollowedIds,
};

export function buildProfileQuery({ userId }, riderId) {
  return {
    ...(riderId === userId && PERSISTED_QUERY_OPTIONS),
    queryKey: queryKeys.user(riderId),
    request: api => getProfile(api, riderId),
  };
}

/** Fetches the user's profile, follows and contacts, so they are there offline without a visit. */
export function prefetchPeople(core) {
  const { api, queryClient, userId } = core;
  for (const { request, ...options } of [buildProfileQuery(core, userId), FOLLOWED_IDS_QUERY]) {
    queryClient.prefetchQuery({ ...options, queryFn: () => request(api) });
  }
  queryClient.prefetchInfiniteQuery(buildPagedQueryOptions(api, buildRiderSearchQuery('')));
}
