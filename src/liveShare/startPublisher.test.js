import { SARA, startSharedRide } from '../../test/liveShare/openLiveShareHarness';

test('sends one position for each fix', async () => {
  const { getPositions } = await startSharedRide();

  expect(getPositions().map(({ durationS }) => durationS)).toEqual([1, 2, 3]);
});

test('reports who is watching', async () => {
  const { getShareState, server, simulateRiding } = await startSharedRide();

  server.watcherIds = ['maja'];
  await simulateRiding({ durationS: 1 });

  expect(getShareState()).toMatchObject({ status: 'live', watcherIds: ['maja'] });
});

test('keeps sending during a pause', async () => {
  const { getPositions, recorder, simulateRiding } = await startSharedRide();

  await recorder.pause();
  await simulateRiding({ durationS: 61, speedMs: 0 });

  expect(getPositions().at(-1)).toMatchObject({ isPaused: true, standstillS: 60 });
});

test('reports a failure when the socket drops', async () => {
  const { getShareState, socketServer } = await startSharedRide();

  await socketServer.replayEvents([{ isDropped: true }]);

  expect(getShareState().status).toBe('failing');
});

test('reports a failure when an open socket acknowledges nothing for 10 s', async () => {
  const { getShareState, server, simulateRiding } = await startSharedRide();

  server.isAcknowledging = false;
  await simulateRiding({ durationS: 10 });

  expect(getShareState().status).toBe('failing');
});

test('registers the share again when acknowledgements stop', async () => {
  const { server, shareRequests, simulateRiding } = await startSharedRide();

  server.isAcknowledging = false;
  await simulateRiding({ durationS: 10 });

  expect(shareRequests).toHaveLength(2);
});

test('sends only the latest position when a ride that began offline gets a signal', async () => {
  const { getPositions, setSignal } = await startSharedRide({ hasSignal: false });

  await setSignal(true);

  expect(getPositions().map(({ durationS }) => durationS)).toEqual([3]);
});

test('holds positions back until the server has the changed viewers', async () => {
  const { getPositions, liveShare, server, simulateRiding } = await startSharedRide();
  server.isHttpUp = false;

  liveShare.setContacts([SARA]);
  await simulateRiding({ durationS: 20 });

  expect(getPositions()).toHaveLength(3);
});

test('repeats the last fix with its age when GPS is lost', async () => {
  const { clock, getPositions } = await startSharedRide();

  await clock.advanceAsync(10_000);

  expect(getPositions().map(({ ageMs }) => ageMs)).toEqual([0, 0, 0, 5000, 10_000]);
});

test('reports missing GPS after 30 s', async () => {
  const { clock, getShareState } = await startSharedRide();

  await clock.advanceAsync(30_000);

  expect(getShareState().status).toBe('noGps');
});

test('reports that the server has no viewer left', async () => {
  const { getShareState, server, simulateRiding } = await startSharedRide();

  server.viewerIds = [];
  await simulateRiding({ durationS: 1 });

  expect(getShareState().status).toBe('noViewers');
});
