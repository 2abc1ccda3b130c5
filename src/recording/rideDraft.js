import { createStore } from 'zustand/vanilla';

import { queryKeys } from '../data/queryKeys';
import { DEFAULT_GAIT_PROFILE } from './gaits';

/** A null `horseId` or `visibility` stands for that of the last session. */
const EMPTY_DRAFT = {
  horseId: null,
  visibility: null,
  companions: [],
  /** @type {'free' | 'program'} */
  mode: 'free',
  /** @type {null | {id: string, weekStart: string, horseId: string}} */
  planItem: null,
};

/** Fills in what `draft` leaves open from `defaults`. `horseId` is null only without `horses`. */
export function resolveRideChoices({ draft, defaults, horses }) {
  const horseIds = horses.map(({ id }) => id);
  const horseId = [draft.horseId, defaults.horseId, ...horseIds].find(id => horseIds.includes(id));
  return {
    ...draft,
    horseId: horseId ?? null,
    visibility: draft.visibility ?? defaults.visibility,
    planItem: draft.planItem?.horseId === horseId ? draft.planItem : null,
  };
}

/** Holds the choices for the next ride, so that the phone and the watch start the same ride. */
export function createRideDraft({ queryClient, recorder, sessionDefaults, programSettings }) {
  const store = createStore(() => EMPTY_DRAFT);

  function getChoices() {
    return resolveRideChoices({
      draft: store.getState(),
      defaults: sessionDefaults.getDefaults(),
      horses: queryClient.getQueryData(queryKeys.ownHorses) ?? [],
    });
  }

  function buildSetup() {
    const { mode, planItem, ...choices } = getChoices();
    const gaitProfile = queryClient.getQueryData(queryKeys.gaitProfile(choices.horseId));
    return {
      ...choices,
      planItemId: planItem?.id ?? null,
      planWeekStart: planItem?.weekStart ?? null,
      classProgramId: mode === 'program' ? programSettings.store.getState().classProgramId : null,
      programRuns: [],
      gaitProfile: gaitProfile ?? DEFAULT_GAIT_PROFILE,
    };
  }

  // Not at the start, so that cancelling a ride that waits for the watch keeps the choices.
  const unsubscribe = recorder.store.subscribe(({ status }, previousState) => {
    if (status === 'ended' && previousState.status !== 'ended') {
      store.setState(EMPTY_DRAFT);
    }
  });

  return {
    store,
    updateChoices: patch => store.setState(patch),
    hasHorse: () => getChoices().horseId !== null,
    /** Takes the options of `recorder.start` and resolves to its outcome. */
    startRide: options => recorder.start(buildSetup(), options),
    dispose: unsubscribe,
  };
}
