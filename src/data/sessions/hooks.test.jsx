import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { buildErrorReply, NETWORK_FAILURE } from '../../../test/createFakeApi';
import { buildHorse, HORSE_ID } from '../../../test/factories/horses';
import { buildSignedPhoto, PICKED_IMAGE } from '../../../test/factories/photos';
import {
  buildSession,
  buildSessionInput,
  buildSessionSummary,
  SESSION_ID,
} from '../../../test/factories/sessions';
import { USER_ID } from '../../../test/factories/users';
import { buildFixes } from '../../../test/recording/buildFixes';
import { createSyncHarness } from '../../../test/sync/createSyncHarness';
import { decodeRoutePreview, encodeTrack } from '../../recording/trackCodec';
import { UserRuntimeContext } from '../../runtime/contexts';
import { queryKeys } from '../queryKeys';
import {
  useFilteredHorseSessions,
  useHorseSessions,
  useSession,
  useSessionTrack,
  useUserSessions,
  useWeeksWithPendingSessions,
} from './hooks';

const OWN_DIARY_ROUTE = `GET /users/${USER_ID}/sessions`;
const DETAIL_ROUTE = `GET /sessions/${SESSION_ID}`;

const buildPage = items => ({ items, nextCursor: null });

function buildTrack() {
  const fixes = buildFixes([{ speedMs: 3, durationS: 999 }], { startedAtMs: 0 });
  const points = fixes.map(fix => ({ ...fix, timeMs: fix.timestampMs }));
  return encodeTrack([{ startedAtMs: 0, startMs: 0, endMs: 999_000, points }]);
}

/** Renders `useData` with an offline outbox. `renders` collects every value that it returns. */
async function renderDataHook(useData, handlers) {
  const app = await createSyncHarness({ handlers, isOnline: false });
  const renders = [];
  const wrapper = ({ children }) => (
    <UserRuntimeContext value={app.userRuntime}>
      <QueryClientProvider client={app.queryClient}>{children}</QueryClientProvider>
    </UserRuntimeContext>
  );
  renderHook(() => renders.push(useData()), { wrapper });
  await waitFor(() => expect(renders.at(-1).isFetching).not.toBe(true));
  return { app, renders, getResult: () => renders.at(-1) };
}

describe('diaries', () => {
  const useOwnDiary = () => useUserSessions(USER_ID);

  test('sorts an unsent session among the stored ones', async () => {
    const { app, getResult } = await renderDataHook(useOwnDiary, {
      [OWN_DIARY_ROUTE]: buildPage([
        buildSessionSummary({ id: 'later', startedAt: '2027-01-14T07:00:00Z' }),
        buildSessionSummary({ id: 'earlier', startedAt: '2027-01-13T07:00:00Z' }),
      ]),
    });
    await act(() => app.createSession(buildSessionInput()));
    expect(getResult().data.map(({ id, syncStatus }) => [id, syncStatus])).toEqual([
      ['later', 'synced'],
      [SESSION_ID, 'pending'],
      ['earlier', 'synced'],
    ]);
  });

  test.each([
    ['another horse', () => useHorseSessions('other-horse')],
    ['another rider', () => useUserSessions('other-user')],
  ])('keeps an unsent session out of the diary of %s', async (_, useDiary) => {
    const { app, getResult } = await renderDataHook(useDiary);
    await act(() => app.createSession(buildSessionInput()));
    expect(getResult().data).toBeUndefined();
  });

  test('lists a session once when its response was lost', async () => {
    const { app, getResult } = await renderDataHook(useOwnDiary, {
      [OWN_DIARY_ROUTE]: buildPage([buildSessionSummary()]),
    });
    await act(() => app.createSession(buildSessionInput()));
    expect(getResult().data).toHaveLength(1);
  });

  test('shows one session with one photo in every render until both are confirmed', async () => {
    const { app, renders, getResult } = await renderDataHook(useOwnDiary, {
      [OWN_DIARY_ROUTE]: buildPage([]),
    });
    app.fakeApi.handlers[OWN_DIARY_ROUTE] = NETWORK_FAILURE;
    const photo = await act(() => app.photoStore.importPhoto(PICKED_IMAGE));
    await act(() => app.createSession(buildSessionInput({ photos: [photo] })));
    const firstRenderIndex = renders.length - 1;

    await act(app.reconnect);
    await waitFor(() => expect(getResult().data[0].syncStatus).toBe('synced'));

    const photoCounts = renders
      .slice(firstRenderIndex)
      .map(({ data }) => JSON.stringify(data.map(session => session.photos.length)));
    expect(new Set(photoCounts)).toEqual(new Set(['[1]']));
  });

  test('marks a refused session as rejected', async () => {
    const { app, getResult } = await renderDataHook(() => useHorseSessions(HORSE_ID), {
      'POST /sessions': buildErrorReply(403, 'forbidden'),
    });
    await act(() => app.createSession(buildSessionInput()));
    await act(app.reconnect);
    expect(getResult().data).toMatchObject([{ syncStatus: 'rejected' }]);
  });

  test('hides a session whose deletion is unsent', async () => {
    const { app, getResult } = await renderDataHook(useOwnDiary, {
      [OWN_DIARY_ROUTE]: buildPage([buildSessionSummary()]),
    });
    await act(() => app.deleteSession(buildSession()));
    expect(getResult().data).toEqual([]);
  });

  test('samples the track of an unsent ride into a route preview', async () => {
    const { app, getResult } = await renderDataHook(useOwnDiary);
    await act(() => app.createSession(buildSessionInput({ track: buildTrack() })));
    const [line] = decodeRoutePreview(getResult().data[0].routePreview);
    expect([line.length, line[0].offsetS, line.at(-1).offsetS]).toEqual([201, 0, 999]);
  });

  test("prefetches an own horse's diary as a persisted query", async () => {
    const app = await createSyncHarness({
      handlers: { [`GET /horses/${HORSE_ID}/sessions`]: buildPage([]) },
    });
    app.queryClient.setQueryData(queryKeys.ownHorses, [buildHorse()]);
    await app.advanceClock();
    const queryKey = queryKeys.horseSessions(HORSE_ID, {});
    const { meta, state } = app.queryClient.getQueryCache().find({ queryKey });
    expect([meta.isPersisted, state.status]).toEqual([true, 'success']);
  });
});

