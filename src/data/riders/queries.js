import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { queryKeys } from '../queryKeys';
import { searchRiders } from './endpoints';

// Only a list's first page is stored, so the contacts come in the largest page that the API has.
const CONTACT_PAGE_SIZE = 100;

/** The contacts are stored, so companions can be chosen without signal. */
export function buildRiderSearchQuery(searchText) {
  const isContactList = searchText === '';
  const limit = isContactList ? CONTACT_PAGE_SIZE : undefined;
  return {
    ...(isContactList && PERSISTED_QUERY_OPTIONS),
    queryKey: queryKeys.userSearch(searchText),
    request: (api, cursor) => searchRiders(api, { searchText, cursor, limit }),
  };
}
