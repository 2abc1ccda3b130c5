/** The recorder's store without a ride. `docs/recording.md` describes each field. */
export const IDLE_STATE = {
  /** @type {'idle' | 'recording' | 'paused' | 'ended'} */
  status: 'idle',
  /** @type {null | 'rider' | 'appKill' | 'pauseTimeout' | 'limit' | 'permissionLost'} */
  endReason: null,
  rideId: null,
  setup: null,
  durationS: 0,
  distanceM: 0,
  speedMs: 0,
  gait: null,
  tempo: null,
  gaitRuns: [],
  trackChunks: [],
  /** @type {'off' | 'searching' | 'good' | 'weak' | 'lost'} */
  gpsQuality: 'off',
  position: null,
  hasBackgroundError: false,
  hasStorageError: false,
};

export function buildRideState({ ride, tracker, ridingTimeMs }) {
  const { id, status, endReason, setup, measurement } = ride;
  return {
    status,
    endReason,
    rideId: id,
    setup,
    durationS: Math.floor(ridingTimeMs / 1000),
    ...measurement.getLiveValues(tracker.hasCurrentFix()),
    ...tracker.getState(),
  };
}

export const isRideActive = ({ status }) => status === 'recording' || status === 'paused';

/** Returns the status, or `waiting` for a ride that was started paused and has not run yet. */
export function getRideStage({ status, durationS }) {
  return status === 'paused' && durationS === 0 ? 'waiting' : status;
}
