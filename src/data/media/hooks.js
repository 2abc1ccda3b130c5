import { useStore } from 'zustand';

import { useUserRuntime } from '../../runtime/contexts';

/** Returns the URIs of the photos on this phone, by photo id. */
export function useLocalPhotoUris() {
  return useStore(useUserRuntime().sync.photoStore.store);
}
