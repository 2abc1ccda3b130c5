import { queryKeys } from '../queryKeys';
import { buildSessionItem, insertItem } from './sessionItems';

function updateQuery(queryClient, queryKey, updateData) {
  const state = queryClient.getQueryState(queryKey);
  // Setting data clears a query's error, so a result that the server has hidden is skipped.
  if (state?.data === undefined || state.error?.status === 404) {
    return;
  }
  queryClient.setQueryData(queryKey, updateData, { updatedAt: state.dataUpdatedAt });
  // A response that was requested before the write would undo the update when it arrives.
  queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
}

function updatePages(queryClient, updateItems) {
  updateQuery(queryClient, queryKeys.feedList, feed => ({
    ...feed,
    pages: feed.pages.map((page, index) => ({ ...page, items: updateItems(page, index) })),
  }));
}

const getPages = queryClient => queryClient.getQueryData(queryKeys.feedList)?.pages ?? [];

export function findListedItem(queryClient, itemId) {
  return getPages(queryClient)
    .flatMap(page => page.items)
    .find(item => item.id === itemId);
}

/** Returns the index of the loaded page that lists the item, or -1. */
export function findPageIndex(queryClient, itemId) {
  return getPages(queryClient).findIndex(page => page.items.some(item => item.id === itemId));
}

export function truncatePages(queryClient, pageCount) {
  if (getPages(queryClient).length > pageCount) {
    updateQuery(queryClient, queryKeys.feedList, ({ pages, pageParams }) => ({
      pages: pages.slice(0, pageCount),
      pageParams: pageParams.slice(0, pageCount),
    }));
  }
}

export function updateListedItem(queryClient, itemId, updateItem) {
  updatePages(queryClient, ({ items }) =>
    items.map(item => (item.id === itemId ? updateItem(item) : item)),
  );
}

/** Updates an item both in the feed and on its own screen. */
export function updateCachedItem(queryClient, itemId, updateItem) {
  updateQuery(queryClient, queryKeys.feedItem(itemId), updateItem);
  updateListedItem(queryClient, itemId, updateItem);
}

export function addCachedItem(queryClient, item) {
  updatePages(queryClient, ({ items, nextCursor }, pageIndex) =>
    pageIndex === 0 ? insertItem(items, item, { hasNextPage: Boolean(nextCursor) }) : items,
  );
}

export function removeCachedItem(queryClient, itemId) {
  updatePages(queryClient, ({ items }) => items.filter(item => item.id !== itemId));
}

/** Shows a session that the server has confirmed, new or edited, before the feed is refetched. */
export function cacheSessionItem(queryClient, session) {
  if (findListedItem(queryClient, session.id)) {
    updateCachedItem(queryClient, session.id, item => ({ ...item, session }));
  } else {
    addCachedItem(queryClient, buildSessionItem(session));
  }
}
