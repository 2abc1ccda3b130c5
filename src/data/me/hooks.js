import { useMutation } from '@tanstack/react-query';

import { useAppRuntime, useUserRuntime } from '../../runtime/contexts';
import { useAddPendingPhoto } from '../media/profilePhotos';
import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { useApiMutation, useApiQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { changeEmail, changePassword, getMe, updateMe } from './endpoints';

/** The signed-in user. `data` is always defined inside the signed-in screens. */
export function useMe() {
  const addPendingPhoto = useAddPendingPhoto();
  return useApiQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.me,
    request: getMe,
    select: addPendingPhoto,
  });
}

export function useUpdateMe() {
  return useApiMutation({
    request: updateMe,
    // Requests in one scope are sent in order, so the last of several quick changes wins.
    scope: { id: 'me' },
    invalidatedKeys: [queryKeys.me, queryKeys.users, queryKeys.feed, queryKeys.sessionLists],
  });
}

export function useChangeEmail() {
  return useApiMutation({ request: changeEmail, invalidatedKeys: [queryKeys.me] });
}

export function useChangePassword() {
  return useApiMutation({ request: changePassword, invalidatedKeys: [queryKeys.me] });
}

/** Works offline. Fetching the account is what makes `startAccountFieldSync` send the language. */
export function useChangeLanguage() {
  const { languagePreference } = useAppRuntime();
  const { queryClient } = useUserRuntime();
  return useMutation({
    async mutationFn(language) {
      await languagePreference.saveLanguage(language);
      queryClient.invalidateQueries({ queryKey: queryKeys.me });
    },
  });
}
