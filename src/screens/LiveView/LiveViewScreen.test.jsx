import { act, screen } from '@testing-library/react-native';

import { createFakeClock } from '../../../dev/fakes/clock';
import { buildErrorReply, NETWORK_FAILURE } from '../../../test/createFakeApi';
import { createFakeSocketServer } from '../../../test/createFakeSocketServer';
import { buildLivePosition, buildLiveShare, LIVE_SESSION_ID } from '../../../test/factories/live';
import { renderApp } from '../../../test/renderApp';

const SHARE_ROUTE = `GET /live-shares/${LIVE_SESSION_ID}`;
const FIRST_COORDINATES = '59.92000, 17.53000';

const buildMessage = (type, fields) => ({ type, sessionId: LIVE_SESSION_ID, ...fields });

async function renderLiveView() {
  const clock = createFakeClock();
  const socketServer = createFakeSocketServer({ clock });
  const app = await renderApp({
    clock,
    openSocket: socketServer.openSocket,
    handlers: { [SHARE_ROUTE]: buildLiveShare() },
    path: `live/${LIVE_SESSION_ID}`,
  });
  await act(() => clock.advanceAsync(10));
  await screen.findByText(FIRST_COORDINATES);
  const replayEvents = steps => act(() => socketServer.replayEvents(steps));
  return { ...app, socketServer, replayEvents };
}

test('follows the positions of its own ride only', async () => {
  const { replayEvents } = await renderLiveView();

  await replayEvents([
    { message: buildMessage('position', buildLivePosition({ lat: 59.93, t: 2000 })) },
    { message: buildMessage('position', buildLivePosition({ lat: 10, sessionId: 'other' })) },
  ]);

  expect(await screen.findByText('59.93000, 17.53000')).toBeOnTheScreen();
});

test('shows a lost connection and keeps the last position', async () => {
  const { replayEvents } = await renderLiveView();

  await replayEvents([{ isDropped: true }]);

  expect(screen.getByText('Anslutningen bröts')).toBeOnTheScreen();
  expect(screen.getByText(FIRST_COORDINATES)).toBeOnTheScreen();
});

test('learns after reconnecting that the ride has ended', async () => {
  const { fakeApi, replayEvents } = await renderLiveView();
  fakeApi.handlers[SHARE_ROUTE] = buildLiveShare({ position: null, endReason: 'rideEnded' });

  await replayEvents([{ isDropped: true }, { afterMs: 1100 }]);

  expect(await screen.findByText('Ritten är avslutad')).toBeOnTheScreen();
});

test('ends on the ended message even if the refetch fails', async () => {
  const { fakeApi, replayEvents } = await renderLiveView();
  fakeApi.handlers[SHARE_ROUTE] = NETWORK_FAILURE;

  await replayEvents([{ message: buildMessage('ended', { reason: 'rideEnded' }) }]);

  expect(await screen.findByText('Ritten är avslutad')).toBeOnTheScreen();
});

test('tells a removed viewer that the ride is not shared', async () => {
  const { fakeApi, replayEvents } = await renderLiveView();
  fakeApi.handlers[SHARE_ROUTE] = buildErrorReply(404, 'not_found');

  await replayEvents([{ message: buildMessage('ended', { reason: 'stopped' }) }]);

  expect(await screen.findByText('Ritten delas inte med dig')).toBeOnTheScreen();
});

test('reports watching every 10 s', async () => {
  const { replayEvents, socketServer } = await renderLiveView();

  await replayEvents([{ afterMs: 20_000 }]);

  expect(socketServer.getMessages('watching')).toHaveLength(3);
});

test('shares the coordinates with their time', async () => {
  const { services, user } = await renderLiveView();

  await user.press(screen.getByRole('button', { name: 'Dela position' }));

  expect(services.shareSheet.sharedItems[0].message).toContain(
    'Senast kända position för Maja Åkesson kl. 08:12: 59.92000, 17.53000',
  );
});

test('opens the coordinates in the maps app', async () => {
  const { services, user } = await renderLiveView();

  await user.press(screen.getByRole('button', { name: 'Öppna i karta' }));

  expect(services.deepLinks.openedUrls).toEqual([
    'https://maps.apple.com/?ll=59.92000,17.53000&q=59.92000,17.53000',
  ]);
});
