import { QueryClient } from '@tanstack/react-query';

import { createFakeClock } from '../../../dev/fakes/clock';
import { createFakeApi } from '../../../test/createFakeApi';
import { createFakeAppState } from '../../../test/createFakeAppState';
import { createFakeSocketServer } from '../../../test/createFakeSocketServer';
import { createTestServices } from '../../../test/createTestServices';
import { buildPushMessage } from '../../../test/factories/notifications';
import { createRealtimeClient } from '../../realtime/createRealtimeClient';
import { createApiClient } from '../createApiClient';
import { queryKeys } from '../queryKeys';
import { createNotificationReceiver } from './createNotificationReceiver';

async function startReceiver(state = 'active') {
  const clock = createFakeClock();
  const fakeApi = createFakeApi();
  const server = createFakeSocketServer({ clock });
  const services = createTestServices({ clock, fakeApi, openSocket: server.openSocket });
  const appState = createFakeAppState();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const tokenSource = { getAccessToken: () => 'access-1' };
  const core = { services, tokenSource, queryClient, appState, api: createApiClient({ services }) };
  const receiver = createNotificationReceiver({ ...core, realtime: createRealtimeClient(core) });
  await clock.advanceAsync(10);
  appState.setState(state);
  queryClient.setQueryData(queryKeys.unreadNotificationCount, { unreadCount: 0 });
  queryClient.setQueryData(queryKeys.ownHorses, []);

  return {
    ...services,
    fakeApi,
    receiver,
    server,
    receiveMessage: message => server.replayEvents([{ message }]),
    isInvalidated: queryKey => queryClient.getQueryState(queryKey).isInvalidated,
    getPresentedTitles: () => ({
      banner: receiver.store.getState().bannerNotification?.title ?? null,
      local: services.localNotifications.getShown().map(({ title }) => title),
    }),
  };
}

test.each([
  ['active', { banner: 'Ny roll', local: [] }],
  ['background', { banner: null, local: ['Ny roll'] }],
])('presents a notification once in the %s state', async (state, expected) => {
  const { receiveMessage, getPresentedTitles } = await startReceiver(state);

  await receiveMessage(buildPushMessage({ title: 'Ny roll' }));

  expect(getPresentedTitles()).toEqual(expected);
});

test.each(['active', 'background'])('removes a withdrawn notification when %s', async state => {
  const { receiveMessage, getPresentedTitles } = await startReceiver(state);
  await receiveMessage(buildPushMessage({ key: 'like:1' }));

  await receiveMessage({ type: 'notificationWithdrawn', key: 'like:1' });

  expect(getPresentedTitles()).toEqual({ banner: null, local: [] });
});

test('does not replace a live ride banner with a like', async () => {
  const { receiveMessage, getPresentedTitles } = await startReceiver();
  await receiveMessage(buildPushMessage({ category: 'liveRides', title: 'Sara står stilla' }));

  await receiveMessage(buildPushMessage({ category: 'engagement' }));

  expect(getPresentedTitles().banner).toBe('Sara står stilla');
});

test('does not repeat a reminder that the phone schedules itself', async () => {
  const { receiveMessage, getPresentedTitles } = await startReceiver('background');

  await receiveMessage(buildPushMessage({ category: 'plan' }));

  expect(getPresentedTitles()).toEqual({ banner: null, local: [] });
});

test('invalidates the horses when a role notification arrives', async () => {
  const { receiveMessage, isInvalidated } = await startReceiver();

  await receiveMessage(buildPushMessage({ category: 'horses' }));

  expect(isInvalidated(queryKeys.ownHorses)).toBe(true);
});

test('invalidates the unread count after a reconnect', async () => {
  const { server, isInvalidated } = await startReceiver();

  await server.replayEvents([{ isDropped: true }, { afterMs: 1010 }]);

  expect(isInvalidated(queryKeys.unreadNotificationCount)).toBe(true);
});

test('marks a pressed local notification read', async () => {
  const { clock, fakeApi, localNotifications, receiveMessage } = await startReceiver('background');
  await receiveMessage(buildPushMessage({ id: '7' }));

  localNotifications.emitPress(localNotifications.getShown()[0]);
  await clock.advanceAsync(0);

  expect(fakeApi.getRequests('POST /notifications/7/read')).toHaveLength(1);
});

test('removes its local notifications when disposed', async () => {
  const { receiver, receiveMessage, getPresentedTitles } = await startReceiver('background');
  await receiveMessage(buildPushMessage());

  receiver.dispose();

  expect(getPresentedTitles().local).toEqual([]);
});
