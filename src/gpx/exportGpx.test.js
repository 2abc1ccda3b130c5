import { createFakeFileStorage } from '../../dev/fakes/storage';
import { startRecorderHarness } from '../../test/recording/createRecorderHarness';
import { buildGpx, shareGpx } from './exportGpx';
import { importGpx } from './importGpx';

/** Records a ride that begins without a signal, halts before its pause, and is not yet ended. */
async function recordRide() {
  const harness = await startRecorderHarness();
  harness.clock.advance(15_000);
  await harness.simulateRiding({ speedMs: 3, durationS: 41 });
  await harness.simulateRiding({ speedMs: 0, durationS: 24 });
  await harness.recorder.pause();
  await harness.simulateRiding({ durationS: 40 });
  await harness.recorder.resume();
  await harness.simulateRiding({ speedMs: 6, durationS: 31 });
  return harness;
}

function reimportSession(session, { title = 'Glói', importingUserId = 'user-1' } = {}) {
  const text = buildGpx({ session, userId: 'user-1', title });
  return importGpx(text, { userId: importingUserId, nowMs: Date.parse('2027-02-01T12:00:00Z') });
}

test('a round trip keeps distance and duration', async () => {
  const { recorder } = await recordRide();

  expect(reimportSession(recorder.getResult()).result).toMatchObject({
    distanceM: 300,
    durationS: 111,
  });
});

test('a round trip keeps the distance of slow movement with no reported speed', async () => {
  const { recorder, clock, emitFix } = await startRecorderHarness();
  emitFix({ northM: 0, speedMs: -1 });
  clock.advance(40_000);
  emitFix({ northM: 8, speedMs: -1 });

  expect(reimportSession(recorder.getResult()).result.distanceM).toBe(8);
});

test('a round trip keeps pauses', async () => {
  const { recorder } = await recordRide();

  expect(reimportSession(recorder.getResult()).result.track.segments).toMatchObject([
    { startedAt: '2027-01-14T07:12:00.000Z', durationS: 80 },
    { startedAt: '2027-01-14T07:14:00.000Z', durationS: 31 },
  ]);
});

test('a round trip keeps the duration of a segment without fixes', async () => {
  const { recorder, clock } = await recordRide();
  await recorder.pause();
  await recorder.resume();
  clock.advance(100_000);

  expect(reimportSession(recorder.getResult()).result.durationS).toBe(211);
});

test("importing one's own export gives the original session's id", async () => {
  const session = (await recordRide()).recorder.getResult();

  expect(reimportSession(session).result.id).toBe(session.id);
});

test("importing another rider's export gives a new id", async () => {
  const session = (await recordRide()).recorder.getResult();

  expect(reimportSession(session, { importingUserId: 'user-2' }).result.id).not.toBe(session.id);
});

test.each([
  ['markup as text', '</name> & "Glói" &amp; 🐴', '</name> & "Glói" &amp; 🐴'],
  ['no control characters', 'Gl\u0000ói\u000B', 'Glói'],
])('the title holds %s', async (_description, title, expected) => {
  const session = (await recordRide()).recorder.getResult();

  expect(reimportSession(session, { title }).name).toBe(expected);
});

test('shares a file named after the local start time', async () => {
  const session = (await recordRide()).recorder.getResult();
  const services = { fileStorage: createFakeFileStorage(), shareSheet: { shareFile: jest.fn() } };

  await shareGpx({ services, session, userId: 'user-1', title: 'Glói' });

  expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
    uri: expect.stringContaining('trkpt'),
    mimeType: 'application/gpx+xml',
    fileName: 'hovtakt-2027-01-14-0812.gpx',
  });
});
