import { test } from '../support/fixtures';

test('sign-in', async ({ phone, captureScreen }) => {
  await phone.launch();
  await captureScreen('account-sign-in');

  await phone.pressButton(phone.t('account.continueWithEmail'));
  await phone.pressButton(phone.t('account.signIn.action'));
  await captureScreen('account-email-errors');
});
