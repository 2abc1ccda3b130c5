import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { addHorseMember, createHorse, launchHorseProfile } from './support/horses';
import { createGpsRide, createManualSession } from './support/sessions';

const FAST_TOLT_LEGS = [
  { durationS: 120, speedMs: 6 },
  { durationS: 60, speedMs: 1.5 },
  { durationS: 120, speedMs: 6 },
];

async function createCalibratedHorse(account) {
  const horse = await createHorse(account);
  const ride = await createGpsRide(account, { horseId: horse.id, legs: FAST_TOLT_LEGS });
  const sections = ride.sections
    .filter(({ gait }) => gait === 'canter')
    .map(({ idx }) => ({ idx, gait: 'tolt' }));
  await account.api.patch(`/sessions/${ride.id}/sections`, { sections });
  return horse;
}

const getDiaryRows = phone => phone.page.getByRole('button', { name: /^I dag · / });

test('a ride after an offline restart uses the calibrated speeds', async ({ phone }) => {
  const account = await createAccount();
  await createCalibratedHorse(account);
  await phone.launch(account);
  await phone.waitUntilCached('speedRanges');
  await phone.setOnline(false);
  await phone.restart();

  await phone.openTab('Record');
  await phone.pressButton('Starta');
  await phone.getByRole('button', 'Pausa').waitFor();
  await phone.advanceRide({ durationS: 60, speedMs: 5.6 });

  await expect(phone.getByText('Tölt')).toBeVisible();
});

test('a reset restores the default speed ranges', async ({ phone }) => {
  const account = await createAccount();
  await launchHorseProfile(phone, account, await createCalibratedHorse(account));

  await phone.pressButton('Återställ farterna');
  await phone.pressButton('Återställ');

  await expect(phone.getByRole('group', 'Tölt 7,2–16,2 km/h')).toBeVisible();
});

test('a fellow rider sees the speed ranges without the reset', async ({ phone }) => {
  const [owner, member] = await Promise.all([createAccount(), createAccount()]);
  const horse = await createCalibratedHorse(owner);
  await addHorseMember({ owner, horse, member, role: 'rider' });

  await launchHorseProfile(phone, member, horse);

  await expect(phone.getByText('Bygger på en rättad ritt')).toBeVisible();
  await expect(phone.getByRole('button', 'Återställ farterna')).toHaveCount(0);
});

test('weekly statistics of a horse that was never opened are there offline', async ({ phone }) => {
  const account = await createAccount();
  const horse = await createHorse(account);
  await createManualSession(account, { horseId: horse.id });
  await phone.launch(account);
  await phone.waitUntilCached('weeklyStatistics');
  await phone.setOnline(false);

  await launchHorseProfile(phone, account, horse);

  await expect(phone.getByRole('radio', 'Sträcka 6,0 km')).toBeVisible();
});

test('progress totals the sessions of the year', async ({ phone }) => {
  const account = await createAccount();
  const horse = await createHorse(account);
  await createManualSession(account, { horseId: horse.id });
  await createManualSession(account, { horseId: horse.id, distanceM: 2500 });
  await launchHorseProfile(phone, account, horse);

  await phone.chooseOption('Utveckling');
  await phone.chooseOption('År');

  await expect(phone.getByRole('group', 'Sträcka 8,5 km')).toBeVisible();
});

test.describe('diary', () => {
  test.beforeEach(async ({ phone }) => {
    const [owner, member] = await Promise.all([
      createAccount(),
      createAccount({ displayName: 'Liv Berg' }),
    ]);
    const horse = await createHorse(owner);
    await addHorseMember({ owner, horse, member, role: 'rider' });
    await createManualSession(owner, { horseId: horse.id, notes: 'Fin tölt' });
    await createManualSession(member, { horseId: horse.id, type: 'groundwork' });
    await launchHorseProfile(phone, owner, horse);
    await phone.chooseOption('Dagbok');
    await expect(getDiaryRows(phone)).toHaveCount(2);
  });

  for (const isOnline of [true, false]) {
    test(`search ignores case and accents ${isOnline ? 'online' : 'offline'}`, async ({
      phone,
    }) => {
      await phone.setOnline(isOnline);
      await phone.fillField('Sök i anteckningar', 'TOLT');
      await expect(getDiaryRows(phone)).toHaveText([/Tove Ek/]);
    });
  }

  test('the search field keeps its focus while it scrolls to the top', async ({ phone }) => {
    const field = phone.getByRole('searchbox', 'Sök i anteckningar');
    await phone.page.setViewportSize({ width: 320, height: 480 });
    await field.click();
    await expect.poll(async () => (await field.boundingBox()).y).toBeLessThan(200);
    await expect(field).toBeFocused();
  });

  test('filters by type', async ({ phone }) => {
    await phone.pressButton('Alla typer');
    await phone.chooseOption('Markarbete');
    await expect(getDiaryRows(phone)).toHaveText([/Markarbete/]);
  });

  test('filters by rider', async ({ phone }) => {
    await phone.pressButton('Alla ryttare');
    await phone.chooseOption('Liv Berg');
    await expect(getDiaryRows(phone)).toHaveText([/Liv Berg/]);
  });
});
