import { randomUUID } from 'node:crypto';

import { createAccount } from './support/accounts';
import { createChallenge, tagCompanion } from './support/challenges';
import { expect, test } from './support/fixtures';
import { createHorse } from './support/horses';
import { launchConnected } from './support/notifications';
import { chooseSessionAction, createManualSession } from './support/sessions';

const getTotal = phone => phone.getByRole('group', /km tillsammans$/);

test(
  'adds a tagged ride once a horse is chosen',
  { tag: '@acceptance-9' },
  async ({ phone, openPhone }) => {
    const companionName = `Tove ${randomUUID().slice(0, 8)}`;
    const companion = await createAccount({ displayName: companionName });
    await createHorse(companion, { name: 'Blesi' });
    const rider = await createAccount({ displayName: 'Ylva Strand' });
    const horse = await createHorse(rider);
    const ride = await createManualSession(rider, { horseId: horse.id, distanceM: 7200 });
    const challengeId = await createChallenge(rider, { participants: [companion] });
    await launchConnected(phone, companion);
    await phone.openLink(`challenges/${challengeId}`);

    const riderPhone = await openPhone();
    await riderPhone.launch(rider);
    await riderPhone.openLink(`sessions/${ride.id}`);
    await chooseSessionAction(riderPhone, 'Redigera');
    await riderPhone.pressButton('Lägg till ryttare');
    await riderPhone.fillField('Sök ryttare', companionName);
    await riderPhone.getByRole('checkbox', companionName).click();
    await riderPhone.pressButton('Klar');
    await riderPhone.pressButton('Spara');
    await expect(phone.getByText('Ylva Strand taggade dig på en ritt, 7,2 km')).toBeVisible();
    await expect(getTotal(phone)).toHaveAccessibleName('0,0 km tillsammans');
    await phone.pressButton('Blesi');

    await expect(getTotal(phone)).toHaveAccessibleName('7,2 km tillsammans');
  },
);

test('counts a tag from the feed for the horse of a rider in no challenge', async ({ phone }) => {
  const account = await createAccount();
  const horse = await createHorse(account, { name: 'Blesi' });
  await tagCompanion(account);
  await phone.launch(account);

  await phone.getByText('Välj häst för 7,2 km').click();
  await phone.pressButton('Blesi');
  await phone.getByText('7,2 km är inräknade').waitFor();

  await phone.openLink(`horses/${horse.id}`);
  await expect(phone.getByRole('radio', 'Sträcka 7,2 km')).toBeVisible();
});

test('removes a declined tag', async ({ phone }) => {
  const account = await createAccount();
  await tagCompanion(account);
  await phone.launch(account);
  await phone.openLink('companion-tags');
  await phone.getByRole('heading', 'Taggade ritter').waitFor();

  await phone.pressButton('Jag var inte med');
  await phone.pressButton('Ta bort');

  await expect(phone.getByRole('heading', 'Inget väntar på svar')).toBeVisible();
});

test('creates a challenge for a chosen club', async ({ phone }) => {
  await phone.launch(await createAccount());
  await phone.openLink('challenges');

  await phone.pressButton('Ny utmaning');
  await phone.fillField('Namn', 'Fjällmilen');
  await phone.pressButton('Lägg till klubb');
  await phone.page.getByRole('dialog').locator('input').fill('norrsken');
  await phone.pressButton(/Stall Norrsken/);
  await phone.pressButton('Skapa utmaning');

  await expect(phone.getByText('För en klubb')).toBeVisible();
});

test('counts earlier sessions on joining', async ({ phone }) => {
  const account = await createAccount();
  await createManualSession(account, { horseId: (await createHorse(account)).id });
  const challengeId = await createChallenge(account);
  await phone.launch(account);
  await phone.openLink(`challenges/${challengeId}`);

  await phone.pressButton('Gå med');
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Gå med' }).click();

  await expect(phone.getByRole('button', 'Plats 1, Du, 6,0 km')).toBeVisible();
});

test('empties the leaderboard when the last rider leaves', async ({ phone }) => {
  const account = await createAccount();
  const challengeId = await createChallenge(account, { participants: [account] });
  await phone.launch(account);
  await phone.openLink(`challenges/${challengeId}`);

  await phone.pressButton('Fler val');
  await phone.pressButton('Lämna utmaningen');
  await phone.pressButton('Lämna');

  await expect(phone.getByRole('heading', 'Inga ryttare än')).toBeVisible();
});
