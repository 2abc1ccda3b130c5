import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { createFakeNetworkStatus } from '../../dev/fakes/network';
import { createApiClient } from '../../src/data/createApiClient';
import { queryKeys } from '../../src/data/queryKeys';
import { openSync } from '../../src/data/sync/openSync';
import { IDLE_STATE } from '../../src/recording/recorderState';
import { createFakeApi } from '../createFakeApi';
import { buildSignedPhoto } from '../factories/photos';
import { buildSession } from '../factories/sessions';
import { buildMe, USER_ID } from '../factories/users';

export const acceptSession = ({ body }) => buildSession({ id: body.id, photoIds: body.photoIds });

/** Opens one user's sync objects on fake services and an API that accepts sessions and photos. */
export async function createSyncHarness({
  handlers,
  isOnline = true,
  userId = USER_ID,
  me = buildMe(),
  recorderState = IDLE_STATE,
  ...overrides
} = {}) {
  const fakeApi = createFakeApi({
    'POST /sessions': acceptSession,
    'POST /media': ({ body }) => buildSignedPhoto(body.get('id')),
    ...handlers,
  });
  const services = {
    ...createFakeDeviceServices(),
    config: { apiUrl: 'http://localhost' },
    transport: { httpAdapter: fakeApi.httpAdapter },
    networkStatus: createFakeNetworkStatus(isOnline),
    ...overrides,
  };
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity, retry: 0 } },
  });
  queryClient.setQueryData(queryKeys.me, me);
  const core = { services, userId, queryClient, api: createApiClient({ services }) };
  const recorderStore = createStore(() => recorderState);
  const recorder = { store: recorderStore, clear: async () => recorderStore.setState(IDLE_STATE) };
  const sync = await openSync({ ...core, recorder });
  const { fileStorage, keyValueStorage } = services;

  return {
    ...core,
    ...sync,
    ...sync.sessionActions,
    fakeApi,
    recorder,
    userRuntime: { ...core, sync },
    getEntries: sync.outbox.store.getState,
    getWriteRoutes: () =>
      fakeApi.requests.map(({ route }) => route).filter(route => !route.startsWith('GET')),
    /** Lets the requests that are due within `durationMs` finish. */
    advanceClock: (durationMs = 0) => services.clock.advanceAsync(durationMs),

    async reconnect() {
      services.networkStatus.setOnline(true);
      await services.clock.advanceAsync(0);
    },

    /** Returns a new harness on the same storage. */
    async restartApp(options) {
      await sync.dispose();
      return createSyncHarness({ fileStorage, keyValueStorage, ...options });
    },
  };
}
