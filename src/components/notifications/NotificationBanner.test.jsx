import { act, screen } from '@testing-library/react-native';

import { createFakeClock } from '../../../dev/fakes/clock';
import { createFakeSocketServer } from '../../../test/createFakeSocketServer';
import { buildPushMessage } from '../../../test/factories/notifications';
import { renderApp } from '../../../test/renderApp';

async function renderBanner(category) {
  const clock = createFakeClock();
  const server = createFakeSocketServer({ clock });
  const { user } = await renderApp({ clock, openSocket: server.openSocket });
  const message = buildPushMessage({ category, title: 'Ny notis' });
  await act(() => server.replayEvents([{ afterMs: 10, message }]));
  await screen.findByText('Ny notis');
  return { clock, user };
}

test('hides after 6 s', async () => {
  const { clock } = await renderBanner('horses');

  await act(() => clock.advanceAsync(6000));

  expect(screen.queryByText('Ny notis')).not.toBeOnTheScreen();
});

test('keeps a live ride alert past the timeout', async () => {
  const { clock } = await renderBanner('liveRides');

  await act(() => clock.advanceAsync(60_000));

  expect(screen.getByText('Ny notis')).toBeOnTheScreen();
});

test('hides when closed', async () => {
  const { user } = await renderBanner('liveRides');

  await user.press(screen.getByRole('button', { name: 'Stäng notisen' }));

  expect(screen.queryByText('Ny notis')).not.toBeOnTheScreen();
});
