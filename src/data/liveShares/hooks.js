import { useEffect } from 'react';

import { useUserRuntime } from '../../runtime/contexts';
import { useApiQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { getLiveShare, listLiveShares } from './endpoints';
import { subscribeToLiveShare } from './subscribeToLiveShare';

// Covers a network that blocks the socket, and the expiry of a share, which sends no message.
const POLL_INTERVAL_MS = 20_000;

/** The rides that are being shared with the user. */
export function useLiveShares() {
  const { queryClient, realtime } = useUserRuntime();
  useEffect(() => {
    const refetchList = () => queryClient.invalidateQueries({ queryKey: queryKeys.liveShareList });
    const subscriptions = [
      realtime.subscribe('ended', refetchList),
      realtime.onConnect(refetchList),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [queryClient, realtime]);
  return useApiQuery({ queryKey: queryKeys.liveShareList, request: listLiveShares, staleTime: 0 });
}

/**
 * One shared ride, kept current over /live. Its ages count from `receivedAtMs` on the monotonic
 * clock. The position is held in memory only, and only while the hook is mounted.
 */
export function useLiveShare(sessionId) {
  const { queryClient, realtime, services } = useUserRuntime();
  const { clock } = services;
  useEffect(
    () => subscribeToLiveShare({ clock, queryClient, realtime, sessionId }),
    [clock, queryClient, realtime, sessionId],
  );
  return useApiQuery({
    queryKey: queryKeys.liveShare(sessionId),
    request: async api => ({
      ...(await getLiveShare(api, sessionId)),
      receivedAtMs: clock.getMonotonicMs(),
    }),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
