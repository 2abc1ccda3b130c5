import { useReplacePhotoUpload } from '../media/profilePhotos';
import { useApiMutation } from '../queryHooks';
import { createHorse, updateHorse } from './endpoints';
import { HORSE_DEPENDENT_KEYS } from './hooks';

/** The photo goes through the upload queue, so the save never waits for it. */
export function useSaveHorse({ horseId, isNew }) {
  const replacePhotoUpload = useReplacePhotoUpload();
  return useApiMutation({
    request: (api, body) =>
      isNew ? createHorse(api, { ...body, id: horseId }) : updateHorse(api, horseId, body),
    async onSuccess(_horse, body) {
      if ('photoId' in body) {
        await replacePhotoUpload(horseId, body.photoId);
      }
    },
    invalidatedKeys: HORSE_DEPENDENT_KEYS,
  });
}
