import { usePagedQuery } from '../queryHooks';
import { buildRiderSearchQuery } from './queries';

/** Other riders whose name contains `searchText`. An empty text gives the user's contacts. */
export function useRiderSearch(searchText) {
  return usePagedQuery(buildRiderSearchQuery(searchText));
}
