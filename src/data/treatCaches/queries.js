import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { queryKeys } from '../queryKeys';
import { listTreatCaches } from './endpoints';

export const TREAT_CACHES_QUERY = {
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: queryKeys.treatCacheList,
  request: listTreatCaches,
};
