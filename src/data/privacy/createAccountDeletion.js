import { createStore } from 'zustand/vanilla';

import { getUserStoragePath } from '../../runtime/userStorage';
import { deleteMe, getDeletionStatus } from './endpoints';

const FORMAT_VERSION = 1;
// Outside the user's own keys, because a record must outlast an interrupted wipe.
const KEY_PREFIX = 'pendingDeletions/';
// A request that timed out on the phone can still complete on the server.
const OUTCOME_TIMEOUT_MS = 60 * 60 * 1000;

/**
 * Deletes an account and then wipes its data from the phone. The attempt is recorded first, so the
 * wipe also happens after a lost response or a kill, but never before the server confirms it.
 * This outlives the user runtime, because the revoked tokens can end that before the response comes.
 */
export function createAccountDeletion({ services, publicApi, auth, waitForUserSwitch }) {
  const { clock, fileStorage, keyValueStorage, networkStatus, shareSheet } = services;
  const store = createStore(() => ({ hasUnseenCompletion: false }));
  let lastTask = Promise.resolve();

  function enqueueTask(task) {
    const result = lastTask.then(task);
    // The record stays after a failure, so the next task tries again.
    lastTask = result.catch(() => {});
    return result;
  }

  const listKeys = async prefix =>
    (await keyValueStorage.getAllKeys()).filter(key => key.startsWith(prefix));
  const saveRecord = record =>
    keyValueStorage.setItem(KEY_PREFIX + record.userId, JSON.stringify(record));
  const removeRecord = record => keyValueStorage.removeItem(KEY_PREFIX + record.userId);

  async function wipeUserData(userId) {
    const prefix = getUserStoragePath(userId, '');
    await fileStorage.remove(prefix.slice(0, -1));
    await keyValueStorage.removeMany(await listKeys(prefix));
    await shareSheet.removeSharedFiles();
  }

  async function completeDeletion(record) {
    await saveRecord({ ...record, isConfirmed: true });
    const { userId, hasExpired } = auth.store.getState();
    if (userId === record.userId) {
      await auth.signOut();
    } else if (hasExpired) {
      auth.store.setState({ hasExpired: false });
    }
    await waitForUserSwitch();
    await wipeUserData(record.userId);
    await removeRecord(record);
    store.setState({ hasUnseenCompletion: !auth.store.getState().userId });
  }

  async function fetchIsDeleted({ userId, statusToken }) {
    return (await getDeletionStatus(publicApi, { userId, statusToken })).isDeleted;
  }

  async function requestDeletion(api, { userId, statusToken }) {
    const record = { formatVersion: FORMAT_VERSION, userId, statusToken, sentAtMs: clock.now() };
    await saveRecord(record);
    try {
      await deleteMe(api);
    } catch (error) {
      if (!(await fetchIsDeleted(record).catch(() => false))) {
        throw error;
      }
    }
    await completeDeletion(record);
  }

  async function resumeDeletions() {
    for (const key of await listKeys(KEY_PREFIX)) {
      const record = JSON.parse(await keyValueStorage.getItem(key));
      if (record.isConfirmed || (await fetchIsDeleted(record))) {
        await completeDeletion(record);
      } else if (clock.now() - record.sentAtMs > OUTCOME_TIMEOUT_MS) {
        await removeRecord(record);
      }
    }
  }

  // Reading the keychain at start-up also updates the store.
  auth.store.subscribe(() => enqueueTask(resumeDeletions));
  networkStatus.subscribe(isOnline => isOnline && enqueueTask(resumeDeletions));

  return {
    store,
    deleteAccount: (api, account) => enqueueTask(() => requestDeletion(api, account)),
  };
}
