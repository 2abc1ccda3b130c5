import { hashKey } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import { getUserStoragePath } from '../../runtime/userStorage';
import { queryKeys } from '../queryKeys';
import { toSummary } from './cacheUpdates';
import { getSession } from './endpoints';

const FORMAT_VERSION = 1;
const MAX_SESSION_COUNT = 10;

async function readSessions(fileStorage, path) {
  const record = JSON.parse(await fileStorage.readText(path));
  return record?.formatVersion === FORMAT_VERSION ? record.sessions : [];
}

const matchesSummary = (session, summary) => hashKey([toSummary(session)]) === hashKey([summary]);

/**
 * Keeps the `SessionDetail` of the user's latest sessions in `store`, for use without a connection.
 * They have a file of their own, as a long ride's sections could exceed the query cache's limit.
 */
export async function openRecentSessions({ services: { fileStorage }, userId, api, queryClient }) {
  const path = getUserStoragePath(userId, 'recentSessions.json');
  const diaryKey = queryKeys.userSessions(userId, {});
  // The server has everything in the file, so failing to read or write it loses nothing.
  const restoredSessions = await readSessions(fileStorage, path).catch(() => []);
  const store = createStore(() => restoredSessions);
  let lastWrite = Promise.resolve();

  function writeSessions(sessions) {
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, sessions });
    lastWrite = lastWrite.then(() => fileStorage.writeText(path, text)).catch(() => {});
  }

  const findSession = sessionId =>
    queryClient.getQueryData(queryKeys.session(sessionId)) ??
    store.getState().find(({ id }) => id === sessionId);

  /** One request at a time, so that they do not crowd out the outbox on a weak signal. */
  async function fetchOutdatedSessions(summaries) {
    for (const summary of summaries) {
      const session = findSession(summary.id);
      if (!session || !matchesSummary(session, summary)) {
        await queryClient.fetchQuery({
          queryKey: queryKeys.session(summary.id),
          queryFn: () => getSession(api, summary.id),
          staleTime: 0,
        });
      }
    }
  }

  function handleCacheEvent({ action, query }) {
    const diary = action?.type === 'success' && queryClient.getQueryData(diaryKey);
    if (!diary) {
      return;
    }
    const summaries = diary.pages[0].items.slice(0, MAX_SESSION_COUNT);
    const sessions = summaries.map(({ id }) => findSession(id)).filter(Boolean);
    if (!shallow(sessions, store.getState())) {
      store.setState(sessions, true);
      writeSessions(sessions);
    }
    if (query.queryHash === hashKey(diaryKey) && !action.manual) {
      // After a failure, the diary's next response starts this again.
      fetchOutdatedSessions(summaries).catch(() => {});
    }
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(handleCacheEvent);

  async function dispose() {
    unsubscribe();
    await lastWrite;
  }

  return { store, dispose };
}
