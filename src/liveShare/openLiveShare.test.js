import {
  MAJA,
  openLiveShareHarness,
  startSharedRide,
} from '../../test/liveShare/openLiveShareHarness';

const listEndReasons = ({ endRequests }) => endRequests.map(({ reason }) => reason);

test('shares nothing before the ride starts', async () => {
  const { getShareState, liveShare, shareRequests } = await openLiveShareHarness();

  liveShare.setContacts([MAJA]);
  liveShare.setEnabled(true);

  expect([getShareState().status, shareRequests]).toEqual(['ready', []]);
});

test('starts sharing in the middle of a ride', async () => {
  const { getShareState, liveShare, recorder, simulateRiding } = await openLiveShareHarness();
  await recorder.start({});

  liveShare.setContacts([MAJA]);
  liveShare.setEnabled(true);
  await simulateRiding({ durationS: 2 });

  expect(getShareState().status).toBe('live');
});

test('remembers the contacts but does not share the next ride', async () => {
  const { getShareState, recorder } = await startSharedRide();
  await recorder.end();
  await recorder.clear();

  await recorder.start({});

  expect(getShareState()).toMatchObject({ contacts: [MAJA], status: 'off' });
});

test('turns sharing off at a restart without a ride', async () => {
  const { clock, liveShare, restartApp } = await openLiveShareHarness();
  liveShare.setContacts([MAJA]);
  liveShare.setEnabled(true);
  await clock.advanceAsync(0);

  const { getShareState } = await restartApp();

  expect(getShareState()).toMatchObject({ contacts: [MAJA], status: 'off' });
});

test('ends the share when the rider ends the ride', async () => {
  const harness = await startSharedRide();

  await harness.recorder.end();
  await harness.clock.advanceAsync(0);

  expect(listEndReasons(harness)).toEqual(['rideEnded']);
});

test('stops the share when the last viewer is removed', async () => {
  const harness = await startSharedRide();

  harness.liveShare.setContacts([]);
  await harness.clock.advanceAsync(0);

  expect(listEndReasons(harness)).toEqual(['stopped']);
});

test('sends no position after sharing is stopped', async () => {
  const { getPositions, liveShare, simulateRiding } = await startSharedRide();

  liveShare.setEnabled(false);
  await simulateRiding({ durationS: 10 });

  expect(getPositions()).toHaveLength(3);
});

test('delivers an End made offline after a restart', async () => {
  const { clock, recorder, restartApp, setSignal } = await startSharedRide();
  await setSignal(false);
  await recorder.end();
  await clock.advanceAsync(0);

  expect(listEndReasons(await restartApp())).toEqual(['rideEnded']);
});

test('gives a ride that continues after End a higher revision than the End', async () => {
  const { endRequests, recorder, setSignal, shareRequests } = await startSharedRide();
  await setSignal(false);
  await recorder.end();
  await recorder.resume();

  await setSignal(true);

  expect(shareRequests.at(-1).revision).toBeGreaterThan(endRequests[0].revision);
});

test('leaves the share open after an app kill', async () => {
  const { endRequests, getShareState } = await (await startSharedRide()).restartApp();

  expect([getShareState().status, endRequests]).toEqual(['interrupted', []]);
});

test('leaves the share open when the pause times out', async () => {
  const { clock, endRequests, getShareState, recorder } = await startSharedRide();
  await recorder.pause();

  clock.advance(7_201_000);
  await clock.advanceAsync(0);

  expect([getShareState().status, endRequests]).toEqual(['interrupted', []]);
});

test('shares again when a killed ride is continued', async () => {
  const { getShareState, recorder, simulateRiding } = await (await startSharedRide()).restartApp();

  await recorder.resume();
  await simulateRiding({ durationS: 2 });

  expect(getShareState().status).toBe('live');
});

test('ends the share when a killed ride is saved or discarded', async () => {
  const harness = await (await startSharedRide()).restartApp();

  await harness.recorder.clear();
  await harness.clock.advanceAsync(0);

  expect(listEndReasons(harness)).toEqual(['rideEnded']);
});
