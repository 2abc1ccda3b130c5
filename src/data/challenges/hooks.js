import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { useApiMutation, useApiQuery, usePagedQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { useListedItemOptions } from '../useListedItemOptions';
import { useRefreshQueries } from '../useRefreshQueries';
import {
  confirmTag,
  declineTag,
  deleteChallenge,
  getChallenge,
  getLeaderboard,
  joinChallenge,
  leaveChallenge,
  listChallenges,
  listPendingTags,
  saveChallenge,
} from './endpoints';

const CHALLENGE_KEYS = [queryKeys.challenges];
const TAG_KEYS = [queryKeys.challenges, queryKeys.sessions, queryKeys.feed];

/** `scope` is `own`, `open` or `ended`. The own challenges stay available offline. */
export function useChallenges(scope) {
  return usePagedQuery({
    ...(scope === 'own' && PERSISTED_QUERY_OPTIONS),
    queryKey: queryKeys.challengeList({ scope }),
    request: (api, cursor) => listChallenges(api, { scope, cursor }),
  });
}

export function useChallenge(challengeId) {
  return useApiQuery({
    ...useListedItemOptions(queryKeys.challenges, challengeId),
    queryKey: queryKeys.challenge(challengeId),
    request: api => getChallenge(api, challengeId),
    enabled: Boolean(challengeId),
  });
}

export function useLeaderboard(challengeId) {
  return useApiQuery({
    queryKey: queryKeys.leaderboard(challengeId),
    request: api => getLeaderboard(api, challengeId),
  });
}

/** The rides whose kilometres wait for the user to choose a horse, newest first. */
export const usePendingTags = () =>
  usePagedQuery({ queryKey: queryKeys.pendingTags, request: listPendingTags });

/** Returns a function that refetches the challenges, leaderboards and pending tags on screen. */
export const useRefreshChallenges = () => useRefreshQueries(CHALLENGE_KEYS);

export const useSaveChallenge = options =>
  useApiMutation({ request: saveChallenge, invalidatedKeys: CHALLENGE_KEYS, ...options });

export const useDeleteChallenge = options =>
  useApiMutation({ request: deleteChallenge, invalidatedKeys: CHALLENGE_KEYS, ...options });

export const useJoinChallenge = options =>
  useApiMutation({ request: joinChallenge, invalidatedKeys: CHALLENGE_KEYS, ...options });

export const useLeaveChallenge = options =>
  useApiMutation({ request: leaveChallenge, invalidatedKeys: CHALLENGE_KEYS, ...options });

export const useConfirmTag = options =>
  useApiMutation({ request: confirmTag, invalidatedKeys: TAG_KEYS, ...options });

export const useDeclineTag = options =>
  useApiMutation({ request: declineTag, invalidatedKeys: TAG_KEYS, ...options });
