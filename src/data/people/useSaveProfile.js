import { updateMe } from '../me/endpoints';
import { useEnqueuePhotoUpload } from '../media/hooks';
import { useApiMutation } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { setStable } from '../stables/endpoints';
import { STABLE_DEPENDENT_KEYS } from '../stables/hooks';

/**
 * Saves `{displayName, photo, stable}`. A photo or stable equal to that in `initialValues` is not
 * sent: a photo that still waits in the upload queue reads as null and would be removed.
 */
export function useSaveProfile(initialValues) {
  const enqueuePhotoUpload = useEnqueuePhotoUpload();

  async function saveProfile(api, { displayName, photo, stable }) {
    // The name goes last, because storing it ends the profile setup.
    if (stable?.id !== initialValues.stable?.id) {
      await setStable(api, stable?.id ?? null);
    }
    const hasNewPhoto = photo?.id !== initialValues.photo?.id;
    await updateMe(api, { displayName, ...(hasNewPhoto && { photoId: photo?.id ?? null }) });
  }

  return useApiMutation({
    request: saveProfile,
    onSuccess: (_response, { photo }) => enqueuePhotoUpload(photo),
    invalidatedKeys: [...STABLE_DEPENDENT_KEYS, queryKeys.sessions, queryKeys.horses],
  });
}
