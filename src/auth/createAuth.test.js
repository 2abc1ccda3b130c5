import { buildErrorReply, createFakeApi, NETWORK_FAILURE } from '../../test/createFakeApi';
import { createTestServices } from '../../test/createTestServices';
import { buildTokens, USER_ID } from '../../test/factories/users';
import { createApiClient } from '../data/createApiClient';
import { createAuth } from './createAuth';

const ROTATED_TOKENS = buildTokens({ accessToken: 'access-2', refreshToken: 'refresh-2' });

async function signInWithExpiredToken(refreshHandler = ROTATED_TOKENS) {
  const fakeApi = createFakeApi({
    'POST /auth/refresh': refreshHandler,
    'GET /me': ({ headers }) =>
      headers.Authorization === 'Bearer access-2'
        ? { id: USER_ID }
        : buildErrorReply(401, 'unauthorized'),
  });
  const services = createTestServices({ fakeApi });
  const { secureStorage } = services;
  const auth = createAuth({ secureStorage, publicApi: createApiClient({ services }) });
  await auth.signIn(buildTokens());
  const api = createApiClient({ services, tokenSource: auth.createTokenSource(USER_ID) });
  return { api, auth, fakeApi, secureStorage };
}

test('repeats a request with a refreshed token', async () => {
  const { api } = await signInWithExpiredToken();

  expect(await api.get('/me')).toEqual({ id: USER_ID });
});

test('concurrent 401 replies share one refresh', async () => {
  const { api, fakeApi } = await signInWithExpiredToken();

  await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);

  expect(fakeApi.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('stores both rotated tokens in the keychain', async () => {
  const { api, secureStorage } = await signInWithExpiredToken();

  await api.get('/me');

  expect(JSON.parse(await secureStorage.read())).toEqual({ formatVersion: 1, ...ROTATED_TOKENS });
});

test.each([
  ['lack of network', NETWORK_FAILURE],
  ['a server error', buildErrorReply(500, 'internal_error')],
])('stays signed in when a refresh fails for %s', async (_cause, reply) => {
  const { api, auth } = await signInWithExpiredToken(reply);

  await expect(api.get('/me')).rejects.toThrow();

  expect(auth.store.getState().userId).toBe(USER_ID);
});

test('signs out when the refresh token is rejected', async () => {
  const { api, auth } = await signInWithExpiredToken(buildErrorReply(401, 'unauthorized'));

  await expect(api.get('/me')).rejects.toThrow();

  expect(auth.store.getState()).toEqual({ userId: null, hasExpired: true });
});

test('a sign-out ends the expired state', async () => {
  const { api, auth } = await signInWithExpiredToken(buildErrorReply(401, 'unauthorized'));
  await expect(api.get('/me')).rejects.toThrow();

  await auth.signOut();

  expect(auth.store.getState()).toEqual({ userId: null, hasExpired: false });
});

test("sends nothing with one user's client once another user is signed in", async () => {
  const { api, auth, fakeApi } = await signInWithExpiredToken();
  await auth.signIn(buildTokens({ userId: 'other-user' }));

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'signed_out' });

  expect(fakeApi.getRequests('GET /me')).toEqual([]);
});

test('a sign-in revokes the refresh token that it replaces', async () => {
  const { auth, fakeApi } = await signInWithExpiredToken();

  await auth.signIn(ROTATED_TOKENS);

  expect(fakeApi.getRequests('POST /auth/sign-out')[0].body).toEqual({ refreshToken: 'refresh-1' });
});

test('a refresh that finishes after a sign-out stores no tokens', async () => {
  const { api, auth, secureStorage } = await signInWithExpiredToken(async () => {
    await auth.signOut();
    return ROTATED_TOKENS;
  });

  await expect(api.get('/me')).rejects.toThrow();

  expect(await secureStorage.read()).toBeNull();
});
