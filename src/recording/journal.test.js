import {
  createRecorderHarness,
  startRecorderHarness,
} from '../../test/recording/createRecorderHarness';

const readJournalText = fileStorage => [...fileStorage.files.values()].join('');

function editJournal(fileStorage, editText) {
  const [[path, text]] = fileStorage.files;
  fileStorage.files.set(path, editText(text));
}

describe('after a restart', () => {
  test('is idle without a journal', async () => {
    const { getState } = await createRecorderHarness().restartApp();

    expect(getState()).toMatchObject({ status: 'idle', hasStorageError: false });
  });

  test('offers an interrupted ride with tracking off', async () => {
    const harness = await startRecorderHarness();

    const { getState } = await harness.restartApp();

    expect(getState()).toMatchObject({ status: 'ended', endReason: 'appKill', gpsQuality: 'off' });
  });

  test.each([20, 21, 22, 23, 24])('has lost at most 5 s of %d s', async durationS => {
    const harness = await startRecorderHarness();
    await harness.simulateRiding({ durationS });

    const { recorder } = await harness.restartApp();

    expect(recorder.getResult().track.segments[0].timeDeltasMs.length).toBeGreaterThan(
      durationS - 5,
    );
  });

  test('keeps the duration of a ride without fixes', async () => {
    const harness = await startRecorderHarness();
    await harness.clock.advanceAsync(120_000);

    const { recorder } = await harness.restartApp();

    expect(recorder.getResult().durationS).toBe(120);
  });

  test('restores a ride whose resume line is damaged', async () => {
    const { recorder, fileStorage, simulateRiding, restartApp } = await startRecorderHarness();
    await simulateRiding({ speedMs: 3, durationS: 21 });
    await recorder.end();
    editJournal(fileStorage, text => text.replace('"resume"', '\0'));

    const restarted = await restartApp();

    expect(restarted.recorder.getResult()).toMatchObject({ distanceM: 60, durationS: 21 });
  });

  test('rebuilds the result of an ended ride exactly', async () => {
    const { recorder, simulateRiding, restartApp } = await startRecorderHarness();
    await simulateRiding({ speedMs: 6, durationS: 20 });
    await recorder.pause();
    await recorder.resume();
    await simulateRiding({ speedMs: 0, durationS: 20 });
    await recorder.setGaitOverride({ gait: 'trot' });
    await simulateRiding({ durationS: 20 });
    await recorder.end();

    const restarted = await restartApp();

    expect(restarted.recorder.getResult()).toEqual(recorder.getResult());
  });

  test('keeps changes to the setup', async () => {
    const harness = await startRecorderHarness({ horseId: 'horse-1' });
    await harness.recorder.end();
    await harness.recorder.updateSetup({ notes: 'Fin tölt\n"hem"' });

    const { getState } = await harness.restartApp();

    expect(getState().setup).toEqual({ horseId: 'horse-1', notes: 'Fin tölt\n"hem"' });
  });

  test('guesses gaits again when a ride interrupted in an override is resumed', async () => {
    const harness = await startRecorderHarness();
    await harness.recorder.setGaitOverride({ gait: 'canter' });

    const { recorder, simulateRiding, getState } = await harness.restartApp();
    await recorder.resume();
    await simulateRiding({ speedMs: 1.5, durationS: 5 });

    expect(getState().gait).toBe('walk');
  });

  test('continues a journal whose last line is truncated', async () => {
    const harness = await startRecorderHarness();
    await harness.simulateRiding({ durationS: 11 });
    await harness.recorder.end();
    editJournal(harness.fileStorage, text => text.slice(0, -9));

    const resumed = await harness.restartApp();
    await resumed.recorder.resume();
    await resumed.simulateRiding({ durationS: 11 });
    await resumed.recorder.end();
    const { recorder } = await resumed.restartApp();

    expect(recorder.getResult()).toMatchObject({ durationS: 22, distanceM: 60 });
  });

  test('leaves a journal of an unknown version on disk', async () => {
    const harness = await startRecorderHarness();
    editJournal(harness.fileStorage, text => text.replace('"version":1', '"version":2'));

    const { getState, fileStorage } = await harness.restartApp();

    expect(getState().status).toBe('idle');
    expect(fileStorage.files).toEqual(harness.fileStorage.files);
  });

  test('does not offer the ride to another user', async () => {
    const harness = await startRecorderHarness();

    const { getState } = await harness.restartApp({ userId: 'user-2' });

    expect(getState().status).toBe('idle');
  });

  test('offers the whole ride of a disposed recorder', async () => {
    const harness = await startRecorderHarness();
    await harness.simulateRiding({ durationS: 11 });
    await harness.recorder.dispose();

    const { recorder } = await harness.restartApp();

    expect(recorder.getResult()).toMatchObject({ durationS: 11, distanceM: 30 });
  });
});

describe('a failed write', () => {
  async function endWithPartialWrite() {
    const harness = await startRecorderHarness();
    await harness.simulateRiding({ durationS: 11 });
    jest
      .spyOn(harness.fileStorage, 'appendText')
      .mockImplementationOnce(async (_path, appended) => {
        editJournal(harness.fileStorage, text => text + appended.slice(0, 300));
        throw new Error('ENOSPC');
      });
    await harness.recorder.end();
    return harness;
  }

  test('is reported in the store', async () => {
    const { getState } = await endWithPartialWrite();

    expect(getState().hasStorageError).toBe(true);
  });

  test('is no longer reported after a successful retry', async () => {
    const { clock, getState } = await endWithPartialWrite();

    await clock.advanceAsync(4000);

    expect(getState().hasStorageError).toBe(false);
  });

  test('is retried without losing or repeating a point', async () => {
    const harness = await endWithPartialWrite();

    await harness.clock.advanceAsync(4000);
    const { recorder } = await harness.restartApp();

    expect(recorder.getResult()).toEqual(harness.recorder.getResult());
  });
});

test('reports a journal that cannot be read', async () => {
  const { recorder, fileStorage, getState } = createRecorderHarness();
  jest.spyOn(fileStorage, 'listFiles').mockRejectedValue(new Error('EIO'));

  await recorder.restore();

  expect(getState()).toMatchObject({ status: 'idle', hasStorageError: true });
});

test('writes nothing during a pause', async () => {
  const { recorder, simulateRiding, fileStorage } = await startRecorderHarness();
  await recorder.pause();

  await simulateRiding({ durationS: 20 });
  await recorder.end();

  expect(readJournalText(fileStorage)).not.toContain('"lat"');
});

test('writes under 200 bytes per fix after ten minutes', async () => {
  const { simulateRiding, fileStorage } = await startRecorderHarness();
  await simulateRiding({ durationS: 600 });
  const appendText = jest.spyOn(fileStorage, 'appendText');

  await simulateRiding({ durationS: 40 });

  const byteCount = appendText.mock.calls.map(([, text]) => text).join('').length;
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount / 40).toBeLessThan(200);
});

test('clear removes the journal even while a write is pending', async () => {
  const { recorder, fileStorage } = await startRecorderHarness();

  await Promise.all([recorder.end(), recorder.clear()]);

  expect(fileStorage.files.size).toBe(0);
});
