import { screen, waitFor } from '@testing-library/react-native';

import { buildPostItem, ITEM_ID } from '../../../test/factories/feed';
import { renderApp } from '../../../test/renderApp';

const ITEM_PATH = `feed/items/${ITEM_ID}`;
const COMMENT_ROUTE = `POST /${ITEM_PATH}/comments`;

async function sendFailingComment() {
  const app = await renderApp({
    path: ITEM_PATH,
    handlers: {
      [`GET /${ITEM_PATH}`]: buildPostItem(),
      [`GET /${ITEM_PATH}/comments`]: { items: [], nextCursor: null },
    },
  });
  await app.user.paste(await screen.findByLabelText('Skriv en kommentar'), 'Fin tölt!');
  await app.user.press(screen.getByLabelText('Skicka'));
  await screen.findByText(/Det här kräver internet/);
  return app;
}

test('keeps the text of a comment that fails', async () => {
  await sendFailingComment();

  expect(screen.getByLabelText('Skriv en kommentar')).toHaveDisplayValue('Fin tölt!');
});

test('retries a comment under the same id', async () => {
  const { fakeApi, user } = await sendFailingComment();

  await user.press(screen.getByLabelText('Skicka'));

  await waitFor(() => expect(fakeApi.getRequests(COMMENT_ROUTE)).toHaveLength(2));
  const [first, second] = fakeApi.getRequests(COMMENT_ROUTE);
  expect(second.body).toEqual(first.body);
});
