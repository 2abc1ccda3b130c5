import { createStore } from 'zustand/vanilla';

import { createAuth } from '../auth/createAuth';
import { createApiClient } from '../data/createApiClient';
import { createLanguagePreference } from '../data/me/createLanguagePreference';
import { createAccountDeletion } from '../data/privacy/createAccountDeletion';
import { connectQueryManagers, createQueryClient } from '../data/queryCache';
import { createI18n, selectLanguage } from '../i18n/createI18n';
import { isRideActive } from '../recording/recorderState';
import { createPendingLink } from './createPendingLink';
import { createUserRuntime } from './createUserRuntime';
import { deferSignOut } from './deferSignOut';

/**
 * Owns what outlives React's tree, so that a ride goes on when the screens unmount.
 * `store.status` is `starting`, `failed`, `signedOut` or `signedIn`.
 */
export function createAppRuntime(services) {
  const i18n = createI18n(selectLanguage(services.locale.getLanguageTags()));
  const languagePreference = createLanguagePreference({
    keyValueStorage: services.keyValueStorage,
    i18n,
  });
  const publicApi = createApiClient({ services });
  const auth = createAuth({ secureStorage: services.secureStorage, publicApi });
  const store = createStore(() => ({ status: 'starting', userRuntime: null }));
  let lastTransition = Promise.resolve();
  let endDeferral = null;

  async function disposeUserRuntime() {
    const { userRuntime } = store.getState();
    store.setState({ status: 'starting', userRuntime: null });
    await userRuntime?.dispose();
  }

  async function switchUser() {
    await disposeUserRuntime();
    const { userId } = auth.store.getState();
    const userRuntime =
      userId && (await createUserRuntime({ services, auth, i18n, languagePreference, userId }));
    store.setState({ status: userId ? 'signedIn' : 'signedOut', userRuntime });
  }

  function reportFailure(error) {
    console.error('Runtime start failed', error);
    store.setState({ status: 'failed' });
  }

  // Transitions run one at a time, so two runtimes never write the same user's files.
  function enqueueTransition(transition) {
    lastTransition = lastTransition.then(transition).catch(reportFailure);
    return lastTransition;
  }

  /** Recording needs no token, so an expired sign-in waits for the end of a ride. */
  function applyAuthState() {
    const { userRuntime } = store.getState();
    const isRiding = userRuntime && isRideActive(userRuntime.recorder.store.getState());
    if (isRiding && auth.store.getState().hasExpired) {
      endDeferral ??= deferSignOut(userRuntime, applyAuthState);
    } else {
      endDeferral?.();
      endDeferral = null;
      enqueueTransition(switchUser);
    }
  }

  /** Reads the keychain. An unreadable keychain gives `failed`, never a sign-out. */
  async function start() {
    await languagePreference.restore();
    await auth.restore().catch(reportFailure);
    await lastTransition;
  }

  connectQueryManagers(services.networkStatus);
  auth.store.subscribe(applyAuthState);

  return {
    services,
    i18n,
    languagePreference,
    publicApi,
    publicQueryClient: createQueryClient(),
    pendingLink: createPendingLink(services),
    auth,
    accountDeletion: createAccountDeletion({
      services,
      publicApi,
      auth,
      waitForUserSwitch: () => lastTransition,
    }),
    store,
    start,
    dispose: () => enqueueTransition(disposeUserRuntime),
  };
}
