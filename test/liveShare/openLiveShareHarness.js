import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '../../src/data/ApiError';
import { liveShareOutboxKinds } from '../../src/data/liveShares/outboxKinds';
import { openLiveShare } from '../../src/liveShare/openLiveShare';
import { createRealtimeClient } from '../../src/realtime/createRealtimeClient';
import { openOutbox } from '../../src/sync/openOutbox';
import { createFakeAppState } from '../createFakeAppState';
import { createFakeSocketServer } from '../createFakeSocketServer';
import { createRecorderHarness } from '../recording/createRecorderHarness';

export const MAJA = { id: 'maja', displayName: 'Maja' };
export const SARA = { id: 'sara', displayName: 'Sara' };

/** A live share on the real recorder, outbox and socket client. Change `server` to cause faults. */
export async function openLiveShareHarness(device = createRecorderHarness()) {
  const { clock, networkStatus, recorder } = device;
  const server = { isHttpUp: true, isAcknowledging: true, viewerIds: ['maja'], watcherIds: [] };
  const requestBodies = { put: [], post: [] };
  const createMethod = method => async (_path, body) => {
    if (!server.isHttpUp) {
      throw new ApiError({ status: 0, code: 'network', message: 'Network Error' });
    }
    requestBodies[method].push(body);
    return { viewerIds: server.viewerIds };
  };
  const acknowledgePosition = ({ sessionId }) =>
    server.isAcknowledging && {
      type: 'positionAck',
      sessionId,
      viewerIds: server.viewerIds,
      watcherIds: server.watcherIds,
    };
  const socketServer = createFakeSocketServer({
    clock,
    replies: { position: acknowledgePosition },
  });
  const core = {
    services: { ...device, config: { apiUrl: 'http://localhost' }, transport: socketServer },
    userId: 'user-1',
    api: { put: createMethod('put'), post: createMethod('post') },
    tokenSource: { getAccessToken: () => 'token' },
    queryClient: new QueryClient(),
  };
  const realtime = createRealtimeClient({ ...core, appState: createFakeAppState() });
  const outbox = await openOutbox({ ...core, kinds: liveShareOutboxKinds });
  const liveShare = await openLiveShare({ ...core, recorder, realtime, outbox });
  await clock.advanceAsync(10);

  return {
    ...device,
    liveShare,
    server,
    socketServer,
    shareRequests: requestBodies.put,
    endRequests: requestBodies.post,
    getShareState: liveShare.store.getState,
    getPositions: () => socketServer.getMessages('position'),

    async setSignal(hasSignal) {
      server.isHttpUp = hasSignal;
      await socketServer.replayEvents([{ isReachable: hasSignal, isDropped: true }]);
      networkStatus.setOnline(hasSignal);
      await clock.advanceAsync(10);
    },

    /** Returns a new harness on the storage that an app kill would leave now. */
    async restartApp() {
      const { keyValueStorage } = device;
      return openLiveShareHarness({ ...(await device.restartApp()), keyValueStorage });
    },
  };
}

/** Returns a harness whose rider has ridden 3 s, sharing with Maja. */
export async function startSharedRide({ hasSignal = true } = {}) {
  const harness = await openLiveShareHarness();
  await harness.setSignal(hasSignal);
  harness.liveShare.setContacts([MAJA]);
  harness.liveShare.setEnabled(true);
  await harness.recorder.start({});
  await harness.simulateRiding({ durationS: 3 });
  return harness;
}
