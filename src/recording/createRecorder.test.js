import {
  createRecorderHarness,
  startRecorderHarness,
} from '../../test/recording/createRecorderHarness';
import { buildGaitProfile } from './gaits';

const HOUR_MS = 3_600_000;

describe('start', () => {
  test.each(['denied', 'imprecise', 'disabled'])(
    'stays idle when the permission is %s',
    async permission => {
      const { recorder, geolocation, getState } = createRecorderHarness();
      geolocation.setPermission(permission);

      expect(await recorder.start({})).toBe(permission);
      expect(getState().status).toBe('idle');
    },
  );

  test('starts one ride on a double tap', async () => {
    const { recorder } = createRecorderHarness();

    expect(await Promise.all([recorder.start({}), recorder.start({})])).toEqual([
      'granted',
      'busy',
    ]);
  });

  test("starts the background task in the rider's language", async () => {
    const { recorder, backgroundTask } = createRecorderHarness();
    jest.spyOn(backgroundTask, 'start');

    await recorder.start({});

    expect(backgroundTask.start).toHaveBeenCalledWith({
      title: 'Hovtakt spelar in din ritt',
      text: 'Tryck för att öppna ritten.',
    });
  });

  test('records and reports it when the background task fails', async () => {
    const { recorder, backgroundTask, simulateRiding, getState } = createRecorderHarness();
    jest.spyOn(backgroundTask, 'start').mockRejectedValue(new Error('not allowed'));

    await recorder.start({});
    await simulateRiding({ durationS: 1 });

    expect(getState()).toMatchObject({ status: 'recording', hasBackgroundError: true });
  });

  test('dates a ride that begins paused from its first resume', async () => {
    const { recorder, simulateRiding } = createRecorderHarness();
    await recorder.start({}, { isPaused: true });
    await simulateRiding({ durationS: 60 });

    await recorder.resume();
    await simulateRiding({ durationS: 11 });

    expect(recorder.getResult()).toMatchObject({
      startedAt: '2027-01-14T07:13:00.000Z',
      durationS: 11,
      distanceM: 30,
    });
  });

  test("guesses gaits with the setup's gait profile", async () => {
    const gaitProfile = buildGaitProfile({
      boundarySpeedsMs: [2, 6.5, 9],
      intermediateGait: 'trot',
    });
    const { simulateRiding, getState } = await startRecorderHarness({ gaitProfile });

    await simulateRiding({ speedMs: 6, durationS: 10 });

    expect(getState().gait).toBe('trot');
  });
});

describe('pause', () => {
  test('counts neither time nor movement during a pause', async () => {
    const { recorder, simulateRiding } = await startRecorderHarness();
    await simulateRiding({ durationS: 21 });

    await recorder.pause();
    await simulateRiding({ durationS: 60 });
    await recorder.resume();
    await simulateRiding({ durationS: 11 });

    expect(recorder.getResult()).toMatchObject({ durationS: 32, distanceM: 90 });
  });

  test('begins a new track segment after a pause', async () => {
    const { recorder, simulateRiding, clock } = await startRecorderHarness();
    await simulateRiding({ durationS: 20 });

    await recorder.pause();
    clock.advance(40_000);
    await recorder.resume();
    await simulateRiding({ durationS: 10 });

    expect(recorder.getResult().track.segments).toMatchObject([
      { startedAt: '2027-01-14T07:12:00.000Z', startS: 0, durationS: 20 },
      { startedAt: '2027-01-14T07:13:00.000Z', startS: 20, durationS: 10 },
    ]);
  });

  test('keeps GPS on during a pause of under two hours', async () => {
    const { recorder, clock, geolocation } = await startRecorderHarness();

    await recorder.pause();
    clock.advance(2 * HOUR_MS - 1000);

    expect(geolocation.isWatching()).toBe(true);
  });

  test('ends the ride after a pause of two hours', async () => {
    const { recorder, clock, getState } = await startRecorderHarness();

    await recorder.pause();
    clock.advance(2 * HOUR_MS);

    expect(getState()).toMatchObject({
      status: 'ended',
      endReason: 'pauseTimeout',
      gpsQuality: 'off',
    });
  });
});

