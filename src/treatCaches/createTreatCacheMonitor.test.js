import { focusManager } from '@tanstack/react-query';

import { buildTreatCache, CACHE_ID } from '../../test/factories/caches';
import { startMonitorHarness } from '../../test/treatCaches/startMonitorHarness';

// The default circle spans 50 to 150 m north of the start.
const ALERT_TEXT = 'Sara Nyberg har gömt godis i närheten.';
const FOUND_AT = '2027-01-02T10:00:00Z';

afterEach(() => focusManager.setFocused(undefined));

describe('the alert', () => {
  test('does not fire outside the circle', async () => {
    const { rideDistance, vibration } = await startMonitorHarness();

    await rideDistance(45);

    expect(vibration.playedCues).toEqual([]);
  });

  test('fires once when the ride enters, leaves and re-enters the circle', async () => {
    const { rideDistance, textToSpeech, vibration } = await startMonitorHarness();

    await rideDistance(400);
    await rideDistance(-300);

    expect(textToSpeech.spokenTexts).toEqual([ALERT_TEXT]);
    expect(vibration.playedCues).toHaveLength(1);
  });

  test.each([
    ['an own cache', { point: { lat: 60, lng: 15 } }],
    ['a found cache', { foundAt: FOUND_AT }],
  ])('does not fire for %s', async (_name, overrides) => {
    const harness = await startMonitorHarness({ caches: [buildTreatCache(overrides)] });

    await harness.rideDistance(100);

    expect(harness.vibration.playedCues).toEqual([]);
  });

  test('is not repeated when the ride resumes after an app kill', async () => {
    const killedHarness = await startMonitorHarness();
    await killedHarness.rideDistance(60);
    const harness = await startMonitorHarness({
      recorderHarness: await killedHarness.restartApp(),
    });

    await harness.rideDistance(100);

    expect(harness.getMonitorState().findableCaches).toHaveLength(1);
    expect(harness.vibration.playedCues).toEqual([]);
  });

  test('fires again in the next ride', async () => {
    const { recorder, rideDistance, vibration } = await startMonitorHarness();
    await rideDistance(60);
    await recorder.clear();
    await recorder.start({});

    await rideDistance(20);

    expect(vibration.playedCues).toHaveLength(2);
  });

  test('fires for a cache that was out of range at the start', async () => {
    const harness = await startMonitorHarness({ caches: [buildTreatCache({ northM: 5400 })] });

    await harness.simulateRiding({ durationS: 360, speedMs: 15 });

    expect(harness.vibration.playedCues).toHaveLength(1);
  });

  test('fires for a cache that is fetched when the ride starts', async () => {
    const handlers = { 'GET /caches': { items: [buildTreatCache()] } };
    const { rideDistance, textToSpeech } = await startMonitorHarness({ caches: [], handlers });

    await rideDistance(60);

    expect(textToSpeech.spokenTexts).toEqual([ALERT_TEXT]);
  });

  test('is one utterance for circles entered on the same fix', async () => {
    const caches = [buildTreatCache(), buildTreatCache({ id: 'cache-2' })];
    const { rideDistance, textToSpeech } = await startMonitorHarness({ caches });

    await rideDistance(60);

    expect(textToSpeech.spokenTexts).toEqual(['Det finns 2 godisgömmor i närheten.']);
  });

  test('only vibrates without a voice', async () => {
    const { rideDistance, textToSpeech, vibration } = await startMonitorHarness();
    textToSpeech.setVoiceAvailable(false);

    await rideDistance(60);

    expect([vibration.playedCues.length, textToSpeech.spokenTexts.length]).toEqual([1, 0]);
  });

  test('shows the hint in a notification while the app is in the background', async () => {
    const { localNotifications, rideDistance } = await startMonitorHarness();
    focusManager.setFocused(false);

    await rideDistance(60);

    expect(localNotifications.getShown()).toMatchObject([
      { title: 'Godis i närheten!', body: 'Under granen' },
    ]);
  });
});

