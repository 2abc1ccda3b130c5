import * as indexedDb from 'idb-keyval';

import {
  createFakeFileStorage,
  createFakeKeyValueStorage,
  createFakeSecureStorage,
} from '../fakes/storage';

/** Storage that survives a reload, which stands in for killing and restarting the app. */
export function createBrowserStorage() {
  const keyValueStorage = createFakeKeyValueStorage({
    get: key => localStorage.getItem(key),
    set: (key, value) => localStorage.setItem(key, value),
    delete: key => localStorage.removeItem(key),
    keys: () => Object.keys(localStorage),
  });
  const { get, set, del, keys } = indexedDb;
  return {
    keyValueStorage,
    secureStorage: createFakeSecureStorage(keyValueStorage),
    fileStorage: createFakeFileStorage({ get, set, delete: del, keys }),
  };
}
