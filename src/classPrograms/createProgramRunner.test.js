import { createRunnerHarness } from '../../test/classPrograms/createRunnerHarness';

const INDOOR_V5 = { classProgramId: 'V5', hasSignal: false };

/** Returns a harness that is `elapsedS` into the first phase. */
async function startFirstPhase(options, elapsedS = 10) {
  const harness = await createRunnerHarness(options);
  harness.runner.startProgram();
  harness.rideSeconds(15 + elapsedS);
  return harness;
}

async function rideToHold(options) {
  const harness = await startFirstPhase(options);
  harness.rideUntil('holding');
  return harness;
}

describe('status', () => {
  test('is none in a free ride', async () => {
    const { getState, runner } = await createRunnerHarness({ classProgramId: null });

    runner.startProgram();

    expect(getState()).toMatchObject({ status: 'none', phaseLabel: '' });
  });

  test('is running, with the phase label, after the countdown', async () => {
    const { getState } = await startFirstPhase();

    expect(getState()).toMatchObject({ status: 'running', phaseLabel: 'Arbetstempo tölt' });
  });

  test('is unchanged by a second start', async () => {
    const { getState, runner } = await startFirstPhase();

    runner.startProgram();

    expect(getState().status).toBe('running');
  });

  test('is ready in a new ride after one was discarded during a run', async () => {
    const { getState, recorder } = await startFirstPhase();

    await recorder.clear();
    await recorder.start({ classProgramId: 'V1' });

    expect(getState()).toMatchObject({ status: 'ready', program: { id: 'V1' } });
  });
});

describe('hold', () => {
  test('lasts until the rider continues', async () => {
    const { getState, rideSeconds } = await rideToHold();

    rideSeconds(600);

    expect(getState().status).toBe('holding');
  });

  test('ends through the lock-screen action', async () => {
    const { getState, localNotifications } = await rideToHold();
    const [action] = localNotifications.getShown()[0].actions;

    localNotifications.emitAction({ actionId: action.id });

    expect([action.title, getState().status]).toEqual(['Varv bytt – fortsätt', 'running']);
  });

  test('leaves no notification after the ride ends', async () => {
    const { localNotifications, recorder } = await rideToHold();

    await recorder.end();

    expect(localNotifications.getShown()).toEqual([]);
  });

  test('is followed by the next phase after 10 s in timetable mode', async () => {
    const { getState, runner } = await rideToHold({ classProgramId: 'T7' });

    runner.continueProgram();

    expect(getState()).toMatchObject({ stage: 'approach', remaining: 10 });
  });

  test('works when notifications are refused', async () => {
    const { getState, rideProgram } = await createRunnerHarness({
      arrangeServices: services => services.localNotifications.setPermitted(false),
    });

    rideProgram();

    expect(getState()).toMatchObject({ status: 'finished', isLockScreenActionAvailable: false });
  });
});

describe('commands', () => {
  test.each(['track', 'timetable'])('pause freezes %s mode', async cueMode => {
    const { getState, recorder, rideSeconds } = await startFirstPhase({ cueMode });
    const { remaining } = getState();

    await recorder.pause();
    rideSeconds(300);
    await recorder.resume();

    expect(getState()).toMatchObject({ phaseIndex: 0, remaining });
  });

  test('a ride that is ended and resumed continues its phase', async () => {
    const { getState, recorder, rideSeconds } = await startFirstPhase(INDOOR_V5);

    await recorder.end();
    await recorder.resume();
    rideSeconds(20);

    expect(getState()).toMatchObject({ phaseIndex: 0, remaining: 80 });
  });

  test('repeatCue speaks the current phase', async () => {
    const { runner, spokenTexts } = await startFirstPhase();

    runner.repeatCue();

    expect(spokenTexts.slice(-2)).toEqual(['Arbetstempo tölt.', 'Arbetstempo tölt.']);
  });

  test('skipPhase starts the next phase at its full duration', async () => {
    const { getState, runner } = await startFirstPhase({ ...INDOOR_V5, durationsS: { trot: 45 } });

    runner.skipPhase();

    expect(getState()).toMatchObject({ phaseLabel: 'Trav', remaining: 45 });
  });

  test('skipPhase stops at a change of direction', async () => {
    const { getState, runner } = await startFirstPhase();

    runner.skipPhase();

    expect(getState().status).toBe('holding');
  });

  test('a class chosen during the warm-up replaces the class of the ride', async () => {
    const { programSettings, recorder } = await createRunnerHarness();

    await programSettings.saveSettings({ classProgramId: 'V2' });

    expect(recorder.store.getState().setup.classProgramId).toBe('V2');
  });
});

describe('cues', () => {
  test('track mode announces a lost and a restored signal once', async () => {
    const { rideSeconds, spokenTexts } = await startFirstPhase();

    rideSeconds(25, { hasSignal: false });
    rideSeconds(3);

    expect(spokenTexts.slice(3)).toEqual([
      'Ingen GPS-signal. Programmet väntar.',
      'GPS-signalen är tillbaka.',
    ]);
  });

  test('track mode does not leave the countdown without a fix', async () => {
    const { getState } = await startFirstPhase({ hasSignal: false });

    expect(getState()).toMatchObject({ status: 'countdown', isGpsLost: true });
  });

  test('a stall speaks only the current phase', async () => {
    const { clock, spokenTexts } = await startFirstPhase(INDOOR_V5);
    const { getMonotonicMs } = clock;

    clock.getMonotonicMs = () => getMonotonicMs() + 230_000;
    clock.advance(1000);

    expect(spokenTexts.slice(3)).toEqual(['Mellanskritt.']);
  });

  test('a missing voice is reported before the start', async () => {
    const { getState } = await createRunnerHarness({
      arrangeServices: services => services.textToSpeech.setVoiceAvailable(false),
    });

    expect(getState()).toMatchObject({ status: 'ready', isVoiceAvailable: false });
  });

  test('vibration tells the cues apart without a voice', async () => {
    const { rideProgram, vibration } = await createRunnerHarness({
      classProgramId: 'T7',
      arrangeServices: services => services.textToSpeech.setVoiceAvailable(false),
    });

    rideProgram();

    expect(vibration.playedCues.map(cue => cue.pulseCount)).toEqual([1, 1, 2, 4, 1, 1, 2, 3]);
  });

  test('speech follows the language of the app', async () => {
    const { i18n, runner, spokenTexts } = await startFirstPhase();

    await i18n.changeLanguage('en');
    runner.repeatCue();

    expect(spokenTexts.at(-1)).toBe('Slow tölt.');
  });

  test('an anticlockwise lap is the left rein', async () => {
    const { getState } = await startFirstPhase({}, 45);

    expect(getState().rein).toBe('left');
  });
});
