import { randomUUID } from 'node:crypto';

import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createHorse, launchHorseProfile } from './support/horses';

const MARKS = '7,5 8,0 8,0 8,0 8,0 8,0 9,0 7,0 8,5 8,0 9,5 9,0 8,5 8,0 9,0 8,5 7,5'.split(' ');

async function launchMeritsTab(phone, { assessment } = {}) {
  const account = await createAccount();
  const horse = await createHorse(account);
  if (assessment) {
    await account.api.put(`/horses/${horse.id}/assessments/${randomUUID()}`, assessment);
  }
  await launchHorseProfile(phone, account, horse);
  await phone.chooseOption('Meriter');
}

test('a new result becomes the best score of its discipline', async ({ phone }) => {
  await launchMeritsTab(phone);

  await phone.pressButton('Lägg till resultat');
  await phone.fillField('Tävling', 'Vintertölten');
  await phone.fillField('Poäng', '6,43');
  await phone.chooseOption('V2');
  await phone.pressButton('Spara');

  await expect(phone.getByRole('group', 'Bästa poäng 6,43')).toBeVisible();
});

test('one tap a trait gives an assessment its total', async ({ phone }) => {
  await launchMeritsTab(phone);

  await phone.pressButton('Lägg till avelsbedömning');
  await phone.pressButton('Knappa in delbetygen');
  for (const mark of MARKS) {
    await phone.pressButton(mark);
  }
  await phone.pressButton('Spara');

  await expect(phone.page.getByRole('button', { name: 'Totalt 8,45' })).toBeVisible();
});

test('deleting an assessment returns to the merits', async ({ phone }) => {
  await launchMeritsTab(phone, {
    assessment: { date: '2009-06-01', conformationParts: {}, ridingParts: {}, publishedTotal: 8.1 },
  });

  await phone.page.getByRole('button', { name: 'Totalt 8,10' }).click();
  await phone.pressButton('Redigera');
  await phone.pressButton('Ta bort bedömningen');
  await phone.pressButton('Ta bort');

  await expect(phone.getByText('Ingen avelsbedömning än')).toBeVisible();
});
