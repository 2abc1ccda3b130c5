import { randomUUID } from 'node:crypto';

import { getDemoLogin } from '../../dev/demoLogins';
import { createApiClient } from '../../src/data/createApiClient';
import { API_URL } from './addresses';

const services = { config: { apiUrl: API_URL }, transport: { httpAdapter: 'fetch' } };
const publicApi = createApiClient({ services });

function buildAccount(login, tokens) {
  const getAccessToken = () => tokens.accessToken;
  const tokenSource = { getAccessToken, replaceAccessToken: getAccessToken };
  return { ...login, id: tokens.userId, tokens, api: createApiClient({ services, tokenSource }) };
}

/** Creates an account with a finished profile. Its `api` is for arranging and checking data. */
export async function createAccount({ displayName = 'Tove Ek', language = 'sv' } = {}) {
  const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const tokens = await publicApi.post('/auth/sign-up', {
    ...login,
    language,
    timeZone: 'Europe/Stockholm',
  });
  const account = buildAccount(login, tokens);
  await account.api.patch('/me', { displayName });
  return account;
}

/** Signs in to a seeded account. Tests run in parallel, so none may change the demo data. */
export async function signInToDemoAccount(firstName) {
  const login = getDemoLogin(firstName);
  return buildAccount(login, await publicApi.post('/auth/sign-in', login));
}
