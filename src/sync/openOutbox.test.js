import { waitFor } from '@testing-library/react-native';

import { buildErrorReply, NETWORK_FAILURE } from '../../test/createFakeApi';
import { PICKED_IMAGE } from '../../test/factories/photos';
import { buildSession, buildSessionInput } from '../../test/factories/sessions';
import { USER_ID } from '../../test/factories/users';
import { acceptSession, createSyncHarness } from '../../test/sync/createSyncHarness';

const FIRST_RIDE = buildSessionInput({ id: 'ride-1' });
const SECOND_RIDE = buildSessionInput({ id: 'ride-2' });
const FIRST_SESSION = buildSession({ id: 'ride-1' });
const ENDED_RIDE = { status: 'ended', rideId: 'ride-1' };

const stallRequest = () => new Promise(() => {});
const failFirstRide = reply => ({
  'POST /sessions': request => (request.body.id === 'ride-1' ? reply : acceptSession(request)),
});
const describeEntries = app =>
  app.getEntries().map(({ kind, recordId, status }) => `${kind} ${recordId} ${status}`);

async function saveRideWithPhoto(app) {
  const photo = await app.photoStore.importPhoto(PICKED_IMAGE);
  await app.createSession({ ...FIRST_RIDE, photos: [photo] });
  await app.advanceClock();
  return photo;
}

describe('sending', () => {
  test('keeps an entry unsent while offline', async () => {
    const app = await createSyncHarness({ isOnline: false });
    await app.createSession(FIRST_RIDE);
    await app.advanceClock(600_000);
    expect(describeEntries(app)).toEqual(['createSession ride-1 pending']);
  });

  test('sends and removes an entry when the network returns', async () => {
    const app = await createSyncHarness({ isOnline: false });
    await app.createSession(FIRST_RIDE);
    await app.reconnect();
    expect(app.getWriteRoutes()).toEqual(['POST /sessions']);
    expect(app.getEntries()).toEqual([]);
  });

  test('holds an edit back until the record has been created', async () => {
    const app = await createSyncHarness({ handlers: failFirstRide(NETWORK_FAILURE) });
    await app.createSession(FIRST_RIDE);
    await app.updateSession(FIRST_SESSION, { notes: 'Pigg' });
    await app.advanceClock();
    app.fakeApi.handlers['POST /sessions'] = acceptSession;
    await app.advanceClock(2000);
    expect(app.getWriteRoutes()).toEqual([
      'POST /sessions',
      'POST /sessions',
      'PATCH /sessions/ride-1',
    ]);
  });

  test.each([401, 408, 429, 500, 503])('keeps an entry pending after a %i', async status => {
    const app = await createSyncHarness({
      handlers: failFirstRide(buildErrorReply(status, 'any')),
    });
    await app.createSession(FIRST_RIDE);
    await app.createSession(SECOND_RIDE);
    await app.advanceClock();
    expect(describeEntries(app)).toEqual(['createSession ride-1 pending']);
  });

  test('doubles the retry delay from 2 s up to 120 s', async () => {
    const app = await createSyncHarness();
    const requestTimesS = [];
    app.fakeApi.handlers['POST /sessions'] = () => {
      requestTimesS.push(app.services.clock.getMonotonicMs() / 1000);
      return NETWORK_FAILURE;
    };
    await app.createSession(FIRST_RIDE);
    await app.advanceClock(400_000);
    expect(requestTimesS).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);
  });

  test('skips the retry delay on sendNow', async () => {
    const app = await createSyncHarness({ handlers: failFirstRide(NETWORK_FAILURE) });
    await app.createSession(FIRST_RIDE);
    await app.advanceClock();
    app.outbox.sendNow();
    await app.advanceClock();
    expect(app.getWriteRoutes()).toHaveLength(2);
  });
});

describe('rejection', () => {
  const handlers = failFirstRide(buildErrorReply(404, 'not_found'));

  test('sends the entries behind a rejected one', async () => {
    const app = await createSyncHarness({ handlers, isOnline: false });
    await app.createSession(FIRST_RIDE);
    await app.createSession(SECOND_RIDE);
    await app.reconnect();
    expect(describeEntries(app)).toEqual(['createSession ride-1 rejected']);
  });

  test('keeps the cause and does not resend after a restart', async () => {
    const app = await createSyncHarness({ handlers });
    await app.createSession(FIRST_RIDE);
    await app.advanceClock();
    const restartedApp = await app.restartApp();
    await restartedApp.advanceClock();
    expect(restartedApp.getEntries()).toMatchObject([
      { status: 'rejected', error: { status: 404, code: 'not_found' } },
    ]);
  });

  test('discards the edits of a discarded session', async () => {
    const app = await createSyncHarness({ handlers });
    await app.createSession(FIRST_RIDE);
    await app.updateSession(FIRST_SESSION, { notes: 'Pigg' });
    await app.advanceClock();
    await app.outbox.discardEntry(app.getEntries()[0].id);
    expect(app.getEntries()).toEqual([]);
  });

  test('replaces the entries of a session with its deletion', async () => {
    const app = await createSyncHarness({ handlers });
    await app.createSession(FIRST_RIDE);
    await app.advanceClock();
    await app.deleteSession(FIRST_SESSION);
    expect(describeEntries(app)).toEqual(['deleteSession ride-1 pending']);
  });
});

