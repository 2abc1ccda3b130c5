import { createAccount, signInToDemoAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { createHorse } from '../support/horses';
import { createWeekPlan } from '../support/plan';
import {
  launchWithHorse,
  rideLegs,
  setLocationPermission,
  startRide,
  waitUntilJournaled,
} from '../support/record';

const VARIED_LEGS = [
  { durationS: 300, speedMs: 1.5 },
  { durationS: 420, speedMs: 3.5 },
  { durationS: 120, speedMs: 1.5 },
  { durationS: 100, speedMs: 6 },
  { durationS: 260, speedMs: 3.3 },
];

test('set-up', async ({ phone, captureScreen }) => {
  await phone.launch(await signInToDemoAccount());
  await phone.openTab('Record');
  await phone.page.getByText(phone.t('record.setup.lastRide', { date: '' })).waitFor();
  await captureScreen('record-setup');

  await phone.chooseOption(phone.t('record.setup.modes.program'));
  await captureScreen('record-setup-program');

  await phone.getByText(phone.t('record.setup.visibility')).click();
  await captureScreen('record-setup-visibility');
});

test('set-up of a planned ride, offline', async ({ phone, captureScreen }) => {
  const account = await createAccount({ language: phone.language });
  const horse = await createHorse(account);
  const [{ items, weekStart }] = (await createWeekPlan(account, horse)).weekPlans;
  await phone.launch(account);
  await phone.openLink(
    `record?horseId=${horse.id}&planItemId=${items[0].id}&planWeekStart=${weekStart}`,
  );
  await phone.getByText('Töltpass · 40 min').waitFor();
  await phone.setOnline(false);
  await captureScreen('record-setup-planned');
});

test('set-up without a horse', async ({ phone, captureScreen }) => {
  await phone.launch(await createAccount({ language: phone.language }));
  await phone.openTab('Record');
  await captureScreen('record-setup-no-horse');
});

test('set-up while loading', async ({ phone, captureScreen }) => {
  await phone.stallRequests('/horses');
  await phone.launch(await signInToDemoAccount());
  await phone.openTab('Record');
  await captureScreen('record-setup-loading', { isLoading: true });
});

test('set-up after a failure', async ({ phone, captureScreen }) => {
  await phone.failRequests('/horses');
  await phone.launch(await signInToDemoAccount());
  await phone.openTab('Record');
  await captureScreen('record-setup-error');
});

test('first ride and location permission', async ({ phone, captureScreen }) => {
  await launchWithHorse(phone);
  await phone.openTab('Record');
  await phone.getByText(phone.t('record.setup.firstRideTitle')).waitFor();
  await captureScreen('record-setup-first-ride');

  for (const permission of ['denied', 'imprecise', 'disabled']) {
    await setLocationPermission(phone, permission);
    await phone.pressButton(phone.t('record.start'));
    await captureScreen(`record-location-${permission}`);
    await phone.pressButton(phone.t('record.location.openSettings'));
  }
});

test('recording', async ({ phone, captureScreen }) => {
  const { account } = await launchWithHorse(phone);
  await startRide(phone);
  await captureScreen('record-ride-searching');

  await rideLegs(phone, VARIED_LEGS);
  await captureScreen('record-ride');

  await phone.pressButton(phone.t('record.pause'));
  await captureScreen('record-ride-paused');

  await phone.pressButton(phone.t('common.continue'));
  await phone.pressButton(phone.t('record.minimize'));
  await captureScreen('record-tab-in-progress');

  await phone.openTab('Horses');
  await captureScreen('record-bar');

  await waitUntilJournaled(phone, { userId: account.id, durationS: 1200 });
  await phone.restart();
  await phone.getByRole('button', phone.t('record.unsaved.save')).waitFor();
  await captureScreen('record-tab-recovered');

  await phone.openTab('Horses');
  await captureScreen('record-bar-unsaved');
});

test('recording with problems and a long name', async ({ phone, captureScreen }) => {
  await launchWithHorse(phone, { name: 'Hrafnhildur-Snæfríður Þórsdóttir frá Syðri-Gegnishólum' });
  await phone.openTab('Record');
  await phone.pressButton(phone.t('record.startFromWatch'));
  await rideLegs(phone, [{ durationS: 5, speedMs: 0 }]);
  await captureScreen('record-ride-waiting');

  await phone.pressButton(phone.t('record.start'));
  await rideLegs(phone, [
    { durationS: 3600, speedMs: 3.5 },
    { durationS: 20, speedMs: 10 },
  ]);
  await captureScreen('record-ride-long');

  await phone.configureSimulation({ hasSignal: false });
  await rideLegs(phone, [{ durationS: 15 }]);
  await captureScreen('record-ride-weak-gps');

  await rideLegs(phone, [{ durationS: 20 }]);
  await captureScreen('record-ride-no-gps');

  await phone.page.evaluate(() => {
    window.preview.services.fileStorage.appendText = () => Promise.reject(new Error('ENOSPC'));
  });
  await rideLegs(phone, [{ durationS: 5 }]);
  await phone.getByText(phone.t('record.notices.storage')).waitFor();
  await captureScreen('record-ride-storage-error');
});
