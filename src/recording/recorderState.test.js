import { startRecorderHarness } from '../../test/recording/createRecorderHarness';

test('shows time, distance, speed, gait and tempo', async () => {
  const { simulateRiding, getState } = await startRecorderHarness();

  await simulateRiding({ speedMs: 4, durationS: 26 });

  expect(getState()).toMatchObject({
    durationS: 26,
    distanceM: expect.closeTo(100, 0),
    speedMs: 4,
    gait: 'tolt',
    tempo: 'fast',
  });
});

test('updates the store once per fix', async () => {
  const { recorder, emitFix } = await startRecorderHarness();
  const listener = jest.fn();
  recorder.store.subscribe(listener);

  emitFix();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('shows no speed or gait when the last fix is over 10 s old', async () => {
  const { simulateRiding, clock, getState } = await startRecorderHarness();
  await simulateRiding({ durationS: 5 });

  clock.advance(11_000);

  expect(getState()).toMatchObject({ speedMs: 0, gait: null, tempo: null });
});

test.each([
  { accuracyM: 60, durationS: 29, expected: 'searching' },
  { accuracyM: 60, durationS: 30, expected: 'lost' },
  { accuracyM: 20, durationS: 30, expected: 'weak' },
  { accuracyM: 5, durationS: 30, expected: 'good' },
])(
  'GPS quality is $expected after $durationS s at $accuracyM m',
  async ({ expected, ...riding }) => {
    const { simulateRiding, getState } = await startRecorderHarness();

    await simulateRiding(riding);

    expect(getState().gpsQuality).toBe(expected);
  },
);

describe('track chunks', () => {
  const listChunks = ({ trackChunks }) =>
    trackChunks.map(chunk => [chunk.gait, chunk.coordinates.length]);

  test('change gait where the section does', async () => {
    const { simulateRiding, getState } = await startRecorderHarness();

    await simulateRiding({ speedMs: 1.5, durationS: 30 });
    await simulateRiding({ speedMs: 4.2, durationS: 20 });

    expect(listChunks(getState())).toEqual([
      ['walk', 30],
      ['tolt', 21],
    ]);
  });

  test('are not joined across a pause', async () => {
    const { recorder, simulateRiding, getState } = await startRecorderHarness();
    await simulateRiding({ durationS: 20 });

    await recorder.pause();
    await recorder.resume();
    await simulateRiding({ durationS: 5 });

    expect(listChunks(getState())).toEqual([
      ['tolt', 20],
      ['tolt', 5],
    ]);
  });

  test('keep their identity on a fix, except for the last', async () => {
    const { simulateRiding, getState } = await startRecorderHarness();
    await simulateRiding({ durationS: 250 });
    const previousChunks = getState().trackChunks;

    await simulateRiding({ durationS: 1 });

    expect(getState().trackChunks.map(chunk => previousChunks.includes(chunk))).toEqual([
      true,
      true,
      false,
    ]);
  });
});
