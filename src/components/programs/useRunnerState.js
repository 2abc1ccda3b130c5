import { useStore } from 'zustand';

import { useUserRuntime } from '../../runtime/contexts';

export function useRunnerState(selector) {
  return useStore(useUserRuntime().programRunner.store, selector);
}
