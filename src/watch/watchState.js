/** The state without a ride, except for `sentAtMs`. Apple's transport refuses null values. */
export const UNAVAILABLE_STATE = {
  status: 'unavailable',
  distanceM: 0,
  durationS: 0,
  gaitLabel: '',
  tempoLabel: '',
  phaseLabel: '',
  programStatus: 'none',
};

const URGENT_FIELDS = ['status', 'gaitLabel', 'tempoLabel', 'phaseLabel', 'programStatus'];

/** Builds the state of docs/watch.md from the recorder's `ride` and the runner's `program`. */
export function buildWatchState({ ride, program, canStart, t }) {
  if (ride.status === 'idle') {
    return canStart ? { ...UNAVAILABLE_STATE, status: 'ready' } : UNAVAILABLE_STATE;
  }
  return {
    status: ride.status,
    distanceM: Math.round(ride.distanceM),
    durationS: ride.durationS,
    gaitLabel: ride.gait ? t(`common.gaits.${ride.gait}`) : '',
    tempoLabel: ride.tempo ? t(`common.tempos.${ride.tempo}`) : '',
    phaseLabel: program.phaseLabel,
    programStatus: program.status,
  };
}

/** Tells whether the states differ in more than distance and time, which can wait. */
export function hasUrgentChange(previousState, state) {
  return URGENT_FIELDS.some(field => previousState[field] !== state[field]);
}
