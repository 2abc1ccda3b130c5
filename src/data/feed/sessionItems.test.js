import { buildPostItem } from '../../../test/factories/feed';
import {
  buildSessionInput,
  buildSessionSummary,
  SESSION_ID,
} from '../../../test/factories/sessions';
import { buildUser } from '../../../test/factories/users';
import { buildSessionItem, overlayFeed } from './sessionItems';

const NEWER_POST = buildPostItem({ id: 'newer', publishedAt: '2027-01-14T09:00:00Z' });
const OLDER_POST = buildPostItem({ id: 'older', publishedAt: '2027-01-14T06:30:00Z' });
const SERVER_ITEM = buildSessionItem(buildSessionSummary());

function applyEntry(serverItems, kind, { hasNextPage = false } = {}) {
  const body = buildSessionInput({ photoIds: [] });
  const entry = {
    kind,
    recordId: SESSION_ID,
    status: 'pending',
    photoIds: [],
    payload: { body, overview: body },
  };
  return overlayFeed(
    serverItems,
    { entries: [entry], localUris: {}, rider: buildUser() },
    { hasNextPage },
  );
}

test('lists an unsent session at its end time', () => {
  const items = applyEntry([NEWER_POST, OLDER_POST], 'createSession');

  expect(items.map(({ id }) => id)).toEqual(['newer', SESSION_ID, 'older']);
});

test('leaves out an unsent session that belongs on a later page', () => {
  expect(applyEntry([NEWER_POST], 'createSession', { hasNextPage: true })).toEqual([NEWER_POST]);
});

test('lists a session whose response was lost once', () => {
  expect(applyEntry([SERVER_ITEM], 'createSession')).toHaveLength(1);
});

test('hides a session with an unsent deletion', () => {
  expect(applyEntry([SERVER_ITEM], 'deleteSession')).toEqual([]);
});
