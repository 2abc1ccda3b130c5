import { decodeTrack } from '../src/recording/trackCodec';
import { expect, test } from './support/fixtures';
import {
  launchWithHorse,
  recordRide,
  rideLegs,
  setLocationPermission,
  startRide,
  waitUntilJournaled,
} from './support/record';

async function saveRide(phone, { account, horse }) {
  const listSessions = async () => (await account.api.get(`/horses/${horse.id}/sessions`)).items;
  await phone.configureSimulation({ clockRate: 1 });
  await phone.pressButton('Spara ritt');
  await expect.poll(listSessions).toHaveLength(1);
  return (await listSessions())[0];
}

test('End adds no further track points', { tag: '@acceptance-5' }, async ({ phone }) => {
  const rider = await launchWithHorse(phone);
  await recordRide(phone, [{ durationS: 60, speedMs: 3.5 }]);

  const isWatching = await phone.page.evaluate(() =>
    window.preview.services.geolocation.isWatching(),
  );
  await rideLegs(phone, [{ durationS: 60, speedMs: 3.5 }]);
  const session = await saveRide(phone, rider);

  const track = await rider.account.api.get(`/sessions/${session.id}/track`);
  expect(isWatching).toBe(false);
  expect(session.durationS).toBe(60);
  expect(decodeTrack(track).flat().length).toBeLessThanOrEqual(60);
  expect(session.distanceM).toBeCloseTo(210, -2);
});

test('an app kill loses at most 5 s of a ride', async ({ phone }) => {
  const rider = await launchWithHorse(phone);
  await startRide(phone);
  await rideLegs(phone, [{ durationS: 122, speedMs: 3.5 }]);
  await waitUntilJournaled(phone, { userId: rider.account.id, durationS: 120 });

  await phone.restart();
  await phone.pressButton('Spara ritten');
  const session = await saveRide(phone, rider);

  expect(session.durationS).toBeGreaterThanOrEqual(117);
});

test('a ride goes on while the rider visits other tabs', async ({ phone }) => {
  await launchWithHorse(phone);
  await startRide(phone);

  await phone.pressButton('Minimera ritten');
  await phone.openTab('Horses');
  await rideLegs(phone, [{ durationS: 90, speedMs: 3.5 }]);
  await phone.pressButton('Ritt pågår. Visa ritten');

  await expect(phone.page.getByRole('timer')).toHaveText('1:30');
});

test('a ride starts after a cold start without a network', async ({ phone }) => {
  await launchWithHorse(phone);
  await phone.waitUntilCached('Hrafna');
  await phone.setOnline(false);
  await phone.restart();

  await startRide(phone);
  await rideLegs(phone, [{ durationS: 30, speedMs: 3.5 }]);

  await expect(phone.getByRole('heading', 'Tölt')).toBeVisible();
});

test('a denied location permission leads to Quick log', async ({ phone }) => {
  await launchWithHorse(phone);
  await setLocationPermission(phone, 'denied');
  await phone.openTab('Record');

  await phone.pressButton('Starta');
  await phone.pressButton('Logga pass utan GPS');

  await expect(phone.getByRole('heading', 'Logga pass')).toBeVisible();
});
