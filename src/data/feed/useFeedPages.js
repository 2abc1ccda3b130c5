import { useCallback, useEffect, useState } from 'react';

import { useServices, useUserRuntime } from '../../runtime/contexts';
import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { usePagedQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { findPageIndex, truncatePages } from './cacheUpdates';
import { listFeedItems } from './endpoints';

const selectPages = feed => feed.pages;

/**
 * The feed's paged query, with the pages as `data`. TanStack Query refetches every loaded page, so
 * the list reports its position with `setVisibleItem(itemId)`, and a refetch requests only that
 * item's page and the next. Later pages are dropped, and earlier ones wait until they are in view.
 */
export function useFeedPages() {
  const { queryClient } = useUserRuntime();
  const { networkStatus } = useServices();
  const [visiblePageIndex, setVisiblePageIndex] = useState(0);

  function requestPage(api, cursor) {
    const feed = queryClient.getQueryData(queryKeys.feedList);
    const earlierPage = feed?.pages.slice(0, visiblePageIndex)[feed.pageParams.indexOf(cursor)];
    return earlierPage ? { ...earlierPage, isStale: true } : listFeedItems(api, cursor);
  }

  const query = usePagedQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.feedList,
    request: requestPage,
    select: selectPages,
  });
  const { data: pages, fetchStatus, isError, refetch } = query;
  const shouldRefetch = pages?.[visiblePageIndex]?.isStale && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (shouldRefetch) {
      refetch();
    }
  }, [refetch, shouldRefetch]);

  const setVisibleItem = useCallback(
    itemId => {
      const pageIndex = findPageIndex(queryClient, itemId);
      if (pageIndex === -1) {
        return;
      }
      setVisiblePageIndex(pageIndex);
      // Offline, a dropped page could not be loaded again.
      if (networkStatus.isOnline()) {
        truncatePages(queryClient, pageIndex + 2);
      }
    },
    [networkStatus, queryClient],
  );

  return { ...query, setVisibleItem };
}
