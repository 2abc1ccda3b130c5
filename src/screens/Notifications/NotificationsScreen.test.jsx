import { screen, waitFor } from '@testing-library/react-native';

import { buildNotification } from '../../../test/factories/notifications';
import { renderApp } from '../../../test/renderApp';

function renderNotifications(overrides) {
  let isRead = false;
  return renderApp({
    path: 'notifications',
    handlers: {
      'GET /notifications': () => ({
        items: [buildNotification({ isRead, ...overrides })],
        nextCursor: null,
      }),
      'GET /notifications/unread-count': () => ({ unreadCount: isRead ? 0 : 1 }),
      'POST /notifications/read': () => {
        isRead = true;
        return null;
      },
    },
  });
}

test('marks notifications read up to the newest one shown', async () => {
  const { fakeApi } = await renderNotifications({ createdAt: '2027-01-14T06:30:00.123456Z' });

  await waitFor(() =>
    expect(fakeApi.getRequests('POST /notifications/read').map(({ body }) => body)).toEqual([
      { until: '2027-01-14T06:30:00.123456Z' },
    ]),
  );
});

test('keeps the unread mark for the rest of the visit', async () => {
  const { fakeApi } = await renderNotifications();

  await waitFor(() => expect(fakeApi.getRequests('GET /notifications')).toHaveLength(2));

  expect(await screen.findByRole('button', { name: /^Oläst, Sara/ })).toBeOnTheScreen();
});

test('opens the subject of a pressed notification', async () => {
  const { user } = await renderNotifications({ url: 'hovtakt://settings/notifications' });

  await user.press(await screen.findByRole('button', { name: /Sara lade till dig/ }));

  expect(await screen.findByRole('heading', { name: 'Notisinställningar' })).toBeOnTheScreen();
});
