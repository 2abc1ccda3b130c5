import { act, screen, waitFor } from '@testing-library/react-native';

import { NETWORK_FAILURE } from '../../../test/createFakeApi';
import { buildPostItem, ITEM_ID } from '../../../test/factories/feed';
import { renderApp } from '../../../test/renderApp';

const LIKE_PATH = `/feed/items/${ITEM_ID}/like`;

/** Likes the item, and leaves the request unanswered until `sendReply` is called. */
async function startLike() {
  let resolveReply;
  const reply = new Promise(resolve => {
    resolveReply = resolve;
  });
  const app = await renderApp({
    handlers: {
      'GET /feed': { items: [buildPostItem()], nextCursor: null },
      [`PUT ${LIKE_PATH}`]: () => reply,
      [`DELETE ${LIKE_PATH}`]: null,
    },
  });
  await app.user.press(await screen.findByLabelText('Gilla, 2 gillningar'));
  await screen.findByRole('checkbox', { checked: true });
  return { ...app, sendReply: result => act(async () => resolveReply(result)) };
}

test('counts a like before the server answers', async () => {
  const { sendReply } = await startLike();

  expect(screen.getByLabelText('Gilla, 3 gillningar')).toBeChecked();
  await sendReply(null);
});

test('rolls a like back when its request fails', async () => {
  const { sendReply } = await startLike();

  await sendReply(NETWORK_FAILURE);

  expect(await screen.findByLabelText('Gilla, 2 gillningar')).not.toBeChecked();
});

test('sends a second tap only after the first is answered', async () => {
  const { fakeApi, sendReply, user } = await startLike();
  await user.press(screen.getByRole('checkbox'));
  expect(fakeApi.getRequests(`DELETE ${LIKE_PATH}`)).toHaveLength(0);

  await sendReply(null);

  await waitFor(() => expect(fakeApi.getRequests(`DELETE ${LIKE_PATH}`)).toHaveLength(1));
});
