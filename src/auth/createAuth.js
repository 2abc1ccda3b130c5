import { createStore } from 'zustand/vanilla';

import { ApiError } from '../data/ApiError';
import { refreshTokens, revokeRefreshToken } from '../data/auth/endpoints';

const FORMAT_VERSION = 1;

/**
 * Holds the tokens. `store` has `userId`, `hasExpired` after a rejected refresh, and
 * `suggestedName` when an identity provider has sent one for the profile.
 */
export function createAuth({ secureStorage, publicApi }) {
  const store = createStore(() => ({ userId: null, hasExpired: false }));
  let credentials = null;
  let pendingRefresh = null;

  async function saveCredentials({ userId, accessToken, refreshToken }) {
    const record = { formatVersion: FORMAT_VERSION, userId, accessToken, refreshToken };
    credentials = record;
    await secureStorage.write(JSON.stringify(record));
  }

  async function clearCredentials({ hasExpired }) {
    credentials = null;
    store.setState({ userId: null, hasExpired });
    await secureStorage.clear();
  }

  async function restore() {
    credentials = JSON.parse(await secureStorage.read());
    store.setState({ userId: credentials?.userId ?? null });
  }

  function revokeCredentials({ refreshToken }) {
    // This may fail offline; the token, which no one holds now, then expires by itself.
    revokeRefreshToken(publicApi, refreshToken).catch(() => {});
  }

  /** Stores the tokens of a sign-in response. New tokens for the current user change no state. */
  async function signIn(tokens, { suggestedName } = {}) {
    const previousCredentials = credentials;
    await saveCredentials(tokens);
    if (previousCredentials) {
      revokeCredentials(previousCredentials);
    }
    if (store.getState().userId !== tokens.userId) {
      store.setState({ userId: tokens.userId, hasExpired: false, suggestedName });
    }
  }

  async function signOut() {
    const previousCredentials = credentials;
    // An expired sign-in keeps its screens until a ride in progress has ended.
    if (previousCredentials || store.getState().hasExpired) {
      await clearCredentials({ hasExpired: false });
    }
    if (previousCredentials) {
      revokeCredentials(previousCredentials);
    }
  }

  async function rotateTokens() {
    const { refreshToken } = credentials;
    const isCurrent = () => credentials?.refreshToken === refreshToken;
    try {
      const tokens = await refreshTokens(publicApi, refreshToken);
      if (isCurrent()) {
        await saveCredentials(tokens);
      }
    } catch (error) {
      if (error.status === 401 && isCurrent()) {
        await clearCredentials({ hasExpired: true });
      }
      throw error;
    }
  }

  /** Returns the tokens of `userId` only, so queued work is never sent under another account. */
  function createTokenSource(userId) {
    function getAccessToken() {
      if (credentials?.userId !== userId) {
        const message = `User ${userId} is not signed in`;
        throw new ApiError({ status: 401, code: 'signed_out', message });
      }
      return credentials.accessToken;
    }

    /** Concurrent callers share one refresh, and a token that is already replaced causes none. */
    async function replaceAccessToken(rejectedToken) {
      if (getAccessToken() === rejectedToken) {
        pendingRefresh ??= rotateTokens().finally(() => {
          pendingRefresh = null;
        });
        await pendingRefresh;
      }
      return getAccessToken();
    }

    return { getAccessToken, replaceAccessToken };
  }

  /** Leads to the sign-in screen when the keychain entry stays unreadable. */
  const expireCredentials = () => clearCredentials({ hasExpired: true });

  return { store, restore, expireCredentials, signIn, signOut, createTokenSource };
}
