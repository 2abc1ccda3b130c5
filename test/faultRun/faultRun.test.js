import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { createAuth } from '../../src/auth/createAuth';
import { signInWithPassword, signUp } from '../../src/data/auth/endpoints';
import { createApiClient } from '../../src/data/createApiClient';
import { PICKED_IMAGE } from '../factories/photos';
import { buildFix } from '../recording/buildFixes';
import { createFaultInjector } from './createFaultInjector';
import { runAppProcess } from './runAppProcess';
import { startFaultServer } from './startFaultServer';

const RIDE_COUNT = Number(process.env.FAULT_RUN_RIDE_COUNT ?? 20);
const SEED = Number(process.env.FAULT_RUN_SEED ?? 1);
const MAX_BACKLOG_ENTRY_COUNT = 4;
const LOGIN = { email: 'faults@example.com', password: 'fault-run-password' };

let server;
beforeAll(async () => {
  server = await startFaultServer();
});
afterAll(() => server?.stop());

/** Signs in without faults, storing the tokens in `secureStorage`. */
async function authenticate(requestTokens, { secureStorage } = createFakeDeviceServices()) {
  const services = { config: { apiUrl: server.apiUrl }, transport: { httpAdapter: 'fetch' } };
  const publicApi = createApiClient({ services });
  const auth = createAuth({ secureStorage, publicApi });
  await auth.signIn(await requestTokens(publicApi));
  const { userId } = auth.store.getState();
  const tokenSource = auth.createTokenSource(userId);
  return { userId, api: createApiClient({ services, tokenSource }) };
}

async function listStoredSessions() {
  const { api, userId } = await authenticate(publicApi => signInWithPassword(publicApi, LOGIN));
  const sessions = [];
  let cursor = null;
  do {
    const page = await api.get(`/users/${userId}/sessions`, { params: { cursor } });
    sessions.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return sessions;
}

async function recordRide({ recorder, services: { clock, geolocation } }) {
  await recorder.start({});
  for (let second = 1; second <= 15; second += 1) {
    await clock.advanceAsync(1000);
    geolocation.emitFix(buildFix({ northM: second * 3, timestampMs: clock.now() }));
  }
  await recorder.end();
}

/** The steps of the Save ride screen. After a kill, the restored ride resumes from any of them. */
async function saveRide({ recorder, sync }, { horse, savedRidesById }) {
  if (!recorder.store.getState().setup.photos) {
    const photos = await Promise.all([PICKED_IMAGE, PICKED_IMAGE].map(sync.photoStore.importPhoto));
    await recorder.updateSetup({ photos });
  }
  const { photos } = recorder.store.getState().setup;
  const ride = { ...recorder.getResult(), horse, photos };
  savedRidesById.set(ride.id, ride);
  await sync.sessionActions.createSession({
    ...ride,
    type: 'ride',
    source: 'gps',
    visibility: 'private',
  });
  await recorder.clear();
}

async function drainOutbox({ auth, services, sync: { outbox } }, maxEntryCount) {
  while (outbox.store.getState().length > maxEntryCount) {
    expect(auth.store.getState().hasExpired).toBe(false);
    expect(outbox.store.getState().filter(entry => entry.status !== 'pending')).toEqual([]);
    await (outbox.sendingStore.getState().length > 0
      ? waitForChange(outbox.sendingStore)
      : services.clock.advanceAsync(2000));
  }
}

function waitForChange(store) {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

const summarizeRides = rides =>
  rides
    .map(({ id, distanceM, photos }) => ({
      id,
      distanceM,
      photoIds: photos.map(photo => photo.id),
    }))
    .sort((first, second) => first.id.localeCompare(second.id));

test(
  `stores each of ${RIDE_COUNT} rides once, with both photos, through faults of seed ${SEED}`,
  async () => {
    const phone = createFakeDeviceServices();
    const account = { ...LOGIN, language: 'sv', timeZone: 'Europe/Stockholm' };
    const { api } = await authenticate(publicApi => signUp(publicApi, account), phone);
    const horse = await api.post('/horses', { name: 'Hrafna', sex: 'mare' });
    const faultInjector = createFaultInjector({ seed: SEED, server });
    const savedRidesById = new Map();

    async function driveApp(app) {
      if (app.recorder.getResult()) {
        await saveRide(app, { horse, savedRidesById });
      }
      while (savedRidesById.size < RIDE_COUNT) {
        await recordRide(app);
        await saveRide(app, { horse, savedRidesById });
        await drainOutbox(app, MAX_BACKLOG_ENTRY_COUNT);
      }
      await drainOutbox(app, 0);
    }

    let outcome;
    do {
      outcome = await runAppProcess({ phone, apiUrl: server.apiUrl, faultInjector, driveApp });
    } while (outcome === 'killed');
    await server.waitForCommands();

    const storedSessions = await listStoredSessions();
    expect(storedSessions).toHaveLength(RIDE_COUNT);
    expect(summarizeRides(storedSessions)).toEqual(summarizeRides([...savedRidesById.values()]));
    process.stdout.write(`Injected faults: ${JSON.stringify(faultInjector.faultCounts)}\n`);
  },
  RIDE_COUNT * 15_000,
);
