import { openOutbox } from '../../sync/openOutbox';
import { openPhotoStore } from '../../sync/openPhotoStore';
import { startHorsePrefetch } from '../horses/startHorsePrefetch';
import { createSessionActions } from '../sessions/createSessionActions';
import { startDiaryPrefetch } from '../sessions/diaryQueries';
import { openRecentSessions } from '../sessions/openRecentSessions';
import { openSessionDefaults } from '../sessions/openSessionDefaults';
import { outboxKinds } from './outboxKinds';

/** A kill between saving a ride and clearing its journal must not offer the ride again. */
async function clearSavedRide({ outbox, recorder }) {
  const { rideId } = recorder.store.getState();
  const isRideEntry = entry => entry.kind === 'createSession' && entry.recordId === rideId;
  if (outbox.store.getState().some(isRideEntry)) {
    await recorder.clear().catch(console.warn);
  }
}

/** Runs before any form is open. A ride's draft or an unreadable entry may refer to any photo. */
async function removeUnusedPhotos({ outbox, photoStore, recorder }) {
  const entries = outbox.store.getState();
  const { status, hasStorageError } = recorder.store.getState();
  const mayHaveDraft = status !== 'idle' || hasStorageError;
  if (!mayHaveDraft && entries.every(entry => entry.status !== 'unreadable')) {
    await photoStore.removePhotosExcept(entries.flatMap(entry => entry.photoIds));
  }
}

/** Opens what one user needs to work offline. `recorder` must already be restored. */
export async function openSync({ recorder, ...core }) {
  const photoStore = await openPhotoStore(core);
  const sessionDefaults = await openSessionDefaults(core);
  const recentSessions = await openRecentSessions(core);
  const outbox = await openOutbox({ ...core, photoStore, kinds: outboxKinds });
  await clearSavedRide({ outbox, recorder });
  await removeUnusedPhotos({ outbox, photoStore, recorder });
  const stopDiaryPrefetch = startDiaryPrefetch(core);
  const stopHorsePrefetch = startHorsePrefetch(core);

  async function dispose() {
    stopDiaryPrefetch();
    stopHorsePrefetch();
    sessionDefaults.dispose();
    await Promise.all([outbox.dispose(), recentSessions.dispose()]);
  }

  const sessionActions = createSessionActions({ outbox, photoStore, sessionDefaults });
  return { outbox, photoStore, sessionDefaults, recentSessions, sessionActions, dispose };
}
