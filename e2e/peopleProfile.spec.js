import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createHorse } from './support/horses';
import { buildUniqueName, confirmDialog, createStable, launchProfileSetup } from './support/people';
import { pickPhotos } from './support/photos';
import { createManualSession } from './support/sessions';

test('a new rider adds their stable during the profile setup', async ({ phone }) => {
  const stableName = buildUniqueName('Vindås');
  await launchProfileSetup(phone);

  await phone.fillField('Namn', 'Tove Ek');
  await phone.pressButton('Stall (valfritt): Välj stall');
  await phone.fillField('Sök stall eller ort', stableName);
  await phone.pressButton('Lägg till ett nytt stall');
  await phone.fillField('Ort eller landskap', 'Halland');
  await phone.pressButton('Skapa stall');
  await phone.pressButton('Kom igång');
  await phone.openTab('Profile');

  await expect(phone.getByText(`${stableName} · Halland`)).toBeVisible();
});

test('the profile setup offers to sign out', async ({ phone }) => {
  await launchProfileSetup(phone);

  await phone.pressButton('Logga ut');

  await expect(phone.getByRole('button', 'Fortsätt med e-post')).toBeVisible();
});

test('an edited name and photo are saved', async ({ phone }) => {
  const account = await createAccount();
  await phone.launch(account);
  await phone.openTab('Profile');
  await phone.pressButton('Redigera profil');

  await phone.fillField('Namn', 'Tove Ekberg');
  await pickPhotos(phone, 1, 'photos.addPhoto');
  await phone.getByRole('button', phone.t('photos.changePhoto')).waitFor();
  await phone.pressButton('Spara');

  await expect(phone.getByRole('heading', 'Tove Ekberg')).toBeVisible();
  await expect.poll(async () => (await account.api.get('/me')).photo).not.toBeNull();
});

test('a profile that was never opened shows totals and diary offline', async ({ phone }) => {
  const account = await createAccount();
  const session = await createManualSession(account, { horseId: (await createHorse(account)).id });
  await phone.launch(account);
  await phone.waitUntilCached('allTime');
  await phone.waitUntilCached(session.id);
  await phone.setOnline(false);

  await phone.restart();
  await phone.openTab('Profile');

  await expect(phone.getByRole('group', 'Sträcka 6,0 km')).toBeVisible();
  await expect(phone.getByRole('group', '45 min')).toBeVisible();
});

test('a rider finds a stable, joins it and sees its members', async ({ phone }) => {
  const stable = await createStable([await createAccount({ displayName: 'Ylva Lund' })]);
  await phone.launch(await createAccount());
  await phone.openTab('Profile');
  await phone.pressButton('Hitta ditt stall');
  await phone.fillField('Sök stall eller ort', stable.name);
  await phone.getByText(stable.name).click();

  await phone.pressButton('Gå med i stallet');

  await expect(phone.getByText('Halland · 2 ryttare')).toBeVisible();
  await expect(phone.getByText('Ylva Lund')).toBeVisible();
});

test('leaving the stable leads to the stable search', async ({ phone }) => {
  const account = await createAccount();
  await createStable([account]);
  await phone.launch(account);
  await phone.openLink('stables');

  await phone.pressButton('Lämna');
  await confirmDialog(phone, 'Lämna stallet');

  await expect(phone.getByRole('heading', 'Hitta ditt stall')).toBeVisible();
});
