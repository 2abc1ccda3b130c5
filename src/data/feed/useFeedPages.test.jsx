import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPostItem } from '../../../test/factories/feed';
import { renderApp } from '../../../test/renderApp';
import { queryKeys } from '../queryKeys';

const LAST_PAGE_NUMBER = 4;

/** Page N has the cursor N, and one post with the id N. */
function buildPage({ params: { cursor } }) {
  const pageNumber = cursor ?? 1;
  const post = { ...buildPostItem().post, text: `Sida ${pageNumber}` };
  return {
    items: [buildPostItem({ id: String(pageNumber), post })],
    nextCursor: pageNumber < LAST_PAGE_NUMBER ? pageNumber + 1 : null,
  };
}

const fireListEvent = (...event) => fireEvent(screen.getByText('Sida 1'), ...event);

const scrollToPage = pageNumber =>
  fireListEvent('viewableItemsChanged', { viewableItems: [{ item: { id: String(pageNumber) } }] });

/** Loads every page, then invalidates the feed while `visiblePageNumber` is in view. */
async function invalidateScrolledFeed(visiblePageNumber) {
  const { fakeApi, userRuntime } = await renderApp({ handlers: { 'GET /feed': buildPage } });
  await screen.findByText('Sida 1');
  for (let pageNumber = 2; pageNumber <= LAST_PAGE_NUMBER; pageNumber += 1) {
    fireListEvent('endReached');
    await screen.findByText(`Sida ${pageNumber}`);
  }
  scrollToPage(visiblePageNumber);
  await act(() => userRuntime.queryClient.invalidateQueries({ queryKey: queryKeys.feed }));
  return {
    getRefetchedCursors: () =>
      fakeApi
        .getRequests('GET /feed')
        .slice(LAST_PAGE_NUMBER)
        .map(({ params }) => params.cursor),
  };
}

test('does not refetch the pages before the one in view', async () => {
  const { getRefetchedCursors } = await invalidateScrolledFeed(3);

  await waitFor(() => expect(getRefetchedCursors()).toEqual([3, 4]));
});

test('refetches only one page after the one in view', async () => {
  const { getRefetchedCursors } = await invalidateScrolledFeed(1);

  await waitFor(() => expect(getRefetchedCursors()).toEqual([null, 2]));
});

test('refetches a skipped page when it comes into view', async () => {
  const { getRefetchedCursors } = await invalidateScrolledFeed(4);

  scrollToPage(2);

  await waitFor(() => expect(getRefetchedCursors()).toEqual([4, 2, 3]));
});
