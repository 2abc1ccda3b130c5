import { DEFAULT_GAIT_PROFILE } from '../src/recording/gaits';
import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createHorse } from './support/horses';
import {
  chooseSessionAction,
  createGpsRide,
  getSectionRow,
  waitUntilStored,
} from './support/sessions';

async function openSavedRide(phone, fields) {
  const account = await createAccount();
  const horse = await createHorse(account);
  const ride = await createGpsRide(account, { horseId: horse.id, ...fields });
  await phone.launch(account);
  await phone.openLink(`sessions/${ride.id}`);
  return { ride, getStoredRide: () => account.api.get(`/sessions/${ride.id}`) };
}

test(
  'offers only notes, photos and companions for editing',
  { tag: '@acceptance-2' },
  async ({ phone }) => {
    await openSavedRide(phone);

    await chooseSessionAction(phone, 'Redigera');

    await expect(phone.page.getByRole('textbox')).toHaveAccessibleName('Anteckning');
    await expect(phone.page.getByRole('radio')).toHaveCount(0);
    const buttonNames = await phone.page
      .getByRole('button')
      .evaluateAll(buttons => buttons.map(button => button.ariaLabel));
    expect(buttonNames).toEqual(['Stäng', 'Lägg till bilder', 'Lägg till ryttare', 'Spara']);
  },
);

test(
  'keeps the measurements when the notes are edited',
  { tag: '@acceptance-2' },
  async ({ phone }) => {
    const { ride, getStoredRide } = await openSavedRide(phone);

    await chooseSessionAction(phone, 'Redigera');
    await phone.fillField('Anteckning', 'Fin takt på grusvägen.');
    await phone.pressButton('Spara');

    await expect(phone.getByText('Fin takt på grusvägen.')).toBeVisible();
    await expect.poll(getStoredRide).toEqual({ ...ride, notes: 'Fin takt på grusvägen.' });
  },
);

test('corrects section 2 from trot to tölt', { tag: '@acceptance-3' }, async ({ phone }) => {
  const gaitProfile = { ...DEFAULT_GAIT_PROFILE, intermediateGait: 'trot' };
  const { ride, getStoredRide } = await openSavedRide(phone, { gaitProfile });
  await expect(getSectionRow(phone, 2)).toContainText('Trav');

  await getSectionRow(phone, 2).click();
  await phone.chooseOption('Tölt');
  await phone.pressButton('Spara rättning');

  await expect(getSectionRow(phone, 2)).toHaveAccessibleName(/^Avsnitt 2, Tölt, .*, Rättad$/);
  await expect.poll(getStoredRide).toMatchObject({
    sections: ride.sections.with(1, { ...ride.sections[1], gait: 'tolt', userCorrected: true }),
  });
});

test('corrects a sent ride after a restart offline', async ({ phone }) => {
  const { ride, getStoredRide } = await openSavedRide(phone);
  await waitUntilStored(phone, ride);
  await phone.setOnline(false);
  await phone.restart();
  await phone.openTab('Profile');
  await phone.openLink(`sessions/${ride.id}`);

  await getSectionRow(phone, 2).click();
  await phone.chooseOption('Trav');
  await phone.pressButton('Spara rättning');
  await phone.setOnline(true);

  await expect.poll(async () => (await getStoredRide()).sections[1].gait).toBe('trot');
});

test('scrolls to the sections from the menu', async ({ phone }) => {
  await openSavedRide(phone);

  await chooseSessionAction(phone, 'Rätta gångarter');

  await expect(getSectionRow(phone, 1)).toBeInViewport();
});

test('adds a companion found by search', async ({ phone }) => {
  const companion = await createAccount({ displayName: 'Þórdís Sällskapsdóttir' });
  const { getStoredRide } = await openSavedRide(phone);

  await chooseSessionAction(phone, 'Redigera');
  await phone.pressButton('Lägg till ryttare');
  await phone.fillField('Sök ryttare', ' sallskapsdottir ');
  await phone.getByRole('checkbox', 'Þórdís Sällskapsdóttir').click();
  await phone.pressButton('Klar');
  await phone.pressButton('Spara');

  await expect.poll(getStoredRide).toMatchObject({ companions: [{ id: companion.id }] });
});

test('makes a ride private', async ({ phone }) => {
  const { getStoredRide } = await openSavedRide(phone);

  await chooseSessionAction(phone, 'Ändra synlighet');
  await phone.chooseOption('Privat');
  await phone.pressButton('Spara');

  await expect.poll(getStoredRide).toMatchObject({ visibility: 'private' });
});

test('deletes a ride', async ({ phone }) => {
  const { getStoredRide } = await openSavedRide(phone);

  await chooseSessionAction(phone, 'Ta bort passet');
  await phone.pressButton('Ta bort');

  await expect.poll(() => getStoredRide().catch(error => error.status)).toBe(404);
});

test('renders only some of 360 sections', async ({ phone }) => {
  const legs = Array.from({ length: 360 }, (_, index) => ({
    durationS: 60,
    speedMs: index % 2 === 0 ? 1.5 : 3.5,
  }));

  await openSavedRide(phone, { legs });

  await expect(getSectionRow(phone, 12)).toBeAttached();
  await expect(getSectionRow(phone, 100)).toHaveCount(0);
});
