import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useUserRuntime } from '../../runtime/contexts';
import { addLocalUri } from '../../sync/openPhotoStore';

const UPLOAD_KIND = 'uploadProfilePhoto';

/** Maps the id of each rider or horse to the id of its photo in the upload queue. */
function selectPendingPhotoIds(entries) {
  return Object.fromEntries(
    entries
      .filter(({ kind, status }) => kind === UPLOAD_KIND && status === 'pending')
      .map(({ payload }) => [payload.parentRecordId, payload.photoId]),
  );
}

/**
 * Returns `addPendingPhoto(record)`, which gives a rider or a horse its photo from the upload queue.
 * The server reports that photo as null until the upload has arrived.
 */
export function useAddPendingPhoto() {
  const { outbox, photoStore } = useUserRuntime().sync;
  const photoIdsByRecordId = useStore(outbox.store, useShallow(selectPendingPhotoIds));

  return function addPendingPhoto(record) {
    const id = photoIdsByRecordId[record.id];
    return photoStore.hasPhoto(id)
      ? { ...record, photo: addLocalUri({ id }, photoStore.store.getState()) }
      : record;
  };
}

/**
 * Returns `replacePhotoUpload(recordId, photoId)`. Call it once the server has accepted a rider's or
 * a horse's changed `photoId`, which is null for a removed photo.
 */
export function useReplacePhotoUpload() {
  const { outbox } = useUserRuntime().sync;

  return async function replacePhotoUpload(recordId, photoId) {
    const previousPhotoId = selectPendingPhotoIds(outbox.store.getState())[recordId];
    if (previousPhotoId) {
      await outbox.cancelUploads([previousPhotoId]);
    }
    if (photoId) {
      await outbox.enqueueUpload({ kind: UPLOAD_KIND, photoId, parentRecordId: recordId });
    }
  };
}