describe('with a class program', () => {
  test.each(['countdown', 'running', 'holding'])('no alert fires in status %s', async status => {
    const { rideDistance, setProgramStatus, textToSpeech, vibration } = await startMonitorHarness();
    setProgramStatus(status);

    await rideDistance(100);

    expect([...vibration.playedCues, ...textToSpeech.spokenTexts]).toEqual([]);
  });

  test.each([
    [9, []],
    [11, [ALERT_TEXT]],
  ])('%i s after the finish the spoken texts are %j', async (durationS, expectedTexts) => {
    const harness = await startMonitorHarness();
    harness.setProgramStatus('running');
    await harness.rideDistance(60);

    harness.setProgramStatus('finished');
    await harness.simulateRiding({ durationS });

    expect(harness.textToSpeech.spokenTexts).toEqual(expectedTexts);
  });
});

describe('the store', () => {
  test.each([
    [40, 0, 0],
    [100, 1, 1],
    [200, 1, 0],
    [310, 0, 0],
  ])('after %i m has %i nearby and %i findable caches', async (distanceM, ...expectedCounts) => {
    const { getMonitorState, rideDistance } = await startMonitorHarness();

    await rideDistance(distanceM);

    const { findableCaches, nearbyCaches } = getMonitorState();
    expect([nearbyCaches.length, findableCaches.length]).toEqual(expectedCounts);
  });

  test('does not change on fixes that cross no boundary', async () => {
    const { getMonitorState, rideDistance } = await startMonitorHarness();
    await rideDistance(60);
    const previousState = getMonitorState();

    await rideDistance(50);

    expect(getMonitorState()).toBe(previousState);
  });
});

describe('markFound', () => {
  test('queues the position of the rider', async () => {
    const { getEntries, monitor, rideDistance } = await startMonitorHarness();
    await rideDistance(100);

    await monitor.markFound(CACHE_ID);

    expect(getEntries().map(entry => entry.payload.body)).toMatchObject([
      { lat: expect.closeTo(60.0009, 4), lng: 15 },
    ]);
  });

  test('removes the cache from the nearby ones before the find is sent', async () => {
    const { getMonitorState, monitor, rideDistance } = await startMonitorHarness();
    await rideDistance(100);

    await monitor.markFound(CACHE_ID);

    expect(getMonitorState().nearbyCaches).toEqual([]);
  });

  test('keeps the cache found when the refetch after sending fails', async () => {
    const handlers = { [`POST /caches/${CACHE_ID}/finds`]: buildTreatCache({ foundAt: FOUND_AT }) };
    const harness = await startMonitorHarness({ handlers });
    await harness.rideDistance(100);
    await harness.monitor.markFound(CACHE_ID);

    harness.networkStatus.setOnline(true);
    await harness.rideDistance(10);

    expect(harness.getMonitorState().localCaches).toMatchObject([{ foundAt: FOUND_AT }]);
  });

  test('works during a pause', async () => {
    const { monitor, recorder, rideDistance } = await startMonitorHarness();
    await recorder.pause();
    await rideDistance(100);

    expect(await monitor.markFound(CACHE_ID)).toBe(true);
  });

  test.each([
    ['outside the circle', ({ rideDistance }) => rideDistance(60)],
    ['after End', ({ recorder }) => recorder.end()],
    ['when GPS is lost', ({ clock }) => clock.advanceAsync(32_000)],
  ])('queues nothing %s', async (_name, changeRide) => {
    const harness = await startMonitorHarness();
    await harness.rideDistance(100);
    await changeRide(harness);

    await harness.monitor.markFound(CACHE_ID);

    expect(harness.getEntries()).toEqual([]);
  });
});

test('getCurrentPosition returns null 6 s after the last fix', async () => {
  const { clock, monitor, rideDistance } = await startMonitorHarness();
  await rideDistance(20);

  await clock.advanceAsync(6000);

  expect(monitor.getCurrentPosition()).toBeNull();
});
