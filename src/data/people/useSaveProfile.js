import { useUserRuntime } from '../../runtime/contexts';
import { updateMe } from '../me/endpoints';
import { useReplacePhotoUpload } from '../media/profilePhotos';
import { useApiMutation } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { setStable } from '../stables/endpoints';
import { STABLE_DEPENDENT_KEYS } from '../stables/hooks';

/** Saves `{displayName, photo, stable}`. A photo or stable equal to `initialValues` is not sent. */
export function useSaveProfile(initialValues) {
  const { userId } = useUserRuntime();
  const replacePhotoUpload = useReplacePhotoUpload();

  async function saveProfile(api, { displayName, photo, stable }) {
    // The name goes last, because storing it ends the profile setup.
    if (stable?.id !== initialValues.stable?.id) {
      await setStable(api, stable?.id ?? null);
    }
    const hasNewPhoto = photo?.id !== initialValues.photo?.id;
    const photoId = photo?.id ?? null;
    await updateMe(api, { displayName, ...(hasNewPhoto && { photoId }) });
    if (hasNewPhoto) {
      await replacePhotoUpload(userId, photoId);
    }
  }

  return useApiMutation({
    request: saveProfile,
    invalidatedKeys: [...STABLE_DEPENDENT_KEYS, queryKeys.sessions, queryKeys.horses],
  });
}
