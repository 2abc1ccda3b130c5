import { createStore } from 'zustand/vanilla';

import { getUserStoragePath } from '../runtime/userStorage';

const FORMAT_VERSION = 1;

export const OVAL_LENGTH_LIMITS_M = { minimum: 150, maximum: 500 };
export const PHASE_DURATION_LIMITS_S = { minimum: 15, maximum: 600 };

export const DEFAULT_PROGRAM_SETTINGS = {
  classProgramId: 'T1',
  ovalLengthM: 250,
  /** By class id: `{cueMode, phaseIds, durationsS}`, where `durationsS` is by phase id. */
  optionsByClass: {},
};

/** Loads the rider's remembered choices into a store. */
export async function openProgramSettings({ services: { keyValueStorage }, userId }) {
  const storageKey = getUserStoragePath(userId, 'programSettings');
  const stored = await keyValueStorage
    .getItem(storageKey)
    .then(JSON.parse)
    .catch(error => console.warn(`Reading ${storageKey} failed: ${error.message}`));
  const store = createStore(() =>
    stored?.formatVersion === FORMAT_VERSION ? stored.settings : DEFAULT_PROGRAM_SETTINGS,
  );

  return {
    store,

    /** The settings apply at once, also when the write then rejects. */
    saveSettings(settings) {
      store.setState(settings);
      const json = JSON.stringify({ formatVersion: FORMAT_VERSION, settings: store.getState() });
      return keyValueStorage.setItem(storageKey, json);
    },
  };
}
