import { useStore } from 'zustand';

import { useUserRuntime } from '../../runtime/contexts';

/** Returns the unsent entries, oldest first. An `unreadable` one has no kind and no payload. */
export function useOutboxEntries() {
  return useStore(useUserRuntime().sync.outbox.store);
}

export function useIsEntrySending(entryId) {
  return useStore(useUserRuntime().sync.outbox.sendingStore, ids => ids.includes(entryId));
}
