import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { createFakeNetworkStatus } from '../../dev/fakes/network';
import { createApiClient } from '../../src/data/createApiClient';
import { queryKeys } from '../../src/data/queryKeys';
import { treatCacheOutboxKinds } from '../../src/data/treatCaches/outboxKinds';
import { createI18n } from '../../src/i18n/createI18n';
import { openOutbox } from '../../src/sync/openOutbox';
import { createTreatCacheMonitor } from '../../src/treatCaches/createTreatCacheMonitor';
import { createFakeApi } from '../createFakeApi';
import { buildTreatCache } from '../factories/caches';
import { createRecorderHarness } from '../recording/createRecorderHarness';

const SPEED_MS = 5;

/** Starts a ride, or resumes that of `recorderHarness`, offline and with `caches` stored. */
export async function startMonitorHarness({
  caches = [buildTreatCache()],
  recorderHarness = createRecorderHarness(),
  handlers,
} = {}) {
  const { recorder, simulateRiding } = recorderHarness;
  const services = {
    ...recorderHarness,
    config: { apiUrl: 'http://localhost' },
    transport: { httpAdapter: createFakeApi(handlers).httpAdapter },
    networkStatus: createFakeNetworkStatus(false),
  };
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity, retry: 0 } },
  });
  queryClient.setQueryData(queryKeys.treatCacheList, caches);
  const api = createApiClient({ services });
  const core = { services, api, queryClient, userId: 'user-1', i18n: createI18n('sv') };
  const outbox = await openOutbox({ ...core, kinds: treatCacheOutboxKinds });
  const programRunner = { store: createStore(() => ({ status: 'none' })) };
  const monitor = createTreatCacheMonitor({ ...core, recorder, outbox, programRunner });
  await (recorder.store.getState().status === 'idle' ? recorder.start({}) : recorder.resume());

  return {
    ...services,
    monitor,
    getMonitorState: monitor.store.getState,
    getEntries: outbox.store.getState,
    setProgramStatus: status => programRunner.store.setState({ status }),

    /** Rides north, or south for a negative `distanceM`, and lets the speech start. */
    async rideDistance(distanceM) {
      const speedMs = Math.sign(distanceM) * SPEED_MS;
      await simulateRiding({ durationS: distanceM / speedMs, speedMs });
      await services.clock.advanceAsync(0);
    },
  };
}
