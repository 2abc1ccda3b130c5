import { belongsToRecord } from '../../sync/entryOrder';
import { overlaySession } from '../sessions/pendingSessions';

/**
 * Returns the item that the server makes of a new session.
 * @returns {import('../schema').FeedItemDetail}
 */
export function buildSessionItem(session) {
  return {
    id: session.id,
    kind: 'session',
    publishedAt: new Date(Date.parse(session.startedAt) + session.durationS * 1000).toISOString(),
    author: session.rider,
    horse: session.horse,
    likeCount: 0,
    isLiked: false,
    commentCount: 0,
    session,
  };
}

/** Inserts `item` by time. One that is listed already, or belongs on a later page, is left out. */
export function insertItem(items, item, { hasNextPage }) {
  if (items.some(({ id }) => id === item.id)) {
    return items;
  }
  const publishedMs = Date.parse(item.publishedAt);
  const index = items.findIndex(({ publishedAt }) => Date.parse(publishedAt) <= publishedMs);
  if (index === -1) {
    return hasNextPage ? items : [...items, item];
  }
  return [...items.slice(0, index), item, ...items.slice(index)];
}

function overlayItem(item, localState) {
  if (!item.session || !localState.entries.some(entry => belongsToRecord(entry, item.id))) {
    return item;
  }
  const session = overlaySession(item.id, item.session, localState);
  return session && { ...item, session };
}

/**
 * Applies the outbox to the server's items. A session that the server does not have yet gets
 * `isUnsent`. Items without unsent work keep their identity, so their cards do not render again.
 */
export function overlayFeed(serverItems, localState, { hasNextPage }) {
  const unsentItems = localState.entries
    .filter(entry => entry.kind === 'createSession')
    .map(entry => overlaySession(entry.recordId, undefined, localState))
    .filter(Boolean)
    .map(session => ({ ...buildSessionItem(session), isUnsent: true }));
  return unsentItems.reduce(
    (items, item) => insertItem(items, item, { hasNextPage }),
    serverItems.map(item => overlayItem(item, localState)).filter(Boolean),
  );
}
