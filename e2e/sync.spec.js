import { expect, test } from './support/fixtures';
import { pickPhotos, waitForPickedPhoto } from './support/photos';
import { readRideJournal, recordRide } from './support/record';
import { launchWithHorses, logSession } from './support/sync';

async function listSessionsAfterSync(phone, account) {
  await phone.openLink('sync');
  await expect(phone.getByText('Allt är skickat')).toBeVisible();
  return (await account.api.get(`/users/${account.id}/sessions`)).items;
}

async function recordRideWithPhotos(phone, photoCount) {
  await recordRide(phone);
  await pickPhotos(phone, photoCount);
  await waitForPickedPhoto(phone, photoCount);
}

async function saveRide(phone) {
  await phone.pressButton('Spara ritt');
  await expect(phone.getByText('Ritten är sparad')).toBeVisible();
}

async function restartApp(phone) {
  await phone.restart();
  await phone.page.getByRole('heading').first().waitFor();
}

test(
  'uploads both photos of a ride saved offline',
  { tag: '@acceptance-11' },
  async ({ phone }) => {
    const account = await launchWithHorses(phone);
    await phone.setOnline(false);
    await recordRideWithPhotos(phone, 2);
    await saveRide(phone);
    await expect(phone.getByText('Sparat i telefonen. Skickas när du har täckning.')).toBeVisible();

    await phone.setOnline(true);

    const sessions = await listSessionsAfterSync(phone, account);
    expect(sessions).toMatchObject([{ photos: [{ width: 1200 }, { width: 1200 }] }]);
  },
);

test('sends a session saved offline once after a restart', async ({ phone }) => {
  const account = await launchWithHorses(phone);
  await phone.setOnline(false);
  await logSession(phone, { photoCount: 1 });
  await restartApp(phone);
  await phone.openLink('sync');
  await expect(phone.getByText('Hrafna · i dag · 45 min')).toBeVisible();

  await phone.setOnline(true);

  const sessions = await listSessionsAfterSync(phone, account);
  expect(sessions).toMatchObject([{ durationS: 2700, photos: [{ width: 1200 }] }]);
});

test("keeps an unsaved ride's photo through a restart", async ({ phone }) => {
  const account = await launchWithHorses(phone);
  await recordRideWithPhotos(phone, 1);
  await expect.poll(() => readRideJournal(phone, account.id)).toContain('"photos":[{');
  await restartApp(phone);
  await phone.openLink('save-ride');
  await waitForPickedPhoto(phone, 1);

  await saveRide(phone);

  const sessions = await listSessionsAfterSync(phone, account);
  expect(sessions).toMatchObject([{ photos: [{ width: 1200 }] }]);
});

test('opens the viewer at the tapped photo and pages on', async ({ phone }) => {
  await launchWithHorses(phone);
  await recordRideWithPhotos(phone, 3);
  await saveRide(phone);

  await phone.pressButton('Visa bild 2 av 3');
  await phone.pressButton('Nästa bild');

  await expect(phone.getByText('3 av 3')).toBeVisible();
  await expect(phone.getByRole('img', 'Bild 3 av 3')).toBeInViewport({ ratio: 0.9 });
});
