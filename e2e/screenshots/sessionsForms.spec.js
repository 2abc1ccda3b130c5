import { createAccount, signInToDemoAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { createHorse } from '../support/horses';
import { recordRide, rideLegs, startRide } from '../support/record';
import { createManualSession, scrollToHeading, VARIED_LEGS } from '../support/sessions';

test('quick log', async ({ phone, captureScreen }) => {
  const distanceLabel = phone.t('sessions.figures.distance');
  await phone.launch(await signInToDemoAccount());
  await phone.openLink('quick-log');
  await phone.fillField(distanceLabel, '6,5');
  await phone.chooseOption('45 min');
  await captureScreen('sessions-quick-log');

  await phone.fillField(distanceLabel, '450,25');
  await phone.fillField(phone.t('sessions.figures.duration', { unit: 'min' }), '');
  await phone.pressButton(phone.t('sessions.quickLog.save'));
  await captureScreen('sessions-quick-log-errors');
});

test('forms of a new rider', async ({ phone, captureScreen }) => {
  await phone.launch(await createAccount());
  await phone.openLink('quick-log');
  await captureScreen('sessions-quick-log-no-horse');

  await phone.openLink('save-ride');
  await captureScreen('sessions-save-empty');
});

test('quick log while the horses load', async ({ phone, captureScreen }) => {
  await phone.stallRequests('/horses');
  await phone.launch(await createAccount());
  await phone.openLink('quick-log');
  await captureScreen('sessions-quick-log-loading', { isLoading: true });
});

test('save ride', async ({ phone, captureScreen }) => {
  await phone.launch(await signInToDemoAccount());
  await recordRide(phone, VARIED_LEGS);
  await phone.getByRole('button', phone.t('sessions.saveRide.resume')).waitFor();
  await captureScreen('sessions-save');

  await scrollToHeading(phone, 'sessions.sections.title');
  await captureScreen('sessions-save-sections');
});

test('unsent ride', async ({ phone, captureScreen }) => {
  const account = await createAccount();
  const horse = await createHorse(account);
  await createManualSession(account, { horseId: horse.id, visibility: 'private' });
  await phone.launch(account);
  await recordRide(phone, VARIED_LEGS);
  await phone.setOnline(false);
  await phone.pressButton(phone.t('sessions.saveRide.save'));
  await phone.getByRole('img', phone.t('sessions.speed.chart')).waitFor();
  await captureScreen('sessions-detail-pending');

  await phone.openLink(`horses/${horse.id}?tab=diary`);
  await phone.getByText(phone.t('sessions.syncStatus.pending')).scrollIntoViewIfNeeded();
  await captureScreen('sessions-rows');
});

test('killed ride without GPS whose horse is gone', async ({ phone, captureScreen }) => {
  const account = await createAccount();
  const horse = await createHorse(account);
  await phone.launch(account);
  await phone.configureSimulation({ hasSignal: false });
  await startRide(phone);
  await rideLegs(phone);
  await account.api.delete(`/horses/${horse.id}`);
  await phone.restart();
  await phone.openTab('Record');
  await phone.pressButton(phone.t('record.unsaved.save'));
  await phone.getByText(phone.t('sessions.saveRide.noHorse')).waitFor();
  await captureScreen('sessions-save-recovered');
});
