import { buildSessionInput } from '../../../test/factories/sessions';
import { buildMe } from '../../../test/factories/users';
import { createSyncHarness } from '../../../test/sync/createSyncHarness';
import { queryKeys } from '../queryKeys';

const setAccountVisibility = (app, defaultVisibility) =>
  app.queryClient.setQueryData(queryKeys.me, buildMe({ defaultVisibility }));

test("starts with the account's default visibility", async () => {
  const app = await createSyncHarness({ me: buildMe({ defaultVisibility: 'public' }) });
  expect(app.sessionDefaults.getDefaults().visibility).toBe('public');
});

test('remembers the choices of a logged session across a restart', async () => {
  const app = await createSyncHarness();
  const choices = { type: 'groundwork', durationS: 1200, visibility: 'public' };
  await app.createSession(buildSessionInput({ ...choices, horse: { id: 'horse-2' } }));
  const restartedApp = await app.restartApp();
  expect(restartedApp.sessionDefaults.getDefaults()).toMatchObject({
    ...choices,
    horseId: 'horse-2',
  });
});

test('keeps the logged duration after a recorded ride', async () => {
  const app = await createSyncHarness();
  await app.createSession(buildSessionInput({ source: 'gps', durationS: 1234 }));
  expect(app.sessionDefaults.getDefaults().durationS).toBe(2700);
});

test('ignores an imported ride', async () => {
  const app = await createSyncHarness();
  await app.createSession(buildSessionInput({ isImported: true, visibility: 'public' }));
  expect(app.sessionDefaults.getDefaults().visibility).toBe('followers');
});

test("forgets the chosen visibility when the account's default changes", async () => {
  const app = await createSyncHarness();
  await app.createSession(buildSessionInput({ visibility: 'public' }));
  setAccountVisibility(app, 'private');
  expect(app.sessionDefaults.getDefaults().visibility).toBe('private');
});

test("does not restore the chosen visibility when the account's default changes back", async () => {
  const app = await createSyncHarness();
  await app.createSession(buildSessionInput({ visibility: 'public' }));
  setAccountVisibility(app, 'private');
  setAccountVisibility(app, 'followers');
  expect(app.sessionDefaults.getDefaults().visibility).toBe('followers');
});
