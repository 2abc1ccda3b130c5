import { useEnqueuePhotoUpload } from '../media/hooks';
import { useApiMutation } from '../queryHooks';
import { createHorse, updateHorse } from './endpoints';
import { HORSE_DEPENDENT_KEYS } from './hooks';

/** Saves `{body, photo}`. The photo goes through the upload queue, so the save never waits for it. */
export function useSaveHorse({ horseId, isNew }) {
  const enqueuePhotoUpload = useEnqueuePhotoUpload();
  return useApiMutation({
    request: (api, { body }) =>
      isNew ? createHorse(api, { ...body, id: horseId }) : updateHorse(api, horseId, body),
    onSuccess: (_horse, { photo }) => enqueuePhotoUpload(photo),
    invalidatedKeys: HORSE_DEPENDENT_KEYS,
  });
}
