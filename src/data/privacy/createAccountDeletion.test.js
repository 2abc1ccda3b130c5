import { waitFor } from '@testing-library/react-native';

import { buildErrorReply, createFakeApi, NETWORK_FAILURE } from '../../../test/createFakeApi';
import { createTestServices } from '../../../test/createTestServices';
import { buildTokens } from '../../../test/factories/users';
import { createAppRuntime } from '../../runtime/createAppRuntime';

const STATUS_ROUTE = 'POST /deletion-status';

let fakeApi;
let services;
let runtime;

beforeEach(async () => {
  fakeApi = createFakeApi({ 'DELETE /me': null });
  services = createTestServices({ fakeApi });
  await services.secureStorage.write(JSON.stringify({ ...buildTokens(), userId: 'elin' }));
  for (const userId of ['elin', 'elina']) {
    await services.fileStorage.writeText(`users/${userId}/gpx/ride.gpx`, 'track');
    await services.keyValueStorage.setItem(`users/${userId}/draft`, 'text');
  }
  await startApp();
});

afterEach(() => runtime.dispose());

async function startApp() {
  runtime = createAppRuntime(services);
  await runtime.start();
}

async function restartApp() {
  await runtime.dispose();
  await startApp();
}

function deleteAccount() {
  const { api, userId } = runtime.store.getState().userRuntime;
  return runtime.accountDeletion.deleteAccount(api, { userId, statusToken: 'token' });
}

async function deleteWithoutResponse() {
  fakeApi.handlers['DELETE /me'] = NETWORK_FAILURE;
  await expect(deleteAccount()).rejects.toMatchObject({ code: 'network' });
}

async function rejectRefresh() {
  fakeApi.handlers['POST /auth/refresh'] = buildErrorReply(401, 'unauthorized');
  const tokenSource = runtime.auth.createTokenSource('elin');
  await tokenSource.replaceAccessToken(tokenSource.getAccessToken()).catch(() => {});
}

async function listStoredPaths(userId) {
  const keys = await services.keyValueStorage.getAllKeys();
  const paths = [...services.fileStorage.files.keys(), ...keys];
  return paths.filter(path => path.split('/').includes(userId));
}

test('wipes the data of the account, including a ride in progress', async () => {
  await runtime.store.getState().userRuntime.recorder.start({});

  await deleteAccount();

  expect(await listStoredPaths('elin')).toEqual([]);
});

test('keeps the data of another account', async () => {
  await deleteAccount();

  expect(await listStoredPaths('elina')).toEqual(['users/elina/gpx/ride.gpx', 'users/elina/draft']);
});

test('removes the copy of a shared export', async () => {
  await services.shareSheet.shareFile({ fileName: 'hovtakt.zip' });

  await deleteAccount();

  expect(services.shareSheet.sharedItems).toEqual([]);
});

test('clears the keychain', async () => {
  await deleteAccount();

  expect(await services.secureStorage.read()).toBeNull();
});

test('keeps the data if the request never arrived', async () => {
  fakeApi.handlers[STATUS_ROUTE] = { isDeleted: false };

  await deleteWithoutResponse();

  expect(await listStoredPaths('elin')).toContain('users/elin/gpx/ride.gpx');
});

test('wipes the data after a lost response', async () => {
  fakeApi.handlers['DELETE /me'] = NETWORK_FAILURE;
  fakeApi.handlers[STATUS_ROUTE] = { isDeleted: true };

  await deleteAccount();

  expect(await listStoredPaths('elin')).toEqual([]);
});

test('resolves an unknown outcome when the network returns', async () => {
  services.networkStatus.setOnline(false);
  await deleteWithoutResponse();
  fakeApi.handlers[STATUS_ROUTE] = { isDeleted: true };

  services.networkStatus.setOnline(true);

  await waitFor(async () => expect(await listStoredPaths('elin')).toEqual([]));
});

test('resolves an unknown outcome at the next start, without tokens', async () => {
  await deleteWithoutResponse();
  await services.secureStorage.clear();
  fakeApi.handlers[STATUS_ROUTE] = { isDeleted: true };

  await restartApp();

  await waitFor(async () => expect(await listStoredPaths('elin')).toEqual([]));
});

test('finishes an interrupted wipe at the next start, without a network', async () => {
  const { fileStorage } = services;
  const { remove } = fileStorage;
  fileStorage.remove = () => Promise.reject(new Error('Killed'));
  await expect(deleteAccount()).rejects.toThrow('Killed');
  fileStorage.remove = remove;

  await restartApp();

  await waitFor(async () => expect(await listStoredPaths('elin')).toEqual([]));
});

test('reports no expiry when the revocation precedes the response', async () => {
  fakeApi.handlers['DELETE /me'] = rejectRefresh;

  await deleteAccount();

  expect(runtime.auth.store.getState()).toEqual({ userId: null, hasExpired: false });
});
