import { randomUUID } from 'node:crypto';

import { createAccount, signInToDemoAccount } from '../support/accounts';
import {
  createOwnerAndFollower,
  createTreatCache,
  HINT,
  launchWithStoppedClock,
  LEG_TO_CACHE,
} from '../support/caches';
import { expect, test } from '../support/fixtures';
import { startProgramRide } from '../support/programs';
import { startRide } from '../support/record';

// The preview's simulated oval.
const OVAL_POINT = { lat: 59.9213, lng: 17.5306 };
const LONG_NAME = 'Hrafnhildur Snæfríður Þórsdóttir-Guðmundsdóttir';
const LONG_HINT =
  'Följ stengärdsgården förbi det övergivna torpet, sväng vid den kluvna tallen och leta efter en röd plåtburk i sadelhöjd. Stäng locket ordentligt, för grävlingen har lärt sig var den står.';

async function openCacheList(phone, account) {
  await phone.launch(account ?? (await signInToDemoAccount()));
  await phone.openLink('treat-caches');
}

const openCache = (phone, hint) => phone.page.getByRole('button', { name: hint }).click();

const closeSheet = ({ page, t }) =>
  page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();

test('list, sheets and maps', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await openCacheList(phone);
  await phone.getByRole('button', t('caches.map.expand')).waitFor();
  await captureScreen('caches-list');

  await openCache(phone, 'Röd burk');
  await captureScreen('caches-detail-unfound');
  await phone.getByRole('button', t('caches.map.expand')).last().click();
  await phone.getByText(t('caches.map.browse')).waitFor();
  await captureScreen('caches-map-single');
  await phone.pressButton(t('common.back'));
  await closeSheet(phone);

  await openCache(phone, 'ihåliga eken');
  await captureScreen('caches-detail-own');
  await phone.pressButton(t('caches.delete.action'));
  await captureScreen('caches-delete');
  await phone.pressButton(t('common.cancel'));
  await phone.pressButton(t('caches.editHint'));
  await phone.fillField(t('caches.hint'), LONG_HINT + HINT);
  await phone.pressButton(t('common.save'));
  await captureScreen('caches-edit-invalid');
  await closeSheet(phone);
  await phone.pressButton(t('common.discard.confirm'));
  await phone.getByRole('dialog', t('caches.ownTitle')).waitFor();
  await closeSheet(phone);

  await phone.setOnline(false);
  await openCache(phone, 'Under spången');
  await captureScreen('caches-detail-found-offline');
  await closeSheet(phone);
  await captureScreen('caches-list-end');

  await phone.pressButton(t('caches.map.expand'));
  await captureScreen('caches-map');
  await phone.pressButton(t('common.back'));

  await phone.pressButton(t('caches.hide'));
  await phone.getByRole('img', t('caches.map.pickerLabel')).click();
  await captureScreen('caches-picker');
  await phone.pressButton(t('common.continue'));
  await captureScreen('caches-hide');
});

test('first cache, hidden offline', async ({ phone, captureScreen }) => {
  const { language, t } = phone;
  await openCacheList(phone, await createAccount({ language }));
  await phone.getByText(t('caches.empty.title')).waitFor();
  await captureScreen('caches-empty');

  await phone.setOnline(false);
  await phone.pressButton(t('caches.hide'));
  await captureScreen('caches-picker-empty');
  await phone.getByRole('img', t('caches.map.pickerLabel')).click();
  await phone.pressButton(t('common.continue'));
  await phone.pressButton(t('caches.form.hide'));
  await phone.getByText(t('caches.ownTitle')).waitFor();
  await captureScreen('caches-list-offline');
  await openCache(phone, t('caches.noHint'));
  await captureScreen('caches-detail-pending');
});

test('list while loading', async ({ phone, captureScreen }) => {
  await phone.stallRequests('/caches');
  await openCacheList(phone);
  await phone.getByRole('heading', phone.t('caches.title')).waitFor();
  await captureScreen('caches-loading', { isLoading: true });
});

test('list after a failure', async ({ phone, captureScreen }) => {
  await phone.failRequests('/caches');
  await openCacheList(phone);
  await phone.getByRole('button', phone.t('common.retry')).waitFor();
  await captureScreen('caches-error');
});

test('link to a removed cache', async ({ phone, captureScreen }) => {
  await phone.launch(await signInToDemoAccount());
  await phone.openLink(`treat-caches?cacheId=${randomUUID()}`);
  await phone.page.getByRole('dialog').waitFor();
  await captureScreen('caches-detail-removed');
});

test('ride past a cache', async ({ phone, captureScreen }) => {
  const { language, t } = phone;
  const { owner, follower } = await createOwnerAndFollower({ language });
  await createTreatCache(owner);
  await launchWithStoppedClock(phone, follower);
  await startRide(phone);
  await phone.advanceRide({ durationS: 150 });
  await captureScreen('caches-ride');

  await phone.advanceRide({ durationS: 150 });
  await phone.getByText(HINT).waitFor();
  await captureScreen('caches-ride-alert');

  await expect(async () => {
    await phone.advanceRide({ durationS: 15 });
    await phone.getByText(t('caches.ride.outside')).waitFor({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await captureScreen('caches-ride-outside');

  await phone.configureSimulation({ hasSignal: false });
  await phone.advanceRide({ durationS: 35 });
  await phone.getByText(t('caches.ride.gpsLost')).waitFor();
  await captureScreen('caches-ride-no-gps');
});

test('class program near a cache', async ({ phone, captureScreen }) => {
  const { owner, follower } = await createOwnerAndFollower({ language: phone.language });
  await createTreatCache(owner, { ...OVAL_POINT, radiusM: 500 });
  await launchWithStoppedClock(phone, follower);
  await phone.waitUntilCached(HINT);
  await startProgramRide(phone, 'T1');
  await phone.getByText(HINT).waitFor();
  await captureScreen('caches-program-alert');
});

test('ride into two circles, with long texts', async ({ phone, captureScreen }) => {
  const { language, t } = phone;
  const { owner, follower } = await createOwnerAndFollower({ language, ownerName: LONG_NAME });
  await createTreatCache(owner, { hint: LONG_HINT });
  await createTreatCache(owner, { hint: '', radiusM: 300 });
  await launchWithStoppedClock(phone, follower);
  await phone.waitUntilCached(LONG_HINT);
  await startRide(phone);
  await phone.advanceRide(LEG_TO_CACHE);
  await captureScreen('caches-ride-several');

  await phone.pressButton(t('caches.ride.show'));
  await captureScreen('caches-ride-hints');

  await phone.getByRole('button', t('caches.ride.found')).first().click();
  await phone.getByText(t('caches.alert.title', { count: 1 })).waitFor();
  await captureScreen('caches-ride-found');
});
