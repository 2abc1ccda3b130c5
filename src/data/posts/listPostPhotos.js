/** Returns all of a post's photos in order. One whose upload has not arrived is only `{id}`. */
export function listPostPhotos({ photoIds, photos }) {
  return photoIds.map(id => photos.find(photo => photo.id === id) ?? { id });
}
