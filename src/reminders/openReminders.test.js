import { waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { createFakeApi } from '../../test/createFakeApi';
import { createTestServices } from '../../test/createTestServices';
import { buildHorse, HORSE_ID } from '../../test/factories/horses';
import { buildPlanCalendar, buildReminder, PLAN_ITEM_ID } from '../../test/factories/plan';
import { buildMe, USER_ID } from '../../test/factories/users';
import { createApiClient } from '../data/createApiClient';
import { createQueryClient } from '../data/queryCache';
import { queryKeys } from '../data/queryKeys';
import { openReminders } from './openReminders';

const TICK_ENTRY = {
  kind: 'setPlanTick',
  status: 'pending',
  payload: { itemId: PLAN_ITEM_ID, weekStart: '2027-01-11', isDone: true },
};

let queryClient;
let reminders;

beforeEach(() => {
  queryClient = createQueryClient();
});

afterEach(async () => {
  await reminders.dispose();
  queryClient.clear();
});

const waitUntilFetched = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

async function startReminders(items = [buildReminder()]) {
  const fakeApi = createFakeApi({
    'GET /plans': buildPlanCalendar(),
    'GET /reminders': { items },
    'PATCH /me': buildMe(),
  });
  const services = createTestServices({ fakeApi });
  const { localNotifications } = services;
  jest.spyOn(localNotifications, 'requestPermission');
  const outbox = { store: createStore(() => []) };
  const api = createApiClient({ services });
  const options = { services, api, queryClient, userId: USER_ID, outbox };
  reminders = await openReminders(options);
  await waitUntilFetched();
  return { ...options, options, fakeApi, localNotifications };
}

test('schedules each reminder as a local notification with its link', async () => {
  const { localNotifications } = await startReminders();

  expect(localNotifications.getScheduled()).toEqual([
    {
      id: 'plan:2027-01-15',
      title: 'Dagens pass med Hrafna',
      body: 'Töltpass, 40 min',
      fireAtMs: Date.parse('2027-01-15T08:00:00+01:00'),
      data: { url: `hovtakt://plan?horseId=${HORSE_ID}` },
    },
  ]);
});

test('an unsent tick cancels the reminder', async () => {
  const { localNotifications, outbox } = await startReminders();

  outbox.store.setState([TICK_ENTRY], true);

  expect(localNotifications.getScheduled()).toEqual([]);
});

test.each([
  ['with another unticked item', [PLAN_ITEM_ID, 'other-item']],
  ['for shoeing', []],
])('an unsent tick keeps a reminder %s', async (_, planItemIds) => {
  const { localNotifications, outbox } = await startReminders([buildReminder({ planItemIds })]);

  outbox.store.setState([TICK_ENTRY], true);

  expect(localNotifications.getScheduled()).toHaveLength(1);
});

test('a changed horse reschedules the reminders', async () => {
  queryClient.setQueryData(queryKeys.ownHorses, [buildHorse()]);
  const { fakeApi, localNotifications } = await startReminders([]);
  fakeApi.handlers['GET /reminders'] = { items: [buildReminder({ id: 'shoeing' })] };

  queryClient.setQueryData(queryKeys.ownHorses, [buildHorse({ shoeingDueDate: '2027-01-18' })]);
  await waitUntilFetched();

  expect(localNotifications.getScheduled()).toMatchObject([{ id: 'shoeing' }]);
});

test('a reminder that has fired is not scheduled again in a later time zone', async () => {
  const { fakeApi, localNotifications, services } = await startReminders();
  services.clock.setSystemTime(Date.parse('2027-01-15T07:30:00Z'));
  const items = [buildReminder({ fireAt: '2027-01-15T08:00:00Z' })];
  fakeApi.handlers['GET /reminders'] = { items };

  await queryClient.invalidateQueries({ queryKey: queryKeys.reminders });

  expect(localNotifications.getScheduled()).toEqual([]);
});

test('dispose cancels the scheduled reminders', async () => {
  const { localNotifications } = await startReminders();

  await reminders.dispose();

  expect(localNotifications.getScheduled()).toEqual([]);
});

test('does not request the permission before there is a reminder', async () => {
  const { localNotifications } = await startReminders([]);

  expect(localNotifications.requestPermission).not.toHaveBeenCalled();
});

test('requests the permission once across restarts', async () => {
  const { localNotifications, options } = await startReminders();

  await reminders.dispose();
  reminders = await openReminders(options);

  expect(localNotifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('sends the time zone of the phone when the account has another', async () => {
  const { fakeApi } = await startReminders();

  queryClient.setQueryData(queryKeys.me, buildMe({ timeZone: 'Atlantic/Reykjavik' }));

  await waitFor(() =>
    expect(fakeApi.getRequests('PATCH /me')).toMatchObject([
      { body: { timeZone: 'Europe/Stockholm' } },
    ]),
  );
});
