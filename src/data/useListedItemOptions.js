import { useUserRuntime } from '../runtime/contexts';

/** Query options that start a detail query from its row in a cached list under `queryKey`. */
export function useListedItemOptions(queryKey, itemId) {
  const { queryClient } = useUserRuntime();
  return {
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey })
        .flatMap(([, data]) => data?.pages ?? [])
        .flatMap(page => page.items)
        .find(item => itemId && item.id === itemId),
    // The row may be old, so the query refetches at once.
    initialDataUpdatedAt: 0,
  };
}
