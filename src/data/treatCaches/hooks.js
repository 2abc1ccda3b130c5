import { useMemo } from 'react';

import { useUserRuntime } from '../../runtime/contexts';
import { useApiQuery, usePagedQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { useOutboxEntries } from '../sync/hooks';
import { createCacheActions } from './createCacheActions';
import { listFinders } from './endpoints';
import { applyPendingChanges } from './pendingChanges';
import { TREAT_CACHES_QUERY } from './queries';

/** The rider's own caches and those of followed riders, with unsent changes applied. */
export function useTreatCaches() {
  const query = useApiQuery(TREAT_CACHES_QUERY);
  const entries = useOutboxEntries();
  const data = useMemo(() => {
    const caches = applyPendingChanges(query.data ?? [], entries);
    return query.data || caches.length > 0 ? caches : undefined;
  }, [entries, query.data]);
  return { ...query, data };
}

export function useCacheFinders(cacheId) {
  return usePagedQuery({
    queryKey: queryKeys.treatCacheFinders(cacheId),
    request: (api, cursor) => listFinders(api, cacheId, cursor),
  });
}

/** See `createCacheActions`. */
export function useCacheActions() {
  const { services, sync } = useUserRuntime();
  return createCacheActions({ clock: services.clock, outbox: sync.outbox });
}
