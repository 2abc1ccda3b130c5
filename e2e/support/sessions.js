import { randomUUID } from 'node:crypto';

import { createRideSimulator } from '../../dev/simulation/rideSimulator';
import { measureFixSegments } from '../../src/recording/measurement';
import { getUserStoragePath } from '../../src/runtime/userStorage';
import { expect } from './fixtures';

const DEFAULT_LEGS = [
  { durationS: 300, speedMs: 1.5 },
  { durationS: 900, speedMs: 3.4 },
  { durationS: 120, speedMs: 6 },
  { durationS: 480, speedMs: 1.5 },
];

/** One loop of the simulated trail, with three similar sections of tölt. */
export const VARIED_LEGS = [
  { durationS: 420, speedMs: 1.5 },
  { durationS: 540, speedMs: 3.3 },
  { durationS: 200, speedMs: 1.6 },
  { durationS: 380, speedMs: 3.7 },
  { durationS: 130, speedMs: 6.2 },
  { durationS: 400, speedMs: 3.1 },
  { durationS: 360, speedMs: 1.4 },
];

const toStockholmDate = time =>
  new Date(time).toLocaleDateString('sv-SE', { timeZone: 'Europe/Stockholm' });

function createSession(account, fields) {
  return account.api.post('/sessions', {
    id: randomUUID(),
    type: 'ride',
    visibility: 'followers',
    localDate: toStockholmDate(fields.startedAt),
    ...fields,
  });
}

/** Logs 45 minutes and 6 km today. `fields` are those of `POST /sessions` and must name `horseId`. */
export function createManualSession(account, fields) {
  return createSession(account, {
    source: 'manual',
    startedAt: new Date().toISOString(),
    durationS: 2700,
    distanceM: 6000,
    ...fields,
  });
}

/** Saves a simulated ride of `legs`, each `{durationS, speedMs}`: by default walk, tölt, canter, walk. */
export function createGpsRide(
  account,
  { legs = DEFAULT_LEGS, gaitProfile, startedAt = new Date().toISOString(), ...fields },
) {
  const simulator = createRideSimulator({ seed: 7 });
  const speedsMs = legs.flatMap(({ durationS, speedMs }) => Array(durationS).fill(speedMs));
  const fixes = [speedsMs[0], ...speedsMs].map((speedMs, index) =>
    simulator.getNextFix({ speedMs, timestampMs: Date.parse(startedAt) + index * 1000 }),
  );
  const { result } = measureFixSegments([fixes], gaitProfile);
  return createSession(account, { source: 'gps', ...result, ...fields });
}

/** The row of the section with this one-based `number`, for the session's author. */
export const getSectionRow = (phone, number) =>
  phone.page.getByRole('button', { name: `${phone.t('sessions.sections.name', { number })},` });

/** Presses the action whose label starts with `label` in the author's menu. */
export async function chooseSessionAction(phone, label) {
  await phone.pressButton(phone.t('common.moreActions'));
  await phone.page.getByRole('dialog').getByRole('button', { name: label }).click();
}

export const scrollToHeading = (phone, titleKey) =>
  phone
    .getByRole('heading', phone.t(titleKey))
    .evaluate(heading => heading.scrollIntoView({ block: 'center' }));

/** Waits until the phone has stored the diary row and the details of its rider's `session`. */
export async function waitUntilStored(phone, session) {
  const readFile = () =>
    phone.page.evaluate(
      path => window.preview.services.fileStorage.readText(path),
      getUserStoragePath(session.rider.id, 'recentSessions.json'),
    );
  await expect.poll(readFile).toEqual(expect.stringContaining(session.id));
  await phone.waitUntilCached(session.id);
}
