import { createAccount, signInToDemoAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { launchConnected, shareHorseWith } from '../support/notifications';

test('notification list', async ({ phone, captureScreen }) => {
  // Keeps the demo notifications unread.
  await phone.stallRequests('/notifications/read');
  await phone.launch(await signInToDemoAccount('elin'));
  await phone.getByRole('button', /, \d+ (olästa|unread)$/).waitFor();
  await captureScreen('notifications-bell');

  await phone.openLink('notifications');
  await captureScreen('notifications-list');

  await phone.setOnline(false);
  await captureScreen('notifications-offline');
});

test('first notification', async ({ phone, captureScreen }) => {
  const account = await createAccount({ language: phone.language });
  await launchConnected(phone, account);
  await phone.openLink('notifications');
  await captureScreen('notifications-empty');

  await phone.configureSimulation({ clockRate: 0 });
  await shareHorseWith(account, {
    ownerName: 'Aðalheiður Sigurbjörnsdóttir Hammarskiöld',
    horseName: 'Hrafnfaxi frá Syðri-Gegnishólum',
  });
  await phone.getByRole('button', phone.t('notifications.closeBanner')).waitFor();
  await captureScreen('notifications-banner');

  await phone.pressButton(phone.t('notifications.closeBanner'));
  await captureScreen('notifications-long-names');
});

test('notification settings', async ({ phone, captureScreen }) => {
  await phone.launch(await createAccount({ language: phone.language }));
  await phone.openLink('settings/notifications');
  await captureScreen('notifications-settings');

  await phone.getByText(phone.t('notifications.categories.events.title')).click();
  await phone.getByText(phone.t('notifications.settings.deliveryNote')).scrollIntoViewIfNeeded();
  await captureScreen('notifications-settings-end');

  await phone.pressButton(phone.t('common.back'));
  await phone.page.evaluate(() => window.preview.services.localNotifications.setPermitted(false));
  await phone.setOnline(false);
  await phone.openLink('settings/notifications');
  await captureScreen('notifications-settings-denied-offline');
});

for (const [name, link, apiPath] of [
  ['notifications', 'notifications', '/notifications'],
  ['notifications-settings', 'settings/notifications', '/me/notification-settings'],
]) {
  test(`${name} loading`, async ({ phone, captureScreen }) => {
    await phone.stallRequests(apiPath);
    await phone.launch(await signInToDemoAccount('elin'));
    await phone.openLink(link);
    await captureScreen(`${name}-loading`, { isLoading: true });
  });

  test(`${name} error`, async ({ phone, captureScreen }) => {
    await phone.failRequests(apiPath);
    await phone.launch(await signInToDemoAccount('elin'));
    await phone.openLink(link);
    await captureScreen(`${name}-error`);
  });
}
