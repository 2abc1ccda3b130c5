export const STALE_POSITION_MS = 30_000;

/**
 * Describes an active share that was received `elapsedMs` ago. Silence is attributed to the rider's
 * phone only if the server has recently confirmed it.
 */
export function getViewerStatus({ share, elapsedMs, isConnected }) {
  const { position, silenceMs } = share;
  const isStale = ageMs => ageMs + elapsedMs >= STALE_POSITION_MS;
  if (!isConnected || elapsedMs >= STALE_POSITION_MS) {
    return 'disconnected';
  }
  if (!position) {
    return 'waiting';
  }
  if (isStale(silenceMs)) {
    return 'signalLost';
  }
  if (isStale(position.ageMs)) {
    return 'gpsLost';
  }
  if (position.isStationary) {
    return 'stationary';
  }
  return position.isPaused ? 'paused' : 'riding';
}
