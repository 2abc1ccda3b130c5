import { screen } from '@testing-library/react-native';

import { createFakeLocalNotifications } from '../../../dev/fakes/localNotifications';
import { renderApp } from '../../../test/renderApp';

const renderSettings = options =>
  renderApp({
    path: 'settings/notifications',
    handlers: { 'GET /me/notification-settings': { disabledCategories: ['events'] } },
    ...options,
  });

test('shows a disabled category as off', async () => {
  await renderSettings();

  expect(await screen.findByRole('switch', { name: /Event/ })).not.toBeChecked();
});

test('moves a switch back and says why when the change is not stored', async () => {
  const { user } = await renderSettings();

  await user.press(await screen.findByRole('switch', { name: /Skoning/ }));

  expect(await screen.findByText(/Det här kräver internet/)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: /Skoning/, checked: true })).toBeOnTheScreen();
});

test('leads to the system settings when the permission is denied', async () => {
  const localNotifications = createFakeLocalNotifications();
  localNotifications.setPermitted(false);
  const { services, user } = await renderSettings({ localNotifications });

  await user.press(await screen.findByRole('button', { name: /Telefonen visar inga notiser/ }));

  expect(services.deepLinks.openedUrls).toEqual(['app-settings:']);
});