describe('storage', () => {
  test('keeps the order of entries across restarts', async () => {
    const firstLaunch = await createSyncHarness({ isOnline: false });
    await firstLaunch.createSession(FIRST_RIDE);
    const secondLaunch = await firstLaunch.restartApp({ isOnline: false });
    await secondLaunch.changeVisibility(FIRST_SESSION, 'private');
    expect(describeEntries(await secondLaunch.restartApp({ isOnline: false }))).toEqual([
      'createSession ride-1 pending',
      'changeSessionVisibility ride-1 pending',
    ]);
  });

  test('stores a session that is saved twice once', async () => {
    const app = await createSyncHarness({ isOnline: false });
    await Promise.all([app.createSession(FIRST_RIDE), app.createSession(FIRST_RIDE)]);
    expect(describeEntries(app)).toEqual(['createSession ride-1 pending']);
  });

  test('clears a restored ride that is already in the outbox', async () => {
    const app = await createSyncHarness({ isOnline: false });
    await app.createSession(FIRST_RIDE);
    const restartedApp = await app.restartApp({ recorderState: ENDED_RIDE });
    expect(restartedApp.recorder.store.getState().status).toBe('idle');
  });

  test('sends an entry only under the account that saved it', async () => {
    const app = await createSyncHarness({ isOnline: false });
    await app.createSession(FIRST_RIDE);
    const otherUsersApp = await app.restartApp({ userId: 'other-user' });
    await otherUsersApp.advanceClock();
    const ownApp = await otherUsersApp.restartApp();
    await ownApp.advanceClock();
    expect(otherUsersApp.getWriteRoutes()).toEqual([]);
    expect(ownApp.getWriteRoutes()).toEqual(['POST /sessions']);
  });

  test('stops retrying after dispose', async () => {
    const app = await createSyncHarness({ handlers: failFirstRide(NETWORK_FAILURE) });
    await app.createSession(FIRST_RIDE);
    await app.dispose();
    await app.advanceClock(600_000);
    expect(app.getWriteRoutes()).toHaveLength(1);
  });

  test('rejects a save that cannot be written', async () => {
    const app = await createSyncHarness();
    app.services.fileStorage.writeText = () => Promise.reject(new Error('ENOSPC'));
    await expect(app.createSession(FIRST_RIDE)).rejects.toThrow('ENOSPC');
    expect(app.getEntries()).toEqual([]);
  });

  test.each([
    ['truncated JSON', '{"formatVersion":1,"ki'],
    ['a later format', '{"formatVersion":2,"kind":"createSession"}'],
    ['an unknown kind', '{"formatVersion":1,"kind":"futureKind"}'],
  ])('keeps an entry with %s and sends the others', async (_, text) => {
    const app = await createSyncHarness({ isOnline: false });
    const path = `users/${USER_ID}/outbox/0000000000-damaged.json`;
    await app.services.fileStorage.writeText(path, text);
    await app.createSession(FIRST_RIDE);
    const restartedApp = await app.restartApp();
    await restartedApp.advanceClock();
    expect(restartedApp.getEntries()).toMatchObject([{ status: 'unreadable' }]);
    expect(await app.services.fileStorage.readText(path)).toBe(text);
  });
});

describe('photos', () => {
  test('uploads a photo after the session that attaches it', async () => {
    const app = await createSyncHarness();
    await saveRideWithPhoto(app);
    await waitFor(() => expect(app.getEntries()).toEqual([]));
    expect(app.getWriteRoutes()).toEqual(['POST /sessions', 'POST /media']);
  });

  test('sends a session while an upload is stalled', async () => {
    const app = await createSyncHarness({ handlers: { 'POST /media': stallRequest } });
    const photo = await saveRideWithPhoto(app);
    await app.createSession(SECOND_RIDE);
    await app.advanceClock();
    expect(describeEntries(app)).toEqual([`uploadSessionPhoto ${photo.id} pending`]);
  });

  test('does not upload a photo that was removed while offline', async () => {
    const app = await createSyncHarness({
      handlers: { 'PATCH /sessions/ride-1': FIRST_SESSION, 'POST /media': stallRequest },
      isOnline: false,
    });
    const photo = await saveRideWithPhoto(app);
    await app.updateSession({ ...FIRST_SESSION, photos: [photo] }, { photos: [] });
    await app.reconnect();
    expect(app.getEntries()).toEqual([]);
  });

  test('cancels the upload job of a removed photo', async () => {
    const app = await createSyncHarness({ handlers: { 'POST /media': stallRequest } });
    const photo = await saveRideWithPhoto(app);
    await app.updateSession({ ...FIRST_SESSION, photos: [photo] }, { photos: [] });
    expect(describeEntries(app)).toEqual(['updateSession ride-1 pending']);
  });

  test('cancels the uploads of a deleted session', async () => {
    const app = await createSyncHarness({ handlers: { 'POST /media': stallRequest } });
    await saveRideWithPhoto(app);
    await app.deleteSession(FIRST_SESSION);
    expect(describeEntries(app)).toEqual(['deleteSession ride-1 pending']);
  });

  test.each([
    ['a rejected session', failFirstRide(buildErrorReply(404, 'not_found'))],
    ['an unfinished upload', { 'POST /media': stallRequest }],
  ])('keeps the file of %s across a restart', async (_, handlers) => {
    const app = await createSyncHarness({ handlers });
    const photo = await saveRideWithPhoto(app);
    const restartedApp = await app.restartApp({ isOnline: false });
    expect(restartedApp.photoStore.hasPhoto(photo.id)).toBe(true);
  });

  test('removes an abandoned file at the next start', async () => {
    const app = await createSyncHarness();
    await app.photoStore.importPhoto(PICKED_IMAGE);
    await app.restartApp();
    expect([...app.services.fileStorage.files.keys()]).toEqual([]);
  });

  test('keeps every file while a ride is unsaved', async () => {
    const app = await createSyncHarness();
    const photo = await app.photoStore.importPhoto(PICKED_IMAGE);
    const restartedApp = await app.restartApp({ recorderState: ENDED_RIDE });
    expect(restartedApp.photoStore.hasPhoto(photo.id)).toBe(true);
  });
});
