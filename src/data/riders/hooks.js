import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { usePagedQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { searchRiders } from './endpoints';

/** Other riders whose name contains `searchText`, ignoring case and accents. */
export function useRiderSearch(searchText) {
  return usePagedQuery({
    // The suggestions for an empty search are stored, so companions can be chosen without signal.
    ...(searchText === '' && PERSISTED_QUERY_OPTIONS),
    queryKey: queryKeys.userSearch(searchText),
    request: (api, cursor) => searchRiders(api, { searchText, cursor }),
  });
}
