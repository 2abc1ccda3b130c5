import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { pickPhotos } from './support/photos';
import { launchWithHorse, rideLegs, startRide } from './support/record';
import { launchSettings, signInWithPassword } from './support/signIn';
import { launchWithHorses, logSession } from './support/sync';

async function signOutDespiteWarning(phone, warningPattern) {
  await phone.openLink('settings');
  await phone.pressButton('Logga ut');
  await expect(phone.page.getByRole('alertdialog')).toContainText(warningPattern);
  await phone.pressButton('Logga ut ändå');
  await phone.getByRole('heading', 'Hovtakt').waitFor();
}

test('the chosen language holds after a sign-out and a restart', async ({ phone }) => {
  await launchSettings(phone, await createAccount());

  await phone.chooseOption('English');
  await phone.pressButton('Sign out');
  await phone.pressButton('Yes, sign out');
  await phone.getByRole('heading', 'Hovtakt').waitFor();
  await phone.restart();

  await expect(phone.getByRole('button', 'Continue with e-mail')).toBeVisible();
});

test('a language chosen offline reaches the account later', async ({ phone }) => {
  const account = await createAccount();
  await launchSettings(phone, account);
  await phone.setOnline(false);

  await phone.chooseOption('English');
  await phone.getByRole('heading', 'Settings').waitFor();
  await phone.setOnline(true);

  await expect.poll(() => account.api.get('/me')).toMatchObject({ language: 'en' });
});

test('an unsent session survives a sign-out', async ({ phone }) => {
  const account = await launchWithHorses(phone);
  await phone.setOnline(false);
  await logSession(phone);

  await signOutDespiteWarning(phone, /1 sak är inte skickad/);
  await phone.setOnline(true);
  await signInWithPassword(phone, account);

  const listSessions = async () => (await account.api.get(`/users/${account.id}/sessions`)).items;
  await expect.poll(listSessions).toHaveLength(1);
});

test('an unsaved ride survives a sign-out', async ({ phone }) => {
  const { account } = await launchWithHorse(phone);
  await startRide(phone);
  await rideLegs(phone);

  await signOutDespiteWarning(phone, /en ritt som inte är sparad/);
  await signInWithPassword(phone, account);

  await expect(phone.getByRole('button', 'Spara ritten')).toBeVisible();
});

test('a new password signs out the other phone', async ({ phone, openPhone }) => {
  const account = await createAccount();
  const otherPhone = await openPhone();
  await otherPhone.launch();
  await signInWithPassword(otherPhone, account);
  await otherPhone.getByRole('heading', 'Flöde').waitFor();
  await launchSettings(phone, account);

  await phone.pressButton('Byt lösenord');
  await phone.fillField('Nuvarande lösenord', account.password);
  await phone.fillField('Nytt lösenord', 'ett nytt lösenord');
  await phone.pressButton('Spara lösenord');

  await expect(otherPhone.getByText(otherPhone.t('account.expired'))).toBeVisible();
});

test('each row opens its screen', async ({ phone }) => {
  const headingsByRow = {
    'Redigera profil': 'Redigera profil',
    Notisinställningar: 'Notisinställningar',
    'Blockerade ryttare': /^Blockerade/,
    Synkkö: 'Synkkö',
    'Importera ritter': /^Importera/,
    'Ladda ner mina data': 'Ladda ner mina data',
    Integritet: 'Integritet',
    'Radera konto': 'Radera konto',
  };
  await launchSettings(phone, await createAccount());

  for (const [row, heading] of Object.entries(headingsByRow)) {
    await phone.getByText(row).click();
    await expect(phone.getByRole('heading', heading)).toBeVisible();
    await phone.pressButton(/^(Tillbaka|Stäng)$/);
  }
});

test('a new profile photo shows before it is uploaded', async ({ phone }) => {
  await launchSettings(phone, await createAccount());
  await phone.stallRequests('/media');

  await phone.pressButton(/Redigera profil/);
  await pickPhotos(phone, 1, 'photos.addPhoto');
  await phone.getByRole('button', phone.t('photos.changePhoto')).waitFor();
  await phone.pressButton('Spara');

  await expect(phone.getByRole('button', /Redigera profil/).locator('img')).toHaveCount(1);
});
