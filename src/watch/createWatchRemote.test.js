import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { createFakeAppState } from '../../test/createFakeAppState';
import { createRideDraftHarness } from '../../test/recording/createRideDraftHarness';
import { createI18n } from '../i18n/createI18n';
import { createWatchRemote } from './createWatchRemote';

function createFakeProgramRunner() {
  const store = createStore(() => ({ status: 'none', phaseLabel: '' }));
  return {
    store,
    startProgram: () => store.setState({ status: 'countdown' }),
    continueProgram: () => store.setState({ status: 'running' }),
  };
}

function createWatchHarness(options) {
  const harness = createRideDraftHarness(options);
  const { clock, watchConnectivity } = harness;
  const dependencies = {
    ...harness,
    appState: createFakeAppState(),
    programRunner: createFakeProgramRunner(),
  };
  const remote = createWatchRemote({ ...dependencies, services: harness, i18n: createI18n('sv') });
  return {
    ...dependencies,
    remote,
    getWatchState: watchConnectivity.getLastState,
    collectStates() {
      const states = [];
      watchConnectivity.onState(state => states.push(state));
      return states;
    },
    async sendCommand(type, overrides) {
      watchConnectivity.emitCommand({
        commandId: createUuid(),
        type,
        sentAtMs: clock.now(),
        ...overrides,
      });
      await clock.advanceAsync(0);
    },
  };
}

async function startWatchHarness() {
  const harness = createWatchHarness();
  await harness.sendCommand('start');
  return harness;
}

describe('commands', () => {
  test.each([
    [['start'], 'recording'],
    [['start', 'pause'], 'paused'],
    [['start', 'pause', 'resume'], 'recording'],
    [['start', 'pause', 'end'], 'ended'],
    [['start', 'pause', 'end', 'resume'], 'ended'],
    [['start', 'pause', 'end', 'start'], 'ended'],
  ])('%j leaves the ride %s', async (types, expectedStatus) => {
    const harness = createWatchHarness();

    for (const type of types) {
      await harness.sendCommand(type);
      await harness.simulateRiding({ durationS: 2 });
    }

    expect(harness.getState().status).toBe(expectedStatus);
  });

  test.each([
    ['startProgram', 'countdown'],
    ['continueProgram', 'running'],
  ])('passes %s to the program runner', async (type, expectedStatus) => {
    const harness = await startWatchHarness();

    await harness.sendCommand(type);

    expect(harness.getWatchState().programStatus).toBe(expectedStatus);
  });

  test('starts the ride that is set up on the phone', async () => {
    const harness = createWatchHarness();
    harness.rideDraft.updateChoices({ horseId: 'horse-2' });

    await harness.sendCommand('start');

    expect(harness.getState().setup.horseId).toBe('horse-2');
  });

  test('ignores a repeated pause after a resume', async () => {
    const harness = await startWatchHarness();
    await harness.sendCommand('pause', { commandId: 'pause-1' });
    await harness.sendCommand('resume');

    await harness.sendCommand('pause', { commandId: 'pause-1' });

    expect(harness.getState().status).toBe('recording');
  });

  test('does not start GPS from the background', async () => {
    const harness = createWatchHarness();
    harness.appState.setState('background');

    await harness.sendCommand('start');

    expect(harness.geolocation.isWatching()).toBe(false);
  });

  test('resumes a waiting ride in the background', async () => {
    const harness = createWatchHarness();
    await harness.rideDraft.startRide({ isPaused: true });
    harness.appState.setState('background');

    await harness.sendCommand('resume');

    expect(harness.getState().status).toBe('recording');
  });

  test('leaves nothing to save after an end of a waiting ride', async () => {
    const harness = createWatchHarness();
    await harness.rideDraft.startRide({ isPaused: true });

    await harness.sendCommand('end');

    expect(harness.getState().status).toBe('idle');
  });
});

describe('state', () => {
  test('holds the totals and translated labels', async () => {
    const harness = await startWatchHarness();

    await harness.simulateRiding({ durationS: 21, speedMs: 3 });

    expect(harness.getWatchState()).toEqual({
      status: 'recording',
      distanceM: 57,
      durationS: 21,
      sentAtMs: Date.parse('2027-01-14T08:12:21+01:00'),
      gaitLabel: 'Tölt',
      tempoLabel: 'Mellantempo',
      phaseLabel: '',
      programStatus: 'none',
    });
  });

  test('is sent every 5 s while recording without fixes', async () => {
    const harness = await startWatchHarness();
    const states = harness.collectStates();

    await harness.clock.advanceAsync(16_000);

    expect(states.map(state => state.durationS)).toEqual([5, 10, 15]);
  });

  test('is sent at once when the phase changes', async () => {
    const harness = await startWatchHarness();

    harness.programRunner.store.setState({ phaseLabel: 'Ökad tölt' });

    expect(harness.getWatchState().phaseLabel).toBe('Ökad tölt');
  });

  test('is sent again after a command without effect', async () => {
    const harness = createWatchHarness();
    const states = harness.collectStates();

    await harness.sendCommand('pause');

    expect(states.map(state => state.status)).toEqual(['ready']);
  });

  test('is unavailable in the background without a ride', () => {
    const harness = createWatchHarness();

    harness.appState.setState('background');

    expect(harness.getWatchState().status).toBe('unavailable');
  });

  test('is unavailable after a start without location permission', async () => {
    const harness = createWatchHarness();
    harness.geolocation.setPermission('denied');

    await harness.sendCommand('start');

    expect(harness.getWatchState().status).toBe('unavailable');
  });

  test('becomes ready when the first horse is added', () => {
    const harness = createWatchHarness({ horseIds: [] });
    const states = harness.collectStates();

    harness.setHorseIds(['horse-1']);

    expect(states.map(state => state.status)).toEqual(['ready']);
  });

  test('is unavailable after dispose', () => {
    const harness = createWatchHarness();

    harness.remote.dispose();

    expect(harness.getWatchState().status).toBe('unavailable');
  });
});
