import { useLayoutEffect, useRef, useState } from 'react';

import { useUserRuntime } from '../../runtime/contexts';

/**
 * `pickPhotos(source)` copies the picked files to the documents directory and calls
 * `onPick(photos)`. `errorCode` is `denied`, `unavailable`, `notCopied` or null.
 */
export function usePhotoPicker({ maxCount, onPick }) {
  const { services, sync } = useUserRuntime();
  const [isPicking, setIsPicking] = useState(false);
  const [errorCode, setErrorCode] = useState(null);
  // The form can change while the files are copied.
  const latestOnPick = useRef(onPick);
  useLayoutEffect(() => {
    latestOnPick.current = onPick;
  });

  function handlePickerError(error) {
    setErrorCode(error.code === 'denied' ? 'denied' : 'unavailable');
    return [];
  }

  const importPhoto = image =>
    sync.photoStore.importPhoto(image).catch(() => setErrorCode('notCopied'));

  async function pickPhotos(source) {
    setErrorCode(null);
    setIsPicking(true);
    const images = await services.imagePicker
      .pickImages({ source, maxCount })
      .catch(handlePickerError);
    const photos = (await Promise.all(images.map(importPhoto))).filter(Boolean);
    setIsPicking(false);
    if (photos.length > 0) {
      latestOnPick.current(photos);
    }
  }

  return { pickPhotos, isPicking, errorCode };
}