describe('diary search', () => {
  const HORSE_DIARY_ROUTE = `GET /horses/${HORSE_ID}/sessions`;
  const useSearch = () => useFilteredHorseSessions(HORSE_ID, { q: 'pigg' });

  test('lists only the unsent sessions that match', async () => {
    const { app, getResult } = await renderDataHook(useSearch);
    await act(() => app.createSession(buildSessionInput({ notes: 'Pigg' })));
    await act(() => app.createSession(buildSessionInput({ id: 'other-session', notes: 'Trött' })));
    expect(getResult().data).toMatchObject([{ notes: 'Pigg' }]);
  });

  test('finds a note whose edit is unsent', async () => {
    const { app, getResult } = await renderDataHook(useSearch, {
      [HORSE_DIARY_ROUTE]: ({ params }) => buildPage(params.q ? [] : [buildSessionSummary()]),
    });
    await act(() => app.updateSession(buildSession(), { notes: 'Pigg' }));
    expect(getResult().data).toMatchObject([{ notes: 'Pigg' }]);
  });
});

describe('one session', () => {
  const useDetail = () => useSession(SESSION_ID);

  test('applies later edits to an unsent session', async () => {
    const { app, getResult } = await renderDataHook(useDetail);
    await act(() => app.createSession(buildSessionInput()));
    await act(() => app.updateSession(getResult().data, { notes: 'Pigg' }));
    await act(() => app.changeVisibility(getResult().data, 'private'));
    expect(getResult().data).toMatchObject({ notes: 'Pigg', visibility: 'private' });
  });

  test('applies an unsent gait correction', async () => {
    const section = { idx: 0, startS: 0, endS: 2700, gait: 'trot', userCorrected: false };
    const { app, getResult } = await renderDataHook(useDetail, {
      [DETAIL_ROUTE]: buildSession({ sections: [section] }),
    });
    await act(() => app.correctSections(getResult().data, [{ idx: 0, gait: 'tolt' }]));
    expect(getResult().data).toMatchObject({
      sections: [{ ...section, gait: 'tolt', userCorrected: true }],
      gaitRuns: [{ gait: 'tolt', endS: 2700 }],
    });
  });

  test('keeps a photo that another phone is uploading when one is removed', async () => {
    const app = await createSyncHarness({ isOnline: false });
    const session = buildSession({
      photos: [buildSignedPhoto('uploaded')],
      photoIds: ['uploaded', 'elsewhere'],
    });
    await app.updateSession(session, { photos: [] });
    expect(app.getEntries()[0].payload.body.photoIds).toEqual(['elsewhere']);
  });

  test("falls back to the diary's summary when the server is unreachable", async () => {
    const { getResult } = await renderDataHook(useDetail, {
      [OWN_DIARY_ROUTE]: buildPage([buildSessionSummary()]),
    });
    expect(getResult().data).toMatchObject({ distanceM: 6000, isPartial: true, sections: [] });
  });

  test('reads the track of an unsent ride from the outbox', async () => {
    const { app, getResult } = await renderDataHook(() => useSessionTrack(SESSION_ID));
    const track = buildTrack();
    await act(() => app.createSession(buildSessionInput({ track })));
    expect(getResult().data).toEqual({ ...track, isTrimmed: false });
  });
});

describe('weekly totals', () => {
  function renderWeek(sessionIds) {
    const totals = { sessionCount: 1, distanceM: 6000, durationS: 2700, classProgramCount: 0 };
    const weeks = [{ weekStart: '2027-01-11', sessionIds, ...totals }];
    return renderDataHook(() => useWeeksWithPendingSessions(HORSE_ID, weeks)[0]);
  }

  test('adds an unsent session and its completed programs', async () => {
    const { app, getResult } = await renderWeek(['other-session']);
    const programRuns = [{ isCompleted: true }, { isCompleted: false }];
    await act(() => app.createSession(buildSessionInput({ programRuns })));
    expect(getResult()).toMatchObject({ sessionCount: 2, distanceM: 12_000, classProgramCount: 1 });
  });

  test('does not add a session that the server has counted', async () => {
    const { app, getResult } = await renderWeek([SESSION_ID]);
    await act(() => app.createSession(buildSessionInput()));
    expect(getResult()).toMatchObject({ sessionCount: 1, distanceM: 6000 });
  });

  test('subtracts a session whose deletion is unsent', async () => {
    const { app, getResult } = await renderWeek([SESSION_ID]);
    await act(() => app.deleteSession(buildSession()));
    expect(getResult()).toMatchObject({ sessionCount: 0, distanceM: 0 });
  });
});
