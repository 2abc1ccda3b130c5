import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useUserRuntime } from '../../runtime/contexts';

/** Returns `selectValue(state)` of the rider's own live share, compared shallowly. */
export function useLiveShareState(selectValue) {
  return useStore(useUserRuntime().liveShare.store, useShallow(selectValue));
}
