import {
  buildSession,
  buildSessionInput,
  buildSessionSummary,
  SESSION_ID,
} from '../../../test/factories/sessions';
import { USER_ID } from '../../../test/factories/users';
import { createSyncHarness } from '../../../test/sync/createSyncHarness';

const DIARY_ROUTE = `GET /users/${USER_ID}/sessions`;
const DETAIL_ROUTE = `GET /sessions/${SESSION_ID}`;

/** Each of `sessionFields` becomes a diary row and a detail. */
const buildHandlers = sessionFields => ({
  [DIARY_ROUTE]: { items: sessionFields.map(buildSessionSummary), nextCursor: null },
  ...Object.fromEntries(
    sessionFields.map(buildSession).map(session => [`GET /sessions/${session.id}`, session]),
  ),
});

async function launchApp(sessionFields) {
  const app = await createSyncHarness({ handlers: buildHandlers(sessionFields) });
  await app.advanceClock();
  return app;
}

async function readAfterOfflineRestart(app) {
  const restartedApp = await app.restartApp({ isOnline: false });
  return restartedApp.recentSessions.store.getState();
}

test('stores the sections of a session that was never opened', async () => {
  const app = await createSyncHarness({
    handlers: { ...buildHandlers([{}]), [DETAIL_ROUTE]: buildSession({ sections: [{ idx: 0 }] }) },
  });
  await app.advanceClock();
  expect(await readAfterOfflineRestart(app)).toMatchObject([{ sections: [{ idx: 0 }] }]);
});

test('stores only the ten latest sessions', async () => {
  const app = await launchApp([...'abcdefghijkl'].map(id => ({ id })));
  const sessions = await readAfterOfflineRestart(app);
  expect(sessions.map(({ id }) => id).join('')).toBe('abcdefghij');
});

test('stores a sent session when the diary cannot be refetched', async () => {
  const app = await launchApp([]);
  delete app.fakeApi.handlers[DIARY_ROUTE];
  await app.createSession(buildSessionInput());
  await app.advanceClock();
  expect(await readAfterOfflineRestart(app)).toMatchObject([{ id: SESSION_ID }]);
});

test('does not request an unchanged session again', async () => {
  const app = await launchApp([{}]);
  const restartedApp = await app.restartApp({ handlers: buildHandlers([{}]) });
  await restartedApp.advanceClock();
  expect(restartedApp.fakeApi.getRequests(DETAIL_ROUTE)).toEqual([]);
});

test('updates a session that was edited on another phone', async () => {
  const app = await launchApp([{ notes: 'Trött' }]);
  const restartedApp = await app.restartApp({ handlers: buildHandlers([{ notes: 'Pigg' }]) });
  await restartedApp.advanceClock();
  expect(await readAfterOfflineRestart(restartedApp)).toMatchObject([{ notes: 'Pigg' }]);
});

test('removes a session that has left the diary', async () => {
  const app = await launchApp([{}]);
  const restartedApp = await app.restartApp({ handlers: buildHandlers([]) });
  await restartedApp.advanceClock();
  expect(await readAfterOfflineRestart(restartedApp)).toEqual([]);
});

test('starts empty when the file is damaged', async () => {
  const app = await launchApp([{}]);
  await app.services.fileStorage.writeText(`users/${USER_ID}/recentSessions.json`, '{');
  expect(await readAfterOfflineRestart(app)).toEqual([]);
});
