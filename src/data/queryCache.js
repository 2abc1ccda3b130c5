import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';

import { getUserStoragePath } from '../runtime/userStorage';
import { isTransientError } from './ApiError';

// Raise this when a persisted response changes shape; the cache is then fetched again.
const FORMAT_VERSION = '1';
const STALE_TIME_MS = 30_000;

/** Options for a query whose last result must be there on a cold start without a network. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

/** Lets TanStack Query refetch when the network returns or the app comes to the foreground. */
export function connectQueryManagers(networkStatus) {
  onlineManager.setEventListener(setOnline => {
    setOnline(networkStatus.isOnline());
    return networkStatus.subscribe(setOnline);
  });
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

/** Screens show actions from the permissions in responses, so a refetch removes a refused action. */
export function refetchIfForbidden(queryClient, error) {
  if (error.status === 403) {
    queryClient.invalidateQueries();
  }
}

export function createQueryClient() {
  const queryClient = new QueryClient({
    mutationCache: new MutationCache({
      onError: error => refetchIfForbidden(queryClient, error),
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        networkMode: 'offlineFirst',
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

/** One stored value holds about 2 MB on Android. */
function keepFirstPage(data) {
  return data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** A result stays stored through failed refetches, but not once the server has hidden it. */
function shouldPersistQuery({ meta, state }) {
  return Boolean(meta?.isPersisted) && state.data !== undefined && state.error?.status !== 404;
}

/** Creates one user's query client, restores its stored results and keeps storing them. */
export async function openQueryCache({ keyValueStorage, userId }) {
  const queryClient = createQueryClient();
  let isOpen = true;
  const options = {
    queryClient,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: getUserStoragePath(userId, 'queryCache'),
      storage: {
        getItem: key => keyValueStorage.getItem(key),
        removeItem: key => keyValueStorage.removeItem(key),
        // A throttled write must not bring the cache back after an account's data is wiped.
        setItem: (key, value) => (isOpen ? keyValueStorage.setItem(key, value) : undefined),
      },
    }),
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery, serializeData: keepFirstPage },
  };

  // The library discards an unreadable cache, and the server has everything that it held.
  await persistQueryClientRestore(options).catch(() => {});
  await queryClient.invalidateQueries();
  const stopPersisting = persistQueryClientSubscribe(options);

  function dispose() {
    isOpen = false;
    stopPersisting();
    queryClient.clear();
  }

  return { queryClient, dispose };
}
