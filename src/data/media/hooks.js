import { useStore } from 'zustand';

import { useUserRuntime } from '../../runtime/contexts';
import { selectLocalPhotoIds } from '../../sync/openPhotoStore';

/** Returns the URIs of the photos on this phone, by photo id. */
export function useLocalPhotoUris() {
  return useStore(useUserRuntime().sync.photoStore.store);
}

/**
 * Returns `enqueuePhotoUpload(photo)` for a rider's or a horse's photo. Call it once the server has
 * accepted the photo's id. It ignores null and a photo that is already uploaded.
 */
export function useEnqueuePhotoUpload() {
  const { outbox, photoStore } = useUserRuntime().sync;
  return async function enqueuePhotoUpload(photo) {
    const [photoId] = selectLocalPhotoIds(photo ? [photo] : [], photoStore);
    if (photoId) {
      await outbox.enqueueUpload({ kind: 'uploadProfilePhoto', photoId });
    }
  };
}
