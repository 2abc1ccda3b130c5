import { usePagedQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { searchRiders } from './endpoints';

/** Other riders whose name contains `searchText`, ignoring case and accents. */
export function useRiderSearch(searchText) {
  return usePagedQuery({
    queryKey: queryKeys.userSearch(searchText),
    request: (api, cursor) => searchRiders(api, { searchText, cursor }),
  });
}
