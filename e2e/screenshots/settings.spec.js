import { createAccount, signInToDemoAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { launchSettings, openMailLink } from '../support/signIn';
import { launchWithHorses, logSession } from '../support/sync';

test('settings', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await launchSettings(phone, await signInToDemoAccount());
  await captureScreen('settings');

  await phone.page.getByText(/^Hovtakt \d/).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');

  await phone.pressButton(t('settings.signOut.action'));
  await captureScreen('settings-sign-out');
});

test('an unverified account with unsent work', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await launchWithHorses(phone);
  await phone.openLink('settings/password');
  await phone.fillField(t('settings.password.current'), 'en gissning');
  await phone.fillField(t('settings.password.new'), 'ett nytt lösenord');
  await phone.pressButton(t('settings.password.save'));
  await phone.getByText(t('errors.wrong_password')).waitFor();
  await captureScreen('settings-password');

  await phone.setOnline(false);
  await logSession(phone);
  await phone.openLink('settings');
  await phone.page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen('settings-unverified-offline');

  await phone.pressButton(t('settings.signOut.action'));
  await captureScreen('settings-sign-out-unsent');
  await phone.pressButton(t('common.cancel'));

  await phone.pressButton(t('settings.email.reminder'));
  await phone.fillField(t('account.email'), 'tove@example.com');
  await captureScreen('settings-email');
});

test('an account without a password', async ({ phone, captureScreen }) => {
  const { t } = phone;
  const { email } = await createAccount();
  await phone.launch();
  await openMailLink(phone, email);
  await phone.pressButton(t('account.link.confirm'));
  await phone.getByText(t('settings.password.revoked')).waitFor();

  await phone.openLink('settings/password');
  await phone.getByText(t('settings.password.missingTitle')).waitFor();
  await captureScreen('settings-password-missing');
});
