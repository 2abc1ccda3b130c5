import { createAccount, signInToDemoAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { generateEmail, openMailLink, requestLink } from '../support/signIn';

const LONG_NAME = 'thordis.gudmundsdottir.fra.eyjafjallajokli';

test('sign-in', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.launch();
  await phone.getByRole('button', t('account.continueWith.apple')).waitFor();
  await captureScreen('account-sign-in');

  await phone.setOnline(false);
  await phone.pressButton(t('account.continueWith.google'));
  await phone.getByText(t('errors.network')).waitFor();
  await captureScreen('account-sign-in-offline');
  await phone.setOnline(true);

  await phone.pressButton(t('account.continueWithEmail'));
  await captureScreen('account-email');
  await phone.chooseOption(t('account.signUp.option'));
  await phone.pressButton(t('account.signUp.action'));
  await captureScreen('account-email-errors');

  await phone.fillField(t('account.email'), generateEmail(LONG_NAME));
  await requestLink(phone, 'account.useLink');
  await captureScreen('account-link-sent');

  await phone.openLink('email-link?code=unknown');
  await phone.getByText(t('account.linkExpired.title')).waitFor();
  await captureScreen('account-link-expired');

  await phone.setOnline(false);
  await phone.openLink('email-link?code=offline');
  await phone.getByText(t('account.link.failure')).waitFor();
  await captureScreen('account-link-offline');

  await phone.stallRequests('/auth/email-link/preview');
  await phone.setOnline(true);
  await phone.getByRole('progressbar', t('common.loading')).waitFor();
  await captureScreen('account-link-loading', { isLoading: true });
});

test('a verification link on a signed-out phone', async ({ phone, captureScreen }) => {
  const { email } = await createAccount();
  await phone.launch();
  await openMailLink(phone, email);
  await phone.getByText(phone.t('account.link.title')).waitFor();
  await captureScreen('account-link-confirm');

  await phone.pressButton(phone.t('account.link.confirm'));
  await phone.getByText(phone.t('settings.password.revoked')).waitFor();
  await captureScreen('account-password-revoked');
});

test("another account's link", async ({ phone, captureScreen }) => {
  const { email } = await createAccount();
  await phone.launch(await signInToDemoAccount());
  await openMailLink(phone, email);
  await phone.getByText(phone.t('account.switch.title')).waitFor();
  await captureScreen('account-link-switch');
});
