import { setLiveShare } from '../data/liveShares/endpoints';
import { STALE_POSITION_MS } from './viewerStatus';

const RESEND_INTERVAL_MS = 5000;
const REGISTRATION_INTERVAL_MS = 10_000;
const REPLY_TIMEOUT_MS = 10_000;

/**
 * Registers one revision of a share, `{sessionId, revision, viewerIds}`, and sends its positions.
 * `onChange` gets the `status`, `viewerIds` and `watcherIds` that the server has confirmed.
 */
export function startPublisher({ clock, api, realtime, recorder, share, getLastFix, onChange }) {
  const startedAtMs = clock.getMonotonicMs();
  let viewerIds = null;
  let watcherIds = [];
  let isAcknowledged = false;
  let isRegistering = false;
  let isStopped = false;
  let awaitingReplySinceMs = startedAtMs;
  let lastRegistrationMs = -Infinity;
  let lastSend = { fix: null, timeMs: -Infinity };

  const getElapsedMs = sinceMs => clock.getMonotonicMs() - sinceMs;
  const isReplyOverdue = () =>
    awaitingReplySinceMs !== null && getElapsedMs(awaitingReplySinceMs) >= REPLY_TIMEOUT_MS;

  function getStatus() {
    if (viewerIds?.length === 0) {
      return 'noViewers';
    }
    if (realtime.store.getState().status === 'disconnected' || isReplyOverdue()) {
      return 'failing';
    }
    if (getElapsedMs(getLastFix()?.timeMs ?? startedAtMs) >= STALE_POSITION_MS) {
      return 'noGps';
    }
    return isAcknowledged ? 'live' : 'connecting';
  }

  async function registerShare() {
    isRegistering = true;
    lastRegistrationMs = clock.getMonotonicMs();
    // A failure shows in the status, and `update` retries.
    const response = await setLiveShare(api, share).catch(() => null);
    isRegistering = false;
    if (response && viewerIds === null) {
      awaitingReplySinceMs = null;
    }
    viewerIds = response?.viewerIds ?? viewerIds;
    update();
  }

  function sendPosition(fix) {
    const { status, distanceM, durationS } = recorder.store.getState();
    const isPaused = status === 'paused';
    lastSend = { fix, timeMs: clock.getMonotonicMs() };
    awaitingReplySinceMs ??= lastSend.timeMs;
    realtime.send({
      type: 'position',
      sessionId: share.sessionId,
      lat: fix.lat,
      lng: fix.lng,
      t: Math.round(fix.timestampMs),
      ageMs: Math.round(getElapsedMs(fix.timeMs)),
      isPaused,
      standstillS: fix.isPaused === isPaused ? fix.standstillS : 0,
      distanceM: Math.round(distanceM),
      durationS,
    });
  }

  /** Waiting for each acknowledgement keeps old positions from queueing on a weak signal. */
  function isSendDue(fix) {
    const isNewFixDue = fix !== lastSend.fix && awaitingReplySinceMs === null;
    return isNewFixDue || getElapsedMs(lastSend.timeMs) >= RESEND_INTERVAL_MS;
  }

  const reportState = () => onChange({ status: getStatus(), viewerIds, watcherIds });

  function update() {
    if (isStopped) {
      return;
    }
    // Missing acknowledgements can mean that the share has expired on the server.
    const needsRegistration = (viewerIds === null || isReplyOverdue()) && !isRegistering;
    if (needsRegistration && getElapsedMs(lastRegistrationMs) >= REGISTRATION_INTERVAL_MS) {
      registerShare();
    }
    // Until the server has this revision, a position could reach a removed viewer.
    const fix = viewerIds && getLastFix();
    if (fix && isSendDue(fix)) {
      sendPosition(fix);
    }
    reportState();
  }

  function handleAcknowledgement(message) {
    if (message.sessionId === share.sessionId && lastSend.fix) {
      ({ viewerIds, watcherIds } = message);
      isAcknowledged = true;
      awaitingReplySinceMs = null;
      reportState();
    }
  }

  function handleConnect() {
    lastRegistrationMs = -Infinity;
    lastSend.timeMs = -Infinity;
    update();
  }

  const subscriptions = [
    realtime.subscribe('positionAck', handleAcknowledgement),
    realtime.onConnect(handleConnect),
    realtime.store.subscribe(reportState),
  ];
  update();

  return {
    /** Call it on each fix and once a second. */
    update,
    stop() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
