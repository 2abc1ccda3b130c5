import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useUserRuntime } from '../../runtime/contexts';
import { ApiError, isTransientError } from '../ApiError';
import { useMe } from '../me/hooks';
import { useLocalPhotoUris } from '../media/hooks';
import { useApiQuery, usePagedQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { useOutboxEntries } from '../sync/hooks';
import { toVisibleTrack } from './cacheUpdates';
import { buildHorseDiaryQuery, buildUserDiaryQuery } from './diaryQueries';
import { getSession, getTrack } from './endpoints';
import { overlayDiary, overlaySession } from './pendingSessions';
import { overlayWeeks } from './weekTotals';

const DELETED_ERROR = new ApiError({
  status: 404,
  code: 'not_found',
  message: 'The session has a deleteSession entry in the outbox',
});

const findEntry = (entries, kind, sessionId) =>
  entries.find(entry => entry.kind === kind && entry.recordId === sessionId);

function useLocalState() {
  const entries = useOutboxEntries();
  const localUris = useLocalPhotoUris();
  const rider = useMe().data;
  return useMemo(() => ({ entries, localUris, rider }), [entries, localUris, rider]);
}

function findPartialSession(queryClient, sessionId) {
  const summary = queryClient
    .getQueriesData({ queryKey: queryKeys.sessionLists })
    .flatMap(([, diary]) => diary?.pages ?? [])
    .flatMap(page => page.items)
    .find(session => session.id === sessionId);
  return summary && { ...summary, isPartial: true, companions: [], sections: [], programRuns: [] };
}

/**
 * A `SessionDetail` with the unsent changes applied and a `syncStatus`: `synced`, `pending` or
 * `rejected`. While the server is unreachable it may be the diary's summary, with `isPartial`.
 */
export function useSession(sessionId) {
  const { queryClient } = useUserRuntime();
  const localState = useLocalState();
  const isLocal = Boolean(findEntry(localState.entries, 'createSession', sessionId));
  const isDeleted = Boolean(findEntry(localState.entries, 'deleteSession', sessionId));
  const query = useApiQuery({
    queryKey: queryKeys.session(sessionId),
    request: api => getSession(api, sessionId),
    enabled: !isLocal && !isDeleted,
  });
  const isUnreachable = Boolean(query.failureReason) && isTransientError(query.failureReason);
  const data = useMemo(() => {
    const serverSession =
      query.data ?? (isUnreachable ? findPartialSession(queryClient, sessionId) : undefined);
    return overlaySession(sessionId, serverSession, localState);
  }, [isUnreachable, localState, query.data, queryClient, sessionId]);

  if (isDeleted) {
    return { ...query, data, error: DELETED_ERROR, isPaused: false };
  }
  return { ...query, data, error: isLocal ? null : query.error };
}

/** The session's `VisibleTrack`, read from the outbox until the server has it. */
export function useSessionTrack(sessionId, { enabled = true } = {}) {
  const body = findEntry(useOutboxEntries(), 'createSession', sessionId)?.payload.body;
  const localTrack = useMemo(() => body && toVisibleTrack(body.track), [body]);
  const query = useApiQuery({
    queryKey: queryKeys.track(sessionId),
    request: api => getTrack(api, sessionId),
    enabled: enabled && !localTrack,
    staleTime: Infinity,
  });
  return localTrack ? { ...query, data: localTrack, error: null } : query;
}

/** `requiredFields` are the values that an unsent session needs to be listed; null lists none. */
function useDiary(options, requiredFields) {
  const localState = useLocalState();
  const query = usePagedQuery(options);
  // Callers build their filters on every render, so the memo compares them by value.
  const requiredFieldsJson = JSON.stringify(requiredFields);
  const sessions = useMemo(
    () => overlayDiary(query.data ?? [], JSON.parse(requiredFieldsJson), localState),
    [localState, query.data, requiredFieldsJson],
  );
  return { ...query, data: query.data || sessions.length > 0 ? sessions : undefined };
}

/** A horse's diary for `QueryList`, with unsent work. `filters` are query parameters. */
export function useHorseSessions(horseId, filters) {
  const options = buildHorseDiaryQuery(useUserRuntime(), horseId, filters);
  return useDiary(options, { ...filters, horseId });
}

/** A rider's diary for `QueryList`, with unsent work. `filters` are query parameters. */
export function useUserSessions(userId, filters) {
  const userRuntime = useUserRuntime();
  const options = buildUserDiaryQuery(userRuntime, userId, filters);
  return useDiary(options, userId === userRuntime.userId ? { ...filters } : null);
}

/** Adds a horse's unsent sessions to its `WeekTotals`, and subtracts its unsent deletions. */
export function useWeeksWithPendingSessions(horseId, weeks) {
  const entries = useOutboxEntries();
  return useMemo(() => weeks && overlayWeeks(weeks, horseId, entries), [entries, horseId, weeks]);
}

/** See `createSessionActions`. */
export function useSessionActions() {
  return useUserRuntime().sync.sessionActions;
}

/** The `horseId`, `type`, `durationS` and `visibility` that a new session starts with. */
export function useSessionDefaults() {
  return useStore(useUserRuntime().sync.sessionDefaults.store);
}
