import { createInstance } from 'i18next';

import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { createFakeFileStorage } from '../../dev/fakes/storage';
import recorderStrings from '../../src/i18n/locales/sv/recorder.json';
import { createRecorder } from '../../src/recording/createRecorder';
import { buildFix } from './buildFixes';

/** A recorder on fake services, with a rider who moves due north. */
export function createRecorderHarness({ userId = 'user-1', files } = {}) {
  const services = { ...createFakeDeviceServices(), fileStorage: createFakeFileStorage(files) };
  const i18n = createInstance();
  i18n.init({ lng: 'sv', resources: { sv: { translation: { recorder: recorderStrings } } } });
  const recorder = createRecorder({ services, userId, i18n });
  let northM = 0;

  function emitFix(fields) {
    services.geolocation.emitFix(
      buildFix({ northM, timestampMs: services.clock.now(), ...fields }),
    );
  }

  return {
    ...services,
    recorder,
    getState: recorder.store.getState,
    emitFix,

    /** Advances the clock and emits a fix once a second. */
    async simulateRiding({ durationS, speedMs = 3, timestampOffsetMs = 0, ...fields }) {
      for (let second = 0; second < durationS; second += 1) {
        await services.clock.advanceAsync(1000);
        northM += speedMs;
        emitFix({ speedMs, timestampMs: services.clock.now() + timestampOffsetMs, ...fields });
      }
    },

    /** Returns a new harness, restored from the files as an app kill would leave them now. */
    async restartApp(options) {
      const harness = createRecorderHarness({
        userId,
        files: new Map(services.fileStorage.files),
        ...options,
      });
      await harness.recorder.restore();
      return harness;
    },
  };
}

export async function startRecorderHarness(setup = { horseId: 'horse-1' }) {
  const harness = createRecorderHarness();
  await harness.recorder.start(setup);
  return harness;
}
