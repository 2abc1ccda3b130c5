import { getUserStoragePath } from '../../src/runtime/userStorage';
import { createAccount } from './accounts';
import { expect } from './fixtures';
import { createHorse } from './horses';

const DEFAULT_LEGS = [{ durationS: 120, speedMs: 3.5 }];

/** Starts a ride from any tab, with the choices that the Record tab has. */
export async function startRide(phone) {
  await phone.openTab('Record');
  await phone.pressButton(phone.t('record.start'));
  await phone.getByRole('button', phone.t('record.pause')).waitFor();
}

/** Rides each `{durationS, speedMs}` of `legs` without waiting. */
export async function rideLegs(phone, legs = DEFAULT_LEGS) {
  for (const leg of legs) {
    await phone.advanceRide(leg);
  }
}

export const endRide = phone => phone.pressButton(phone.t('record.end'));

/** Records a whole ride and leaves the phone on Save ride. */
export async function recordRide(phone, legs) {
  await startRide(phone);
  await rideLegs(phone, legs);
  await endRide(phone);
}

/** Launches the app for a new rider with one horse, and stops the app's clock. */
export async function launchWithHorse(phone, horseOverrides) {
  const account = await createAccount({ language: phone.language });
  const horse = await createHorse(account, horseOverrides);
  await phone.launch(account);
  await phone.configureSimulation({ clockRate: 0 });
  return { account, horse };
}

export const setLocationPermission = (phone, permission) =>
  phone.page.evaluate(
    value => window.preview.services.geolocation.setPermission(value),
    permission,
  );

export const readRideJournal = (phone, userId) =>
  phone.page.evaluate(
    async directory => {
      const { fileStorage } = window.preview.services;
      const [name] = await fileStorage.listFiles(directory);
      return fileStorage.readText(`${directory}/${name}`);
    },
    getUserStoragePath(userId, 'recording'),
  );

/** `rideLegs` outruns the disk, so wait for this before killing the app. */
export async function waitUntilJournaled(phone, { userId, durationS }) {
  async function readLastEventTimeMs() {
    const text = await readRideJournal(phone, userId);
    return JSON.parse(text.trim().split('\n').at(-1)).timeMs;
  }
  await expect.poll(readLastEventTimeMs).toBeGreaterThanOrEqual(durationS * 1000);
}
