import { createAccount } from './support/accounts';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { createHorse } from './support/horses';
import { typeDeletionWord } from './support/privacy';
import { createManualSession } from './support/sessions';
import { enterEmail, launchSettings, openMailLink, requestLink } from './support/signIn';

async function deleteAccount(phone) {
  await phone.pressButton('Radera konto');
  await typeDeletionWord(phone, ' radera ');
  await phone.pressButton('Radera för alltid');
  await phone.getByRole('dialog', 'Ditt konto är raderat').waitFor();
}

const listStoredKeys = (phone, account) =>
  phone.page.evaluate(id => Object.keys(localStorage).filter(key => key.includes(id)), account.id);

test(
  'after a deletion the same address signs in to an empty app',
  { tag: '@acceptance-12' },
  async ({ phone }) => {
    const account = await createAccount();
    const horse = await createHorse(account);
    await createManualSession(account, { horseId: horse.id });
    await phone.launch(account);
    await phone.openTab('Profile');
    await phone.pressButton('Inställningar');

    await deleteAccount(phone);
    await phone.pressButton('Klar');
    await enterEmail(phone, account.email);
    await requestLink(phone, 'account.useLink');
    await openMailLink(phone, account.email);
    await phone.fillField('Namn', 'Tove Ny');
    await phone.pressButton('Kom igång');

    await phone.openTab('Horses');
    await expect(phone.getByRole('heading', 'Ingen häst än')).toBeVisible();
    await phone.openTab('Profile');
    await expect(phone.getByRole('heading', 'Inga pass att visa')).toBeVisible();
  },
);

test('another word does not confirm the deletion', async ({ phone }) => {
  await launchSettings(phone, await createAccount());
  await phone.pressButton('Radera konto');

  await typeDeletionWord(phone, 'rader');

  await expect(phone.getByRole('button', 'Radera för alltid')).toBeDisabled();
});

test('the phone is wiped although the response to the deletion is lost', async ({ phone }) => {
  const account = await createAccount();
  await launchSettings(phone, account);
  await phone.waitUntilCached('Tove Ek');
  await phone.page.route(`${API_URL}/me`, async route => {
    await route.fetch();
    await route.abort();
  });

  await deleteAccount(phone);

  expect(await listStoredKeys(phone, account)).toEqual([]);
});

test('the export opens the share sheet', async ({ phone }) => {
  await launchSettings(phone, await createAccount());

  await phone.pressButton('Ladda ner mina data');
  await phone.pressButton('Ladda ner');

  await expect
    .poll(() => phone.page.evaluate(() => window.preview.services.shareSheet.sharedItems))
    .toMatchObject([{ fileName: 'hovtakt-mina-data.zip' }]);
});
