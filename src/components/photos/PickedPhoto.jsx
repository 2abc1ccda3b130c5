import { useLocalPhotoUris } from '../../data/media/hooks';
import { addLocalUri } from '../../sync/openPhotoStore';
import { Photo } from '../Photo';

/** A `Photo` that also takes a picked photo, which is only `{id}`. */
export function PickedPhoto({ photo, ...props }) {
  const resolvedPhoto = addLocalUri(photo, useLocalPhotoUris());
  if (!resolvedPhoto.localUri && !resolvedPhoto.url) {
    return null;
  }
  return <Photo photo={resolvedPhoto} {...props} />;
}
