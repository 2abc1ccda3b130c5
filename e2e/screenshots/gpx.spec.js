import { createAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { createHorse } from '../support/horses';
import { buildRideFile, buildTextFile, pickGpxFiles, scrollToText } from '../support/progress';
import { createGpsRide } from '../support/sessions';

const RIDE_FILES = [
  buildRideFile({ name: 'Sjörundan', startedAt: '2024-06-02T08:00:00Z' }),
  buildRideFile({
    name: 'Långritt till Syðri-Gegnishólar med hela stallet',
    startedAt: '2024-06-09T13:20:00Z',
    durationS: 1700,
    untimedPointCount: 12,
  }),
];
const REFUSED_FILES = [
  buildTextFile('planerad-tur.gpx', '<gpx><rte/></gpx>'),
  buildTextFile('kvitto.pdf', '%PDF-1.7'),
];

test('GPX import', async ({ phone, captureScreen }) => {
  const { t } = phone;
  const account = await createAccount();
  const horse = await createHorse(account);
  // Earns the first awards beforehand, so that no celebration covers the list.
  await createGpsRide(account, { horseId: horse.id, legs: [{ durationS: 3700, speedMs: 3 }] });
  await createHorse(account, { name: 'Glói från Ekbacken' });
  await phone.launch(account);
  await phone.openLink('import');
  await phone.getByText(t('gpx.empty.title')).waitFor();
  await captureScreen('gpx-empty');

  await phone.setOnline(false);
  await pickGpxFiles(phone, [...RIDE_FILES, ...REFUSED_FILES, RIDE_FILES[0]]);
  await phone.getByRole('button', t('common.retry')).waitFor();
  await captureScreen('gpx-offline');
  await phone.setOnline(true);
  await phone.pressButton(t('common.retry'));
  const importButton = phone.getByRole('button', t('gpx.importRides', { count: 2 }));
  await importButton.waitFor();
  await captureScreen('gpx-preview');

  await importButton.click();
  await phone.getByRole('button', t('common.done')).waitFor();
  await captureScreen('gpx-imported');
  await pickGpxFiles(phone, [RIDE_FILES[0]], 'gpx.pickMoreFiles');
  await scrollToText(phone, t('gpx.statuses.stored'));
  await captureScreen('gpx-skipped');

  await phone.stallRequests('/sessions/*/status');
  await pickGpxFiles(phone, [RIDE_FILES[1]], 'gpx.pickMoreFiles');
  await scrollToText(phone, t('gpx.statuses.reading'));
  await captureScreen('gpx-reading');
});

test('GPX import in progress', async ({ phone, captureScreen }) => {
  const account = await createAccount();
  await createHorse(account);
  await phone.launch(account);
  await phone.openLink('import');
  await pickGpxFiles(phone, RIDE_FILES);
  await phone.page.evaluate(() => {
    window.preview.services.fileStorage.writeText = () => new Promise(() => {});
  });
  await phone.pressButton(phone.t('gpx.importRides', { count: 2 }));
  await captureScreen('gpx-importing');
});

test('GPX import without a horse', async ({ phone, captureScreen }) => {
  await phone.launch(await createAccount());
  await phone.openLink('import');
  await phone.getByText(phone.t('gpx.noHorse')).waitFor();
  await captureScreen('gpx-no-horse');
});
