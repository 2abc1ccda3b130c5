import { useUserRuntime } from '../runtime/contexts';

/** Returns a function that refetches the queries on screen under `keys`, for pull to refresh. */
export function useRefreshQueries(keys) {
  const { queryClient } = useUserRuntime();
  return () => Promise.all(keys.map(queryKey => queryClient.invalidateQueries({ queryKey })));
}
