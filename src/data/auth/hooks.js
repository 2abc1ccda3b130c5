import { useMutation, useQuery } from '@tanstack/react-query';

import { offerPasswordReset } from '../../auth/offerPasswordReset';
import { useAppRuntime, useUserRuntime } from '../../runtime/contexts';
import { queryKeys } from '../queryKeys';
import {
  listProviders,
  previewEmailLink,
  redeemEmailLink,
  sendEmailLink,
  signInWithApple,
  signInWithGoogle,
  signInWithPassword,
  signUp,
} from './endpoints';

const PROVIDER_FLOWS = {
  apple: { openSheet: providers => providers.signInWithApple(), requestTokens: signInWithApple },
  google: { openSheet: providers => providers.signInWithGoogle(), requestTokens: signInWithGoogle },
};

/** The server uses these when a sign-in creates the account. */
const getAccountDefaults = ({ i18n, services }) => ({
  language: i18n.language,
  timeZone: services.locale.getTimeZone(),
});

/** Signs in with `{email, password}`, creating the account first when `isNewAccount` is set. */
export function usePasswordSignIn() {
  const runtime = useAppRuntime();
  const { auth, publicApi } = runtime;

  function requestTokens({ isNewAccount, ...credentials }) {
    return isNewAccount
      ? signUp(publicApi, { ...credentials, ...getAccountDefaults(runtime) })
      : signInWithPassword(publicApi, credentials);
  }

  return useMutation({ mutationFn: async values => auth.signIn(await requestTokens(values)) });
}

/** Returns the identity providers that both the phone and the server are configured for. */
export function useIdentityProviders() {
  const { publicApi, services } = useAppRuntime();
  const { data } = useQuery({
    queryKey: queryKeys.identityProviders,
    queryFn: () => listProviders(publicApi),
    gcTime: Infinity,
  });
  return services.identityProviders
    .getAvailableProviders()
    .filter(provider => data?.providers.includes(provider));
}

/** Signs in with `apple` or `google`. A cancelled sheet is a success that changes nothing. */
export function useProviderSignIn() {
  const runtime = useAppRuntime();
  return useMutation({
    async mutationFn(provider) {
      const { openSheet, requestTokens } = PROVIDER_FLOWS[provider];
      const result = await openSheet(runtime.services.identityProviders);
      if (result) {
        const { displayName, ...credentials } = result;
        const body = { ...credentials, ...getAccountDefaults(runtime) };
        const signIn = await requestTokens(runtime.publicApi, body);
        await runtime.auth.signIn(signIn, { suggestedName: displayName });
        offerPasswordReset(runtime.pendingLink, signIn);
      }
    },
  });
}

/** Mails a link for `{email, purpose}`, whether or not anyone is signed in. */
export function useSendEmailLink(options) {
  const { i18n, publicApi } = useAppRuntime();
  return useMutation({
    ...options,
    mutationFn: link => sendEmailLink(publicApi, { ...link, language: i18n.language }),
  });
}

export function useEmailLinkPreview(code) {
  const { publicApi } = useAppRuntime();
  return useQuery({
    queryKey: queryKeys.emailLink(code),
    queryFn: () => previewEmailLink(publicApi, code),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Signs in with a link's code. The current user's token goes along, which keeps their password. */
export function useRedeemEmailLink(options) {
  const runtime = useAppRuntime();
  const userRuntime = useUserRuntime();
  return useMutation({
    ...options,
    async mutationFn(code) {
      const api = userRuntime?.api ?? runtime.publicApi;
      const result = await redeemEmailLink(api, { code, ...getAccountDefaults(runtime) });
      await runtime.auth.signIn(result);
      if (result.userId === userRuntime?.userId) {
        await userRuntime.queryClient.invalidateQueries({ queryKey: queryKeys.me });
      }
      return result;
    },
  });
}
