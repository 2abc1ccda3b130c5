import { useIsMutating, useMutation } from '@tanstack/react-query';

import { useAppRuntime, useUserRuntime } from '../../runtime/contexts';
import { useApiMutation, useApiQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { previewDeletion } from './endpoints';
import { shareDataExport } from './shareDataExport';

/** Never cached, because an old answer could promise a successor who has left. */
export function useDeletionPreview() {
  return useApiQuery({ queryKey: queryKeys.deletionPreview, request: previewDeletion, gcTime: 0 });
}

export function useDeleteAccount() {
  const { accountDeletion } = useAppRuntime();
  const { userId } = useUserRuntime();
  return useApiMutation({
    request: (api, statusToken) => accountDeletion.deleteAccount(api, { userId, statusToken }),
  });
}

/** `isExporting` also covers an export that an earlier visit to the screen started. */
export function useDataExport() {
  const userRuntime = useUserRuntime();
  const mutationKey = queryKeys.dataExport;
  const { mutate, error } = useMutation({
    mutationKey,
    mutationFn: fileName => shareDataExport(userRuntime, fileName),
  });
  return { exportData: mutate, error, isExporting: useIsMutating({ mutationKey }) > 0 };
}
