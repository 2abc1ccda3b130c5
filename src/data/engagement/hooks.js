import { useUserRuntime } from '../../runtime/contexts';
import { updateCachedItem } from '../feed/cacheUpdates';
import { useApiMutation, usePagedQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { useRefreshQueries } from '../useRefreshQueries';
import {
  createComment,
  deleteComment,
  likeItem,
  listComments,
  listLikers,
  unlikeItem,
} from './endpoints';

function applyLike(item, isLiked) {
  if (item.isLiked === isLiked) {
    return item;
  }
  return { ...item, isLiked, likeCount: item.likeCount + (isLiked ? 1 : -1) };
}

/** The latest tap shows while it is being sent. Only a success is cached, so a failure rolls back. */
export function useLike(item, { onError }) {
  const { queryClient } = useUserRuntime();
  const mutation = useApiMutation({
    request: (api, shouldLike) => (shouldLike ? likeItem : unlikeItem)(api, item.id),
    // Mutations of one scope are sent in order.
    scope: { id: `like:${item.id}` },
    onSuccess: (_, shouldLike) =>
      updateCachedItem(queryClient, item.id, cachedItem => applyLike(cachedItem, shouldLike)),
    invalidatedKeys: [queryKeys.likes(item.id)],
    onError,
  });
  const { isLiked, likeCount } = mutation.isPending ? applyLike(item, mutation.variables) : item;
  return { isLiked, likeCount, toggleLike: () => mutation.mutate(!isLiked) };
}

export function useLikers(itemId) {
  return usePagedQuery({
    queryKey: queryKeys.likes(itemId),
    request: (api, cursor) => listLikers(api, itemId, cursor),
    staleTime: 0,
  });
}

const selectOldestFirst = data => data.pages.flatMap(page => page.items).reverse();

/** The newest comments in the order they were written. The next page holds earlier ones. */
export function useComments(itemId) {
  return usePagedQuery({
    queryKey: queryKeys.comments(itemId),
    request: (api, cursor) => listComments(api, itemId, cursor),
    select: selectOldestFirst,
    staleTime: 0,
  });
}

function useCommentMutation(itemId, { countChange, ...options }) {
  const { queryClient } = useUserRuntime();
  return useApiMutation({
    ...options,
    onSuccess: () =>
      updateCachedItem(queryClient, itemId, item => ({
        ...item,
        commentCount: Math.max(0, item.commentCount + countChange),
      })),
    invalidatedKeys: [queryKeys.comments(itemId)],
  });
}

export function useCreateComment(itemId) {
  return useCommentMutation(itemId, {
    request: (api, body) => createComment(api, itemId, body),
    countChange: 1,
  });
}

export function useDeleteComment(itemId, { onError }) {
  return useCommentMutation(itemId, { request: deleteComment, countChange: -1, onError });
}

/** Returns a function that refetches an item with its likers and comments. */
export function useRefreshEngagement(itemId) {
  return useRefreshQueries([
    queryKeys.feedItem(itemId),
    queryKeys.likes(itemId),
    queryKeys.comments(itemId),
  ]);
}
