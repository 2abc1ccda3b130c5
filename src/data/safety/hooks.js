import { useApiMutation, usePagedQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { blockUser, createReport, listBlockedUsers, unblockUser } from './endpoints';

// A block can change any response, and the empty key is a prefix of every key.
const BLOCK_DEPENDENT_KEYS = [[]];

export function useBlockedUsers() {
  return usePagedQuery({ queryKey: queryKeys.blockedUsers, request: listBlockedUsers });
}

export function useBlockUser(options) {
  return useApiMutation({ request: blockUser, invalidatedKeys: BLOCK_DEPENDENT_KEYS, ...options });
}

export function useUnblockUser(options) {
  return useApiMutation({
    request: unblockUser,
    invalidatedKeys: BLOCK_DEPENDENT_KEYS,
    ...options,
  });
}

export function useCreateReport(options) {
  return useApiMutation({ request: createReport, ...options });
}
