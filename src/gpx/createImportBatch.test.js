import { buildHorse, HORSE_ID } from '../../test/factories/horses';
import { buildSession, SESSION_ID } from '../../test/factories/sessions';
import { USER_ID } from '../../test/factories/users';
import { createSyncHarness } from '../../test/sync/createSyncHarness';
import { queryKeys } from '../data/queryKeys';
import { DEFAULT_GAIT_PROFILE } from '../recording/gaits';
import { createImportBatch } from './createImportBatch';

const SUCCESSOR_ID = '8cc218cd-5e32-5b96-9f3c-00204d473a60';
const STATUS_ROUTE = `GET /sessions/${SESSION_ID}/status`;
const HORSE = buildHorse();

const buildFile = text => ({
  name: 'ride.gpx',
  sizeBytes: text.length,
  readText: async () => text,
});

const RIDE_FILE = buildFile(`<gpx><trk>
  <extensions><session id="${SESSION_ID}" riderId="${USER_ID}"/></extensions>
  <trkseg>
    <trkpt lat="60" lon="15"><time>2027-01-10T09:00:00Z</time></trkpt>
    <trkpt lat="60.002" lon="15"><time>2027-01-10T09:01:00Z</time></trkpt>
  </trkseg>
</trk></gpx>`);

/** The outbox is offline, so that imported rides stay in it. `status` is that of the ride's id. */
async function createBatchHarness(status = 'unused') {
  const app = await createSyncHarness({
    isOnline: false,
    handlers: {
      [STATUS_ROUTE]: { status },
      [`GET /sessions/${SUCCESSOR_ID}/status`]: { status: 'unused' },
    },
  });
  const batch = createImportBatch(app.userRuntime);
  return {
    app,
    batch,
    getStatuses: () => batch.store.getState().items.map(item => item.status),
    async importFiles(files, previewHorse = HORSE) {
      await batch.addFiles(files, previewHorse);
      await batch.importReadyItems({ horse: HORSE, visibility: 'private' });
    },
  };
}

test('imports the files after a refused one', async () => {
  const { importFiles, getStatuses } = await createBatchHarness();
  await importFiles([buildFile('text'), RIDE_FILE]);
  expect(getStatuses()).toEqual(['refused', 'imported']);
});

test('imports a ride once when two files hold it', async () => {
  const { importFiles, getStatuses } = await createBatchHarness();
  await importFiles([RIDE_FILE, RIDE_FILE]);
  expect(getStatuses()).toEqual(['imported', 'duplicate']);
});

test('skips a ride that the server has', async () => {
  const { importFiles, getStatuses } = await createBatchHarness('stored');
  await importFiles([RIDE_FILE]);
  expect(getStatuses()).toEqual(['stored']);
});

test('skips a ride that is in the outbox', async () => {
  const { importFiles, getStatuses } = await createBatchHarness();
  await importFiles([RIDE_FILE]);
  await importFiles([RIDE_FILE]);
  expect(getStatuses()).toEqual(['imported', 'stored']);
});

test('imports a deleted ride under the successor of its id', async () => {
  const { app, importFiles } = await createBatchHarness('deleted');
  await importFiles([RIDE_FILE]);
  expect(app.getEntries()).toMatchObject([{ recordId: SUCCESSOR_ID }]);
});

test('keeps an unsent deletion when the ride is imported again', async () => {
  const { app, importFiles } = await createBatchHarness('stored');
  await app.deleteSession(buildSession());
  await importFiles([RIDE_FILE]);
  expect(app.getEntries()).toMatchObject([
    { kind: 'deleteSession', recordId: SESSION_ID },
    { kind: 'createSession', recordId: SUCCESSOR_ID },
  ]);
});

test('reads a file again after its status request failed', async () => {
  const { app, batch, getStatuses } = await createBatchHarness();
  delete app.fakeApi.handlers[STATUS_ROUTE];
  await batch.addFiles([RIDE_FILE], HORSE);
  app.fakeApi.handlers[STATUS_ROUTE] = { status: 'stored' };
  await batch.retryFailedItems(HORSE);
  expect(getStatuses()).toEqual(['stored']);
});

test('labels a ride by the profile of the horse that is chosen after the preview', async () => {
  const { app, importFiles } = await createBatchHarness();
  const profile = { ...DEFAULT_GAIT_PROFILE, intermediateGait: 'trot' };
  app.queryClient.setQueryData(queryKeys.gaitProfile(HORSE_ID), profile);
  await importFiles([RIDE_FILE], buildHorse({ id: 'other-horse' }));
  expect(app.getEntries()[0].payload.body.sections).toMatchObject([{ gait: 'trot' }]);
});

test('does not change the visibility of the next session', async () => {
  const { app, importFiles } = await createBatchHarness();
  await importFiles([RIDE_FILE]);
  expect(app.sessionDefaults.getDefaults().visibility).toBe('followers');
});
