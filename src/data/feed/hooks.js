import { useMemo } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserRuntime } from '../../runtime/contexts';
import { keepFirstPage, PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { useApiQuery, usePagedQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { useLocalState } from '../sessions/hooks';
import { findListedItem, updateListedItem } from './cacheUpdates';
import { getFeedItem, listFeedItems } from './endpoints';
import { overlayFeed } from './sessionItems';

/** The feed for `QueryList`, with unsent sessions. `refreshFeed` refetches only the first page. */
export function useFeed() {
  const { queryClient } = useUserRuntime();
  const isOnline = useIsOnline();
  const localState = useLocalState();
  const query = usePagedQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.feedList,
    request: listFeedItems,
  });
  const { data, hasNextPage } = query;
  const items = useMemo(
    () => overlayFeed(data ?? [], localState, { hasNextPage }),
    [data, hasNextPage, localState],
  );

  function refreshFeed() {
    if (isOnline) {
      queryClient.setQueryData(queryKeys.feedList, keepFirstPage);
    }
    return query.refetch();
  }

  return { ...query, data: data || items.length > 0 ? items : undefined, refreshFeed };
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
