import { useUserRuntime } from '../../runtime/contexts';
import { useApiMutation, useApiQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { followHorse, followUser, unfollowHorse, unfollowUser } from './endpoints';
import { FOLLOWED_IDS_QUERY } from './queries';

const TARGET_TYPES = {
  user: { listName: 'userIds', follow: followUser, unfollow: unfollowUser },
  horse: { listName: 'horseIds', follow: followHorse, unfollow: unfollowHorse },
};
const FOLLOW_DEPENDENT_KEYS = [
  queryKeys.followedIds,
  queryKeys.users,
  queryKeys.sessions,
  queryKeys.feed,
  queryKeys.awards,
  queryKeys.treatCaches,
];

/**
 * The user's follow of a `user` or a `horse`. `isFollowed` changes as soon as `setFollowed` is
 * called, and changes back if the request fails.
 */
export function useFollow({ targetType, targetId, onError }) {
  const { queryClient } = useUserRuntime();
  const { listName, follow, unfollow } = TARGET_TYPES[targetType];
  const query = useApiQuery(FOLLOWED_IDS_QUERY);

  function updateCache(_response, isFollowed) {
    queryClient.setQueryData(queryKeys.followedIds, (lists = { userIds: [], horseIds: [] }) => {
      const otherIds = lists[listName].filter(id => id !== targetId);
      return { ...lists, [listName]: isFollowed ? [...otherIds, targetId] : otherIds };
    });
    FOLLOW_DEPENDENT_KEYS.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
    // An open list keeps the unfollowed row, so a mistaken tap can be undone.
    queryClient.invalidateQueries({
      queryKey: queryKeys.followingLists,
      refetchType: isFollowed ? 'active' : 'none',
    });
  }

  const mutation = useApiMutation({
    // Requests in one scope are sent in order, so the last tap decides.
    scope: { id: `follow:${targetId}` },
    request: (api, isFollowed) => (isFollowed ? follow(api, targetId) : unfollow(api, targetId)),
    onSuccess: updateCache,
    onError,
  });
  const isStored = query.data?.[listName].includes(targetId) ?? false;

  return {
    isFollowed: mutation.isPending ? mutation.variables : isStored,
    isLoading: query.isLoading,
    setFollowed: mutation.mutate,
  };
}
