import { startRecorderHarness } from '../../test/recording/createRecorderHarness';

async function startWithListener() {
  const harness = await startRecorderHarness();
  const fixes = [];
  const unsubscribe = harness.recorder.onFix(fix => fixes.push(fix));
  return { ...harness, fixes, unsubscribe };
}

afterEach(() => jest.restoreAllMocks());

test('delivers fixes taken while standing still', async () => {
  const { simulateRiding, fixes } = await startWithListener();

  await simulateRiding({ speedMs: 0, durationS: 2 });

  expect(fixes[1]).toEqual({
    lat: 60,
    lng: 15,
    speedMs: 0,
    accuracyM: 5,
    timestampMs: Date.parse('2027-01-14T07:12:02Z'),
    ridingTimeMs: 2000,
    isPaused: false,
    isSpeedReported: true,
    isStandingStill: true,
  });
});

test('marks a speed that is derived from positions', async () => {
  const { emitFix, fixes } = await startWithListener();

  emitFix({ speedMs: -1 });

  expect(fixes).toMatchObject([{ isSpeedReported: false }]);
});

test('delivers fixes during a pause', async () => {
  const { recorder, simulateRiding, fixes } = await startWithListener();
  await recorder.pause();

  await simulateRiding({ durationS: 1 });

  expect(fixes).toMatchObject([{ isPaused: true, ridingTimeMs: 0 }]);
});

test('delivers no fix that the filter drops', async () => {
  const { emitFix, fixes } = await startWithListener();

  emitFix({ accuracyM: 80 });

  expect(fixes).toEqual([]);
});

test('delivers nothing after unsubscribing', async () => {
  const { emitFix, fixes, unsubscribe } = await startWithListener();

  unsubscribe();
  emitFix();

  expect(fixes).toEqual([]);
});

test('delivers to later listeners when one throws', async () => {
  const { recorder, emitFix } = await startRecorderHarness();
  const listener = jest.fn();
  jest.spyOn(console, 'error').mockImplementation();
  recorder.onFix(() => {
    throw new Error('listener failure');
  });
  recorder.onFix(listener);

  emitFix();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivers fixes when a store listener throws', async () => {
  const { recorder, emitFix, fixes } = await startWithListener();
  jest.spyOn(console, 'error').mockImplementation();
  recorder.store.subscribe(() => {
    throw new Error('listener failure');
  });

  emitFix();

  expect(fixes).toHaveLength(1);
});
