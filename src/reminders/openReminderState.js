import { createStore } from 'zustand/vanilla';

import { getUserStoragePath } from '../runtime/userStorage';

const INITIAL_STATE = { formatVersion: 1, fireTimes: [], hasRequestedPermission: false };

/** Returns the scheduler's stored state. A storage failure must not stop the reminders. */
export async function openReminderState({ services: { keyValueStorage }, userId }) {
  const key = getUserStoragePath(userId, 'reminders');
  const storedState = await keyValueStorage
    .getItem(key)
    .then(JSON.parse)
    .catch(() => null);
  const isReadable = storedState?.formatVersion === INITIAL_STATE.formatVersion;
  const store = createStore(() => (isReadable ? storedState : INITIAL_STATE));
  store.subscribe(state => keyValueStorage.setItem(key, JSON.stringify(state)).catch(() => {}));
  return store;
}
