import { act, screen } from '@testing-library/react-native';

import { buildErrorReply } from '../../../test/createFakeApi';
import { buildHorse, HORSE_ID } from '../../../test/factories/horses';
import { buildSession, buildSessionInput } from '../../../test/factories/sessions';
import { renderApp } from '../../../test/renderApp';

async function renderRejectedSession() {
  const app = await renderApp({
    path: 'sync',
    handlers: {
      'GET /horses': { items: [buildHorse({ id: 'horse-2', name: 'Glói' })] },
      'POST /sessions': ({ body }) =>
        body.horseId === HORSE_ID ? buildErrorReply(404, 'not_found') : buildSession(),
    },
  });
  await act(() => app.userRuntime.sync.sessionActions.createSession(buildSessionInput()));
  await screen.findByText(/^Hästen är borttagen/);
  const pressButton = async name => app.user.press(await screen.findByRole('button', { name }));
  return { ...app, pressButton };
}

test('sends a rejected session again with the chosen horse', async () => {
  const { fakeApi, pressButton } = await renderRejectedSession();
  await pressButton('Välj en annan häst');
  await pressButton('Glói');
  await screen.findByText('Allt är skickat');
  expect(fakeApi.getRequests('POST /sessions').at(-1).body.horseId).toBe('horse-2');
});

test('discards a rejected session after confirmation', async () => {
  const { pressButton } = await renderRejectedSession();
  await pressButton('Släng');
  await pressButton('Släng för gott');
  expect(await screen.findByText('Allt är skickat')).toBeOnTheScreen();
});

test('keeps a rejected session when the confirmation is cancelled', async () => {
  const { pressButton } = await renderRejectedSession();
  await pressButton('Släng');
  await pressButton('Avbryt');
  expect(screen.getByText('Kunde inte skickas')).toBeOnTheScreen();
});
