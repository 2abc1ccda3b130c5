import { useUserRuntime } from '../../runtime/contexts';
import { useApiMutation, useApiQuery, usePagedQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { useRefreshQueries } from '../useRefreshQueries';
import {
  countHorseFollowers,
  listFollowedHorses,
  listFollowedUsers,
  listFollowers,
  listHorseFollowers,
  removeFollower,
  searchHorses,
} from './endpoints';
import { buildProfileQuery } from './queries';

export function useProfile(riderId) {
  return useApiQuery(buildProfileQuery(useUserRuntime(), riderId));
}

/** Returns a function that refetches everything that a rider's profile shows. */
export function useRefreshProfile(riderId) {
  return useRefreshQueries([
    queryKeys.me,
    queryKeys.ownHorses,
    queryKeys.user(riderId),
    queryKeys.userAwards(riderId),
    queryKeys.userSessions(riderId, {}),
  ]);
}

/** Horses whose name contains `searchText`. An empty text gives suggestions. */
export function useHorseSearch(searchText) {
  return usePagedQuery({
    queryKey: queryKeys.horseSearch(searchText),
    request: (api, cursor) => searchHorses(api, { searchText, cursor }),
  });
}

export function useFollowers(riderId) {
  return usePagedQuery({
    queryKey: queryKeys.userFollowers(riderId),
    request: (api, cursor) => listFollowers(api, riderId, cursor),
  });
}

export function useFollowedRiders(riderId) {
  return usePagedQuery({
    queryKey: queryKeys.userFollowing(riderId, 'user'),
    request: (api, cursor) => listFollowedUsers(api, riderId, cursor),
  });
}

export function useFollowedHorses(riderId) {
  return usePagedQuery({
    queryKey: queryKeys.userFollowing(riderId, 'horse'),
    request: (api, cursor) => listFollowedHorses(api, riderId, cursor),
  });
}

export function useHorseFollowers(horseId) {
  return usePagedQuery({
    queryKey: queryKeys.horseFollowers(horseId),
    request: (api, cursor) => listHorseFollowers(api, horseId, cursor),
  });
}

export function useHorseFollowerCount(horseId) {
  return useApiQuery({
    queryKey: queryKeys.horseFollowerCount(horseId),
    request: api => countHorseFollowers(api, horseId),
  });
}

export function useRemoveFollower(options) {
  return useApiMutation({
    request: removeFollower,
    invalidatedKeys: [queryKeys.users, queryKeys.followingLists],
    ...options,
  });
}