describe('end', () => {
  test('stops GPS synchronously', async () => {
    const { recorder, geolocation } = await startRecorderHarness();

    recorder.end();

    expect(geolocation.isWatching()).toBe(false);
  });

  test('stops the background task', async () => {
    const { recorder, backgroundTask } = await startRecorderHarness();

    await recorder.end();

    expect(backgroundTask.isRunning()).toBe(false);
  });

  test('adds nothing after the end', async () => {
    const { recorder, simulateRiding } = await startRecorderHarness();
    await simulateRiding({ durationS: 11 });

    await recorder.end();
    await simulateRiding({ durationS: 10 });

    expect(recorder.getResult()).toMatchObject({ durationS: 11, distanceM: 30 });
  });

  test('continues an ended ride on resume', async () => {
    const { recorder, simulateRiding, getState } = await startRecorderHarness();
    await simulateRiding({ durationS: 11 });
    await recorder.end();

    await recorder.resume();
    await simulateRiding({ durationS: 11 });

    expect(getState()).toMatchObject({ status: 'recording', endReason: null, durationS: 22 });
  });

  test.each([
    ['denied', 'permissionLost'],
    ['unavailable', null],
  ])('on the location error %s the end reason is %s', async (code, expected) => {
    const { geolocation, getState } = await startRecorderHarness();

    geolocation.emitError({ code });

    expect(getState().endReason).toBe(expected);
  });

  test('ends the ride for good at 24 hours', async () => {
    const { recorder, clock, getState } = await startRecorderHarness();
    jest.spyOn(clock, 'getMonotonicMs').mockReturnValue(25 * HOUR_MS);

    clock.advance(1000);

    expect(await recorder.resume()).toBe('limit');
    expect(getState()).toMatchObject({ status: 'ended', endReason: 'limit', durationS: 86_400 });
  });
});

describe('without fixes', () => {
  test('gives a ride that never began the shortest valid result', async () => {
    const { recorder } = createRecorderHarness();
    await recorder.start({}, { isPaused: true });

    await recorder.end();

    expect(recorder.getResult()).toMatchObject({
      durationS: 1,
      distanceM: 0,
      track: null,
      sections: [{ startS: 0, endS: 1 }],
    });
  });

  test('takes the sections from gait overrides', async () => {
    const { recorder, clock } = await startRecorderHarness();
    clock.advance(60_000);

    recorder.setGaitOverride({ gait: 'tolt', tempo: 'fast' });
    clock.advance(70_000);
    recorder.setGaitOverride(null);
    clock.advance(20_000);

    expect(recorder.getResult().sections).toMatchObject([
      { gait: 'walk', endS: 60 },
      { gait: 'tolt', tempo: 'fast', endS: 130 },
      { gait: 'walk', endS: 150 },
    ]);
  });
});

describe('time', () => {
  test('drops a cached fix from before the start', async () => {
    const { recorder, emitFix, clock, simulateRiding } = await startRecorderHarness();

    emitFix({ northM: -15, timestampMs: clock.now() - 60_000 });
    await simulateRiding({ durationS: 11 });

    expect(recorder.getResult().distanceM).toBe(30);
  });

  test.each([
    { changeMs: HOUR_MS, timestampOffsetMs: 0 },
    { changeMs: -HOUR_MS, timestampOffsetMs: 0 },
    { changeMs: HOUR_MS, timestampOffsetMs: -HOUR_MS },
    { changeMs: 0, timestampOffsetMs: -HOUR_MS },
  ])(
    'is unaffected by a clock change of $changeMs ms with fixes $timestampOffsetMs ms off it',
    async ({ changeMs, timestampOffsetMs }) => {
      const { recorder, clock, simulateRiding } = await startRecorderHarness();
      await simulateRiding({ durationS: 21 });

      clock.setSystemTime(clock.now() + changeMs);
      await simulateRiding({ durationS: 20, timestampOffsetMs });

      expect(recorder.getResult()).toMatchObject({
        startedAt: '2027-01-14T07:12:00.000Z',
        durationS: 41,
        distanceM: 120,
      });
    },
  );

  test('keeps the times of fixes that arrive in one batch', async () => {
    const { recorder, clock, emitFix } = await startRecorderHarness();
    const startedAtMs = clock.now();
    clock.advance(40_000);

    [1, 2, 3].forEach(second =>
      emitFix({ northM: 3 * second, timestampMs: startedAtMs + second * 1000 }),
    );

    expect(recorder.getResult().track.segments[0].timeDeltasMs).toEqual([1000, 1000, 1000]);
  });

  test('dates the ride by the corrected clock when it started days ahead', async () => {
    const { recorder, clock } = await startRecorderHarness();
    clock.advance(60_000);

    clock.setSystemTime(Date.parse('2027-01-01T10:01:00Z'));

    expect(recorder.getResult().startedAt).toBe('2027-01-01T10:00:00.000Z');
  });
});
