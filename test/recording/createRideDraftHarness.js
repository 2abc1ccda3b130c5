import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { queryKeys } from '../../src/data/queryKeys';
import { createRideDraft } from '../../src/recording/rideDraft';
import { createRecorderHarness } from './createRecorderHarness';

/** A recorder harness with a ride draft, for a rider whose last session was private. */
export function createRideDraftHarness({
  horseIds = ['horse-1', 'horse-2'],
  lastHorseId = null,
} = {}) {
  const harness = createRecorderHarness();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const setHorseIds = ids =>
    queryClient.setQueryData(
      queryKeys.ownHorses,
      ids.map(id => ({ id })),
    );
  setHorseIds(horseIds);
  const rideDraft = createRideDraft({
    queryClient,
    recorder: harness.recorder,
    sessionDefaults: { getDefaults: () => ({ horseId: lastHorseId, visibility: 'private' }) },
    programSettings: { store: createStore(() => ({ classProgramId: 'T1' })) },
  });
  return { ...harness, queryClient, rideDraft, setHorseIds };
}
