import { useMutation } from '@tanstack/react-query';

import { useAppRuntime } from '../../runtime/contexts';
import { signInWithPassword, signUp } from './endpoints';

/** Signs in with `{email, password}`, creating the account first when `isNewAccount` is set. */
export function usePasswordSignIn() {
  const { auth, i18n, publicApi, publicQueryClient, services } = useAppRuntime();

  function requestTokens({ isNewAccount, ...credentials }) {
    const profile = { language: i18n.language, timeZone: services.locale.getTimeZone() };
    return isNewAccount
      ? signUp(publicApi, { ...credentials, ...profile })
      : signInWithPassword(publicApi, credentials);
  }

  return useMutation(
    { mutationFn: async values => auth.signIn(await requestTokens(values)) },
    publicQueryClient,
  );
}
