import { hashKey } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { getUserStoragePath } from '../../runtime/userStorage';
import { queryKeys } from '../queryKeys';

const FORMAT_VERSION = 1;
const INITIAL_STATE = {
  horseId: null,
  type: 'ride',
  durationS: 45 * 60,
  visibility: 'private',
  /** The account's `defaultVisibility` as last seen. A change of it replaces `visibility`. */
  accountVisibility: null,
};

async function readState(keyValueStorage, key) {
  const record = JSON.parse(await keyValueStorage.getItem(key));
  return record?.formatVersion === FORMAT_VERSION ? record.state : INITIAL_STATE;
}

/** Remembers the choices of the last saved session. Losing them must never fail a save or a start. */
export async function openSessionDefaults({ services: { keyValueStorage }, userId, queryClient }) {
  const key = getUserStoragePath(userId, 'sessionDefaults');
  const restoredState = await readState(keyValueStorage, key).catch(() => INITIAL_STATE);
  const store = createStore(() => restoredState);
  const meHash = hashKey(queryKeys.me);

  function writeState(state) {
    const record = JSON.stringify({ formatVersion: FORMAT_VERSION, state });
    keyValueStorage.setItem(key, record).catch(() => {});
  }

  function applyAccountVisibility() {
    const accountVisibility = queryClient.getQueryData(queryKeys.me)?.defaultVisibility;
    if (accountVisibility && accountVisibility !== store.getState().accountVisibility) {
      store.setState({ accountVisibility, visibility: accountVisibility });
    }
  }

  const subscriptions = [
    store.subscribe(writeState),
    queryClient
      .getQueryCache()
      .subscribe(({ query }) => query.queryHash === meHash && applyAccountVisibility()),
  ];
  applyAccountVisibility();

  return {
    store,
    getDefaults: store.getState,

    /** An import involves no choice of these, and a recording none of type and duration. */
    rememberSession({ horseId, visibility, type, durationS, source, isImported }) {
      if (!isImported) {
        store.setState({ horseId, visibility, ...(source === 'manual' && { type, durationS }) });
      }
    },

    dispose: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
