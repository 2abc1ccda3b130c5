import imageIcon from '@iconify-icons/mdi/image-outline';

import { queryKeys } from '../queryKeys';
import { uploadPhoto } from './endpoints';

/** Declares an upload job, whose payload is `{photoId, parentRecordId}`. */
export function defineUploadKind({ titleKey, invalidatedKeys, updateCache }) {
  return {
    isUpload: true,
    send: async (api, { photoId }, { photoStore }) =>
      uploadPhoto(api, { photoId, file: await photoStore.getUploadPart(photoId) }),
    updateCache,
    invalidatedKeys,
    describe: (payload, { t }) => ({ icon: imageIcon, title: t(titleKey) }),
    causeKeysByStatus: { 413: 'sync.causes.photoTooLarge', 422: 'sync.causes.photoInvalid' },
  };
}

function cacheProfilePhoto(queryClient, { parentRecordId }, photo) {
  const setPhoto = record =>
    record && record.id === parentRecordId ? { ...record, photo } : record;
  queryClient.setQueryData(queryKeys.me, setPhoto);
  queryClient.setQueryData(queryKeys.ownHorses, horses => horses?.map(setPhoto));
}

export const mediaOutboxKinds = {
  uploadProfilePhoto: defineUploadKind({
    titleKey: 'sync.kinds.uploadProfilePhoto',
    updateCache: cacheProfilePhoto,
    invalidatedKeys: [
      queryKeys.me,
      queryKeys.users,
      queryKeys.horses,
      queryKeys.sessionLists,
      queryKeys.feed,
    ],
  }),
};
