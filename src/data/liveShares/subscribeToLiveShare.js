import { queryKeys } from '../queryKeys';

/** Applies the /live messages of one share to its query. Returns a function that unsubscribes. */
export function subscribeToLiveShare({ clock, queryClient, realtime, sessionId }) {
  const queryKey = queryKeys.liveShare(sessionId);
  const refetchShare = () => queryClient.invalidateQueries({ queryKey });

  function updateShare(changes) {
    const timing = { silenceMs: 0, receivedAtMs: clock.getMonotonicMs() };
    queryClient.setQueryData(queryKey, share => share && { ...share, ...timing, ...changes });
  }

  function handlePosition(position) {
    if (position.sessionId === sessionId) {
      updateShare({ position, endReason: null });
    }
  }

  async function handleEnded(message) {
    if (message.sessionId === sessionId) {
      // A response that is under way may still hold the position.
      await queryClient.cancelQueries({ queryKey });
      updateShare({ position: null, endReason: message.reason });
      refetchShare();
    }
  }

  const subscriptions = [
    realtime.subscribe('position', handlePosition),
    realtime.subscribe('ended', handleEnded),
    realtime.onConnect(refetchShare),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
