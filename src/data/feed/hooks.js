import { useMemo } from 'react';

import { useUserRuntime } from '../../runtime/contexts';
import { useApiQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { useLocalState } from '../sessions/hooks';
import { useRefreshQueries } from '../useRefreshQueries';
import { findListedItem, updateListedItem } from './cacheUpdates';
import { getFeedItem } from './endpoints';
import { overlayFeed } from './sessionItems';
import { useFeedPages } from './useFeedPages';

/** The feed for `QueryList`, with unsent sessions, and `setVisibleItem` of `useFeedPages`. */
export function useFeed() {
  const localState = useLocalState();
  const query = useFeedPages();
  const { data: pages, hasNextPage } = query;
  const items = useMemo(
    () => overlayFeed(pages?.flatMap(page => page.items) ?? [], localState, { hasNextPage }),
    [hasNextPage, localState, pages],
  );
  return { ...query, data: pages || items.length > 0 ? items : undefined };
}

/** Returns a function that refetches the feed and the live rides and tags above it. */
export function useRefreshFeed() {
  return useRefreshQueries([queryKeys.feedList, queryKeys.liveShareList, queryKeys.pendingTags]);
}

/** One item. One that the feed lists shows at once, also offline, and is then refetched. */
export function useFeedItem(itemId) {
  const { queryClient } = useUserRuntime();
  return useApiQuery({
    queryKey: queryKeys.feedItem(itemId),
    async request(api) {
      const item = await getFeedItem(api, itemId);
      updateListedItem(queryClient, itemId, () => item);
      return item;
    },
    initialData: () => findListedItem(queryClient, itemId),
    staleTime: 0,
  });
}
