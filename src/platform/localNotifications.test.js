import notifee, { EventType } from 'react-native-notify-kit';

import { createFakeClock } from '../../dev/fakes/clock';
import { createLocalNotifications } from './localNotifications';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const REMINDER = { id: 'plan', title: 'Blesi', body: 'Tölt i dag', data: { horseId: '7' } };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: REMINDER } };

async function setUpNotifications({ initialNotification = null } = {}) {
  const scheduledIds = [];
  notifee.cancelTriggerNotifications.mockImplementation(async () => scheduledIds.splice(0));
  notifee.createTriggerNotification.mockImplementation(async ({ id }) => scheduledIds.push(id));
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  const notifications = createLocalNotifications(createFakeClock(0));
  await notifee.getInitialNotification();
  const [emitEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return { notifications, scheduledIds, emitEvent, listener: jest.fn() };
}

function buildReminder(minute) {
  return { ...REMINDER, id: `minute-${minute}`, fireAtMs: minute * 60_000 };
}

test('skips a reminder whose time has passed', async () => {
  const { notifications, scheduledIds } = await setUpNotifications();

  await notifications.replaceScheduled([buildReminder(-1), buildReminder(5)]);

  expect(scheduledIds).toEqual(['minute-5']);
});

test('schedules only the 60 earliest reminders', async () => {
  const { notifications, scheduledIds } = await setUpNotifications();
  const reminders = Array.from({ length: 70 }, (_, index) => buildReminder(70 - index));

  await notifications.replaceScheduled(reminders);

  expect([scheduledIds[0], scheduledIds.at(-1)]).toEqual(['minute-1', 'minute-60']);
});

test('leaves nothing scheduled when cleared during a replacement', async () => {
  const { notifications, scheduledIds } = await setUpNotifications();

  await Promise.all([
    notifications.replaceScheduled([buildReminder(1), buildReminder(2)]),
    notifications.replaceScheduled([]),
  ]);

  expect(scheduledIds).toEqual([]);
});

test('delivers the launching press to the first listener', async () => {
  const initialNotification = { notification: REMINDER, pressAction: { id: 'default' } };
  const { notifications, listener } = await setUpNotifications({ initialNotification });

  notifications.onPress(listener);

  expect(listener.mock.calls).toEqual([[{ data: { horseId: '7' } }]]);
});

test('delivers the launching press once when it also arrives as an event', async () => {
  const initialNotification = { notification: REMINDER };
  const { notifications, listener, emitEvent } = await setUpNotifications({ initialNotification });
  notifications.onPress(listener);

  await emitEvent(PRESS_EVENT);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivers a press on a notification that was shown again', async () => {
  const { notifications, listener, emitEvent } = await setUpNotifications();
  notifications.onPress(listener);
  await emitEvent(PRESS_EVENT);
  await notifications.show(REMINDER);

  await emitEvent(PRESS_EVENT);

  expect(listener).toHaveBeenCalledTimes(2);
});

test('delivers a button press from the background as an action', async () => {
  const { notifications, listener, emitEvent } = await setUpNotifications();
  notifications.onAction(listener);

  await emitEvent({ type: EventType.ACTION_PRESS, detail: { pressAction: { id: 'continue' } } });

  expect(listener.mock.calls).toEqual([[{ actionId: 'continue' }]]);
});
