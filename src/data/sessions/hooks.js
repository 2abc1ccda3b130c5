import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useUserRuntime } from '../../runtime/contexts';
import { ApiError, isTransientError } from '../ApiError';
import { findListedItem } from '../feed/cacheUpdates';
import { useMe } from '../me/hooks';
import { useLocalPhotoUris } from '../media/hooks';
import { useApiQuery, usePagedQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { useOutboxEntries } from '../sync/hooks';
import { toVisibleTrack } from './cacheUpdates';
import { matchesFilters } from './diaryFilters';
import { buildHorseDiaryQuery, buildUserDiaryQuery } from './diaryQueries';
import { getPublicRoute, getSession, getTrack } from './endpoints';
import { compareSessions, overlayDiary, overlaySession } from './pendingSessions';
import { overlayWeeks } from './weekTotals';

const DELETED_ERROR = new ApiError({
  status: 404,
  code: 'not_found',
  message: 'The session has a deleteSession entry in the outbox',
});

const findEntry = (entries, kind, sessionId) =>
  entries.find(entry => entry.kind === kind && entry.recordId === sessionId);

export function useLocalState() {
  const entries = useOutboxEntries();
  const localUris = useLocalPhotoUris();
  const rider = useMe().data;
  return useMemo(() => ({ entries, localUris, rider }), [entries, localUris, rider]);
}

function findPartialSession(queryClient, sessionId) {
  const diarySummary = queryClient
    .getQueriesData({ queryKey: queryKeys.sessionLists })
    .flatMap(([, diary]) => diary?.pages ?? [])
    .flatMap(page => page.items)
    .find(session => session.id === sessionId);
  const summary = diarySummary ?? findListedItem(queryClient, sessionId)?.session;
  return summary && { ...summary, isPartial: true, companions: [], sections: [], programRuns: [] };
}

/**
 * A `SessionDetail` with the unsent changes applied and a `syncStatus`: `synced`, `pending` or
 * `rejected`. Until the server answers it is the stored copy of a recent session. Without one, an
 * unreachable server gives the diary's summary, with `isPartial`.
 */
export function useSession(sessionId) {
  const { queryClient, sync } = useUserRuntime();
  const localState = useLocalState();
  const storedSession = useStore(sync.recentSessions.store, sessions =>
    sessions.find(({ id }) => id === sessionId),
  );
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
      query.data ??
      storedSession ??
      (isUnreachable ? findPartialSession(queryClient, sessionId) : undefined);
    return overlaySession(sessionId, serverSession, localState);
  }, [isUnreachable, localState, query.data, queryClient, sessionId, storedSession]);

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

/** The session's `PublicRoute`. Only the server can trim a route, so an unsent ride has none. */
export function usePublicRoute(sessionId) {
  const isUnsent = Boolean(findEntry(useOutboxEntries(), 'createSession', sessionId));
  const query = useApiQuery({
    queryKey: queryKeys.publicRoute(sessionId),
    request: api => getPublicRoute(api, sessionId),
    enabled: !isUnsent,
    staleTime: Infinity,
  });
  return { ...query, isUnsent };
}

function useDiary(options, { horseId, riderId, type, q }) {
  const localState = useLocalState();
  const query = usePagedQuery(options);
  const sessions = useMemo(
    () => overlayDiary(query.data ?? [], { horseId, riderId, type, q }, localState),
    [horseId, localState, q, query.data, riderId, type],
  );
  return { ...query, data: query.data || sessions.length > 0 ? sessions : undefined };
}

/** A horse's diary for `QueryList`, with unsent work. `filters` are query parameters. */
export function useHorseSessions(horseId, filters) {
  const options = buildHorseDiaryQuery(useUserRuntime(), horseId, filters);
  return useDiary(options, { ...filters, horseId });
}

/**
 * `useHorseSessions` plus the matches in the loaded part of the whole diary. Those are what a search
 * finds offline, and they include notes whose edit the server does not have yet.
 */
export function useFilteredHorseSessions(horseId, filters) {
  const query = useHorseSessions(horseId, filters);
  const loadedSessions = useHorseSessions(horseId).data ?? [];
  const listedIds = new Set(query.data?.map(({ id }) => id));
  const localMatches = loadedSessions.filter(
    session => !listedIds.has(session.id) && matchesFilters(session, filters),
  );
  // Partial results must not hide an error from the server.
  return localMatches.length === 0 || query.error?.status > 0
    ? query
    : { ...query, data: [...(query.data ?? []), ...localMatches].sort(compareSessions) };
}

/** A rider's diary for `QueryList`, with unsent work. */
export function useUserSessions(riderId) {
  return useDiary(buildUserDiaryQuery(useUserRuntime(), riderId), { riderId });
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
