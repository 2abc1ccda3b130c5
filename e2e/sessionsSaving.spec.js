import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createHorse } from './support/horses';
import { endRide, readRideJournal, recordRide, rideLegs } from './support/record';
import { getSectionRow } from './support/sessions';

async function launchWithDiary(phone) {
  const account = await createAccount();
  const horse = await createHorse(account);
  await phone.launch(account);
  const listSessions = async () => (await account.api.get(`/horses/${horse.id}/sessions`)).items;
  return { account, horse, listSessions };
}

test('shows a quick log on the horse profile', { tag: '@acceptance-1' }, async ({ phone }) => {
  const { horse, listSessions } = await launchWithDiary(phone);

  await phone.openTab('Record');
  await phone.pressButton('Logga pass');
  await phone.fillField('Tid, min', '45');
  await phone.fillField('Sträcka, km', '6');
  await phone.pressButton('Spara pass');

  await expect.poll(listSessions).toMatchObject([{ durationS: 2700, distanceM: 6000 }]);
  await phone.openLink(`horses/${horse.id}`);
  await expect(phone.getByRole('radio', 'Pass 1')).toBeVisible();
  await expect(phone.getByRole('radio', 'Sträcka 6,0 km')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: /Ridpass.*6,0 km.*45 min/ })).toBeVisible();
});

test('saves a recorded ride and opens it', async ({ phone }) => {
  const { listSessions } = await launchWithDiary(phone);
  await recordRide(phone);

  await phone.fillField('Anteckning', 'Pigg och framåt.');
  await phone.pressButton('Spara ritt');

  await expect(phone.getByRole('img', 'Karta över ritten')).toBeVisible();
  await expect.poll(listSessions).toMatchObject([{ source: 'gps', notes: 'Pigg och framåt.' }]);
});

test('saves a ride on a horse that is added from Save ride', async ({ phone }) => {
  const { account, horse } = await launchWithDiary(phone);
  await recordRide(phone);
  await phone.fillField('Anteckning', 'Pigg och framåt.');
  await expect.poll(() => readRideJournal(phone, account.id)).toContain('Pigg och framåt.');
  await account.api.delete(`/horses/${horse.id}`);
  await phone.restart();
  await phone.pressButton('Spara ritten');

  await phone.pressButton('Lägg till häst');
  await phone.fillField('Namn', 'Glói');
  await phone.chooseOption('Valack');
  await phone.pressButton('Spara');
  await phone.pressButton('Spara ritt');

  await expect
    .poll(async () => (await account.api.get(`/users/${account.id}/sessions`)).items)
    .toMatchObject([{ horse: { name: 'Glói' }, notes: 'Pigg och framåt.' }]);
});

test('keeps the draft of a ride through an app kill', async ({ phone }) => {
  await launchWithDiary(phone);
  await recordRide(phone);
  await phone.fillField('Anteckning', 'Pigg och framåt.');
  await getSectionRow(phone, 1).click();
  await phone.chooseOption('Trav');
  await phone.pressButton('Spara rättning');
  await expect(getSectionRow(phone, 1)).toContainText('Trav');
  await phone.pressButton('Stäng');

  await phone.restart();
  await phone.openTab('Record');
  await phone.pressButton('Spara ritten');

  await expect(phone.getByRole('textbox', 'Anteckning')).toHaveValue('Pigg och framåt.');
  await expect(getSectionRow(phone, 1)).toContainText('Trav');
});

test('saves both parts of a ride that was ended by mistake', async ({ phone }) => {
  const { listSessions } = await launchWithDiary(phone);
  await recordRide(phone, [{ durationS: 120, speedMs: 3.5 }]);

  await phone.pressButton('Fortsätt ritten');
  await phone.getByRole('button', 'Pausa').waitFor();
  await rideLegs(phone, [{ durationS: 60, speedMs: 6 }]);
  await endRide(phone);
  await phone.pressButton('Spara ritt');

  await expect
    .poll(listSessions)
    .toMatchObject([{ gaitRuns: [{ gait: 'tolt' }, { gait: 'canter' }] }]);
});
