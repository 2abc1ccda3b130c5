import { API_URL } from '../support/addresses';
import { test } from '../support/fixtures';
import { pickPhotos, waitForPickedPhoto } from '../support/photos';
import { recordRide } from '../support/record';
import { launchWithHorses, logSession } from '../support/sync';

const HORSE_NAMES = ['Álfadís frá Syðri-Gegnishólum í Flóahreppi', 'Glói'];
const NOT_FOUND_ERROR = { code: 'not_found', message: 'Injected rejection', details: null };

async function openSyncQueue(phone, visibleKey) {
  await phone.openLink('sync');
  await phone.getByText(phone.t(visibleKey)).first().waitFor();
  await phone.getByText(phone.t('sessions.quickLog.saved')).waitFor({ state: 'hidden' });
}

test('sync queue', async ({ phone, captureScreen }) => {
  await launchWithHorses(phone);
  await openSyncQueue(phone, 'sync.allSent.title');
  await captureScreen('sync-all-sent');

  await phone.setOnline(false);
  await logSession(phone, { photoCount: 2 });
  await logSession(phone);
  await openSyncQueue(phone, 'sync.summary.offline');
  await captureScreen('sync-offline');

  await phone.stallRequests('/media');
  await phone.setOnline(true);
  await openSyncQueue(phone, 'sync.statuses.uploading');
  await captureScreen('sync-uploading');
});

test('rejected session', async ({ phone, captureScreen }) => {
  const account = await launchWithHorses(phone, HORSE_NAMES);
  await phone.page.evaluate(
    path => window.preview.services.fileStorage.writeText(path, '{'),
    `users/${account.id}/outbox/0000000001-damaged.json`,
  );
  await phone.launch(account);
  await phone.page.route(`${API_URL}/sessions`, route =>
    route.fulfill({ status: 404, json: NOT_FOUND_ERROR }),
  );
  await logSession(phone);
  await phone.openTab('Profile');
  await phone.getByText(phone.t('sessions.quickLog.saved')).waitFor({ state: 'hidden' });
  await phone
    .getByText(phone.t('sessions.syncStatus.rejected'))
    .evaluate(mark => mark.scrollIntoView({ block: 'center' }));
  await captureScreen('sync-rejected-diary-row');

  await openSyncQueue(phone, 'sync.statuses.rejected');
  await captureScreen('sync-rejected');

  await phone.pressButton(phone.t('sync.discard.action'));
  await captureScreen('sync-discard');

  await phone.pressButton(phone.t('common.cancel'));
  await phone.pressButton(phone.t('sync.chooseHorse.action'));
  await captureScreen('sync-choose-horse');
});

test('photo picker', async ({ phone, captureScreen }) => {
  await launchWithHorses(phone);
  await phone.openLink('quick-log');
  await pickPhotos(phone, 2);
  await waitForPickedPhoto(phone, 2);
  await phone.pressButton(phone.t('photos.addPhotos'));
  await captureScreen('photos-source');

  await phone.page.evaluate(() => {
    window.preview.services.imagePicker.pickImages = () => Promise.reject({ code: 'denied' });
  });
  await phone.pressButton(phone.t('photos.takePhoto'));
  await phone.getByRole('button', phone.t('photos.pickerErrors.denied')).scrollIntoViewIfNeeded();
  await captureScreen('photos-denied');

  await phone.page.evaluate(() => {
    window.preview.services.imagePicker.pickImages = () => new Promise(() => {});
  });
  await phone.pressButton(phone.t('photos.addPhotos'));
  await phone.pressButton(phone.t('photos.chooseFromLibrary'));
  await captureScreen('photos-loading');
  await phone.pressButton(phone.t('common.close'));
});

test('photo grid and viewer', async ({ phone, captureScreen }) => {
  await launchWithHorses(phone);
  await phone.setOnline(false);
  await recordRide(phone);
  await pickPhotos(phone, 5);
  await waitForPickedPhoto(phone, 5);
  await phone.pressButton(phone.t('sessions.saveRide.save'));
  await phone.getByText(phone.t('sync.banner.offline')).waitFor();
  await phone.getByText(phone.t('sessions.saveRide.saved')).waitFor({ state: 'hidden' });
  await captureScreen('sync-banner');

  const tile = phone.getByRole('button', phone.t('photos.openPhoto', { number: 3, total: 5 }));
  await tile.scrollIntoViewIfNeeded();
  await captureScreen('photos-grid');

  await tile.click();
  await phone.getByRole('img', phone.t('photos.photoLabel', { number: 3, total: 5 })).waitFor();
  await captureScreen('photos-viewer');
});

test('photo that cannot be loaded', async ({ phone, captureScreen }) => {
  const account = await launchWithHorses(phone);
  await logSession(phone, { photoCount: 1 });
  await openSyncQueue(phone, 'sync.allSent.title');
  const { items } = await account.api.get(`/users/${account.id}/sessions`);
  await phone.failRequests('/media/**');
  await phone.launch(account);
  await phone.openLink(`sessions/${items[0].id}`);
  await phone.pressButton(phone.t('photos.openPhoto', { number: 1, total: 1 }));
  await phone.getByText(phone.t('photos.loadFailure.title')).waitFor();
  await captureScreen('photos-viewer-failure');
});

test('horse photo', async ({ phone, captureScreen }) => {
  await launchWithHorses(phone);
  await phone.openTab('Horses');
  await phone.pressButton(phone.t('horses.addHorse'));
  await pickPhotos(phone, 1, 'photos.addPhoto');
  await phone.pressButton(phone.t('photos.changePhoto'));
  await captureScreen('photos-single');
});
