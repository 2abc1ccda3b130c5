import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createHorse } from './support/horses';
import { launchConnected } from './support/notifications';
import { blockRider, buildUniqueName, confirmDialog, followRider } from './support/people';
import { createManualSession } from './support/sessions';

async function launchWithOtherRider(phone) {
  const account = await createAccount();
  const name = buildUniqueName('Þórdís');
  const rider = await createAccount({ displayName: name });
  await phone.launch(account);
  return { account, rider, name };
}

test('following a rider found by search reveals their diary', async ({ phone }) => {
  const { rider, name } = await launchWithOtherRider(phone);
  await createManualSession(rider, { horseId: (await createHorse(rider)).id });
  await phone.openTab('Profile');
  await phone.pressButton('Sök');
  await phone.fillField('Sök ryttare', name.replace('Þórdís', 'thordis'));
  await phone.getByText(name).click();
  await phone.getByRole('heading', 'Inga pass att visa').waitFor();

  await phone.pressButton(`Följ ${name}`);

  await expect(phone.getByRole('group', '45 min')).toBeVisible();
  await expect(phone.getByRole('group', 'Sträcka 6,0 km')).toBeVisible();
  await expect(phone.getByRole('button', '1 följare')).toBeVisible();
});

test('a horse followed from search appears in the following list', async ({ phone }) => {
  const { rider } = await launchWithOtherRider(phone);
  const horse = await createHorse(rider, { name: buildUniqueName('Glói') });
  await phone.openLink('search?kind=horses');
  await phone.fillField('Sök hästar', horse.name.replace('Glói', 'gloi'));

  await phone.pressButton(`Följ ${horse.name}`);
  await phone.openLink('profile');
  await phone.pressButton('1 följer');
  await phone.chooseOption('Hästar');

  await expect(phone.getByText(horse.name)).toBeVisible();
});

test('a horse is followed from its profile', async ({ phone }) => {
  const { rider } = await launchWithOtherRider(phone);
  const horse = await createHorse(rider);
  await phone.openLink(`horses/${horse.id}`);

  await phone.pressButton(`Följ ${horse.name}`);

  await expect(phone.getByRole('button', '1 följare')).toBeVisible();
});

test('a follow shows before the server answers', async ({ phone }) => {
  const { rider, name } = await launchWithOtherRider(phone);
  await phone.stallRequests('/users/*/follow');
  await phone.openLink(`riders/${rider.id}`);

  await phone.pressButton(`Följ ${name}`);

  await expect(phone.getByRole('button', `Följer ${name}, sluta följa`)).toBeVisible();
});

test('a failed follow is rolled back with a message', async ({ phone }) => {
  const { rider, name } = await launchWithOtherRider(phone);
  await phone.failRequests('/users/*/follow');
  await phone.openLink(`riders/${rider.id}`);

  await phone.pressButton(`Följ ${name}`);

  await expect(phone.getByText('Något gick fel. Försök igen om en stund.')).toBeVisible();
  await expect(phone.getByRole('button', `Följ ${name}`)).toBeVisible();
});

test('an unfollowed rider stays in the open following list', async ({ phone }) => {
  const account = await createAccount();
  await followRider(account, await createAccount({ displayName: 'Ylva Lund' }));
  await phone.launch(account);
  await phone.openLink(`riders/${account.id}/following`);

  await phone.pressButton('Följer Ylva Lund, sluta följa');

  await expect.poll(async () => (await account.api.get('/me/follows')).userIds).toEqual([]);
  await expect(phone.getByRole('button', 'Följ Ylva Lund')).toBeVisible();
});

test('the new-follower notification opens the follower', async ({ phone }) => {
  const account = await createAccount();
  await launchConnected(phone, account);

  await followRider(await createAccount({ displayName: 'Ylva Lund' }), account);
  await phone.getByText('Ylva Lund följer dig nu').click();

  await expect(phone.getByRole('heading', 'Ylva Lund')).toBeVisible();
});

test('a removed follower leaves the list', async ({ phone }) => {
  const { account, rider, name } = await launchWithOtherRider(phone);
  await followRider(rider, account);
  await phone.openLink(`riders/${account.id}/followers`);

  await phone.pressButton(`Ta bort ${name}`);
  await confirmDialog(phone, 'Ta bort följare');

  await expect(phone.getByRole('heading', 'Inga följare än')).toBeVisible();
});

test('a blocked rider disappears from search', async ({ phone }) => {
  const { name } = await launchWithOtherRider(phone);
  await phone.openLink('search');
  await phone.fillField('Sök ryttare', name);
  await phone.getByText(name).click();

  await phone.pressButton('Fler val');
  await phone.pressButton(`Blockera ${name}`);
  await confirmDialog(phone, 'Blockera');

  await expect(phone.getByRole('heading', 'Ingen ryttare hittades')).toBeVisible();
});

test('an unblocked rider leaves the list of blocked riders', async ({ phone }) => {
  const { account, rider, name } = await launchWithOtherRider(phone);
  await blockRider(account, rider);
  await phone.openLink('settings/blocked');

  await phone.pressButton(`Häv blockeringen av ${name}`);
  await confirmDialog(phone, 'Häv blockeringen');

  await expect(phone.getByRole('heading', 'Ingen är blockerad')).toBeVisible();
});

test('a rider is reported with a reason', async ({ phone }) => {
  const { rider } = await launchWithOtherRider(phone);
  await phone.openLink(`riders/${rider.id}`);
  await phone.pressButton('Fler val');
  await phone.pressButton('Anmäl ryttaren');

  await phone.chooseOption('En häst far illa');
  await phone.pressButton('Skicka anmälan');

  await expect(phone.getByText('Tack! Din anmälan är skickad.')).toBeVisible();
});
