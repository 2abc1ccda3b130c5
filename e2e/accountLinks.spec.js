import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  enterEmail,
  generateEmail,
  launchSettings,
  openMailLink,
  requestLink,
  signInWithPassword,
} from './support/signIn';

test('a new rider signs in by link', async ({ phone }) => {
  const email = generateEmail();
  await phone.launch();

  await enterEmail(phone, ` ${email.toUpperCase()} `);
  await requestLink(phone, 'account.useLink');
  await openMailLink(phone, email);
  await phone.fillField('Namn', 'Tove Ek');
  await phone.pressButton('Kom igång');

  await expect(phone.getByRole('heading', 'Flöde')).toBeVisible();
});

test('a forgotten password is replaced through a link', async ({ phone, openPhone }) => {
  const { email } = await createAccount();
  await phone.launch();

  await enterEmail(phone, email);
  await requestLink(phone, 'account.forgotPassword');
  await openMailLink(phone, email);
  await phone.fillField('Nytt lösenord', 'ett nytt lösenord');
  await phone.pressButton('Spara lösenord');
  await phone.getByText('Lösenordet är sparat').waitFor();

  const otherPhone = await openPhone();
  await otherPhone.launch();
  await signInWithPassword(otherPhone, { email, password: 'ett nytt lösenord' });
  await expect(otherPhone.getByRole('heading', 'Flöde')).toBeVisible();
});

test('a reset link that was requested in Settings leads back there', async ({ phone }) => {
  const account = await createAccount();
  await launchSettings(phone, account);

  await phone.pressButton('Byt lösenord');
  await phone.fillField('Nuvarande lösenord', 'en gissning');
  await requestLink(phone, 'account.forgotPassword');
  await openMailLink(phone, account.email);
  await phone.getByRole('heading', 'Välj lösenord').waitFor();
  await phone.fillField('Nytt lösenord', 'ett nytt lösenord');
  await phone.pressButton('Spara lösenord');

  await expect(phone.getByRole('heading', 'Inställningar')).toBeVisible();
});

test('a mistyped address is corrected and verified', async ({ phone }) => {
  const account = await createAccount();
  const email = generateEmail();
  await launchSettings(phone, account);

  await phone.pressButton(phone.t('settings.email.reminder'));
  await phone.fillField('E-postadress', email);
  await phone.fillField('Lösenord', account.password);
  await requestLink(phone, 'settings.email.changeAndSend');
  await openMailLink(phone, email);

  await expect(phone.getByText('Bekräftad adress')).toBeVisible();
  await expect(phone.getByText(email)).toBeVisible();
});

test('a used link is shown as expired', async ({ phone }) => {
  const account = await createAccount();
  await phone.launch(account);
  await openMailLink(phone, account.email);
  await phone.getByText('Adressen är bekräftad').waitFor();

  await openMailLink(phone, account.email);

  await expect(phone.getByRole('heading', 'Länken gäller inte längre')).toBeVisible();
});

test("another account's link switches account after a confirmation", async ({ phone }) => {
  const otherAccount = await createAccount({ displayName: 'Moa Lund' });
  await phone.launch(await createAccount());

  await openMailLink(phone, otherAccount.email);
  await phone.pressButton('Byt konto');
  await phone.getByRole('heading', 'Välj lösenord').waitFor();
  await phone.openLink('settings');

  await expect(phone.getByText('Moa Lund')).toBeVisible();
});
