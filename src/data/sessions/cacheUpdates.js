import { cacheSessionItem, removeCachedItem, updateCachedItem } from '../feed/cacheUpdates';
import { cacheTicks } from '../plans/pendingTicks';
import { queryKeys } from '../queryKeys';
import { compareSessions } from './pendingSessions';
import { addSessionToWeeks, removeSessionFromWeeks } from './weekTotals';

const DETAIL_FIELDS = ['photoIds', 'companions', 'sections', 'programRuns'];

export const toSummary = session =>
  Object.fromEntries(Object.entries(session).filter(([name]) => !DETAIL_FIELDS.includes(name)));

export const toVisibleTrack = track => ({ segments: track?.segments ?? [], isTrimmed: false });

/** A response that was requested before the write would undo the update when it arrives. */
function cancelOutdatedQueries(queryClient, sessionId) {
  const keys = [queryKeys.sessionLists, queryKeys.session(sessionId)];
  return Promise.all(keys.map(queryKey => queryClient.cancelQueries({ queryKey })));
}

/** Setting data clears a query's error, so a result that the server has hidden is skipped. */
function updateQueries(queryClient, filters, updateData) {
  const predicate = ({ state }) => state.data !== undefined && state.error?.status !== 404;
  queryClient.setQueriesData({ ...filters, predicate }, updateData);
}

function updateDiaries(queryClient, filters, updateItems) {
  updateQueries(queryClient, filters, diary => ({
    ...diary,
    pages: diary.pages.map((page, index) => ({ ...page, items: updateItems(page.items, index) })),
  }));
}

function updateDiaryRows(queryClient, sessionId, updateSession) {
  updateDiaries(queryClient, { queryKey: queryKeys.sessionLists }, items =>
    items.map(item => (item.id === sessionId ? updateSession(item) : item)).filter(Boolean),
  );
}

function updateWeeks(queryClient, overview, applySession) {
  // Without its week, the key is a prefix of all the horse's statistics.
  const queryKey = queryKeys.weeklyStatistics(overview.horse?.id).filter(Boolean);
  updateQueries(queryClient, { queryKey }, statistics => ({
    ...statistics,
    weeks: applySession(statistics.weeks, overview),
  }));
}

export async function cacheCreatedSession(queryClient, { body, overview }, session) {
  await cacheTicks(queryClient, 'createSession', { body });
  await cancelOutdatedQueries(queryClient, session.id);
  queryClient.setQueryData(queryKeys.session(session.id), session);
  queryClient.setQueryData(queryKeys.track(session.id), toVisibleTrack(body.track));
  updateWeeks(queryClient, overview, addSessionToWeeks);

  updateDiaryRows(queryClient, session.id, () => null);
  const diaryKeys = [
    queryKeys.userSessions(session.rider.id, {}),
    queryKeys.horseSessions(session.horse?.id, {}),
  ];
  for (const queryKey of diaryKeys) {
    updateDiaries(queryClient, { queryKey, exact: true }, (items, pageIndex) =>
      pageIndex === 0 ? [...items, toSummary(session)].sort(compareSessions) : items,
    );
  }
  cacheSessionItem(queryClient, toSummary(session));
}

export async function cacheEditedSession(queryClient, payload, session) {
  await cancelOutdatedQueries(queryClient, session.id);
  queryClient.setQueryData(queryKeys.session(session.id), session);
  updateDiaryRows(queryClient, session.id, () => toSummary(session));
  cacheSessionItem(queryClient, toSummary(session));
}

export async function cacheDeletedSession(queryClient, { overview }) {
  await cacheTicks(queryClient, 'deleteSession', { overview });
  await cancelOutdatedQueries(queryClient, overview.id);
  queryClient.removeQueries({ queryKey: queryKeys.session(overview.id) });
  queryClient.removeQueries({ queryKey: queryKeys.track(overview.id) });
  updateWeeks(queryClient, overview, removeSessionFromWeeks);
  updateDiaryRows(queryClient, overview.id, () => null);
  removeCachedItem(queryClient, overview.id);
}

export async function cacheUploadedPhoto(queryClient, { parentRecordId: sessionId }, photo) {
  const addPhoto = session =>
    session.photos.some(({ id }) => id === photo.id)
      ? session
      : { ...session, photos: [...session.photos, photo] };
  await cancelOutdatedQueries(queryClient, sessionId);
  updateQueries(queryClient, { queryKey: queryKeys.session(sessionId) }, addPhoto);
  updateDiaryRows(queryClient, sessionId, addPhoto);
  updateCachedItem(queryClient, sessionId, item => ({ ...item, session: addPhoto(item.session) }));
}
