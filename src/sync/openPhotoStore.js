import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { getUserStoragePath } from '../runtime/userStorage';

// Both phones and the server identify an image by its content, so one extension serves all.
const FILE_EXTENSION = '.jpg';
const MIME_TYPE = 'image/jpeg';

/**
 * Keeps one user's picked photos in the documents directory. `store` maps photo ids to URIs, which
 * are never persisted because the iOS container moves when the app is updated.
 */
export async function openPhotoStore({ services: { fileStorage }, userId }) {
  const directory = getUserStoragePath(userId, 'photos');
  const getPath = photoId => `${directory}/${photoId}${FILE_EXTENSION}`;
  const store = createStore(() => ({}));

  async function publishPhoto(photoId) {
    store.setState({ [photoId]: await fileStorage.getUri(getPath(photoId)) });
  }

  async function removePhoto(photoId) {
    await fileStorage.remove(getPath(photoId));
    store.setState({ [photoId]: undefined });
  }

  const fileNames = await fileStorage.listFiles(directory);
  await Promise.all(fileNames.map(name => publishPhoto(name.replace(FILE_EXTENSION, ''))));

  return {
    store,
    hasPhoto: photoId => Boolean(store.getState()[photoId]),
    getUploadPart: photoId => fileStorage.getUploadPart(getPath(photoId), MIME_TYPE),

    /** Copies a picker's temporary file and returns the photo as `{id}`. */
    async importPhoto({ uri }) {
      const id = createUuid();
      await fileStorage.importFile(uri, getPath(id));
      await publishPhoto(id);
      return { id };
    },

    /** A file that cannot be removed stays until the next call. */
    async removePhotosExcept(keptPhotoIds) {
      const photoIds = Object.keys(store.getState()).filter(id => !keptPhotoIds.includes(id));
      await Promise.allSettled(photoIds.map(removePhoto));
    },
  };
}

/** Returns `photo` with its `localUri`, if `localUris` (a photo store's state) has one. */
export function addLocalUri(photo, localUris) {
  return localUris[photo.id] ? { ...photo, localUri: localUris[photo.id] } : photo;
}

/** Returns the ids of the `photos` that exist only on this phone. */
export function selectLocalPhotoIds(photos, photoStore) {
  return photos.filter(photo => !photo.url && photoStore.hasPhoto(photo.id)).map(({ id }) => id);
}
