import { Image } from 'react-native';

import { useServices } from '../runtime/contexts';

/**
 * Shows a photo from the API, whose signed URLs are relative to the API's address, or one on the
 * phone, `{localUri}`. Without a `label` it is decorative.
 */
export function Photo({ photo, isThumbnail = false, label, ...props }) {
  const { config } = useServices();
  const uri = photo.localUri ?? config.apiUrl + (isThumbnail ? photo.thumbnailUrl : photo.url);
  return (
    <Image
      source={{ uri }}
      aria-label={label}
      aria-hidden={!label}
      accessible={Boolean(label)}
      {...props}
    />
  );
}
