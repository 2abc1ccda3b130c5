import { useMemo } from 'react';

import { useApiQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { useOutboxEntries } from '../sync/hooks';
import { getHorseProgress } from './endpoints';
import { addPendingDays } from './pendingDays';

/** A horse's `HorseProgress`. Its `days` include unsent sessions, also from outside `period`. */
export function useHorseProgress(horseId, period) {
  const entries = useOutboxEntries();
  const query = useApiQuery({
    queryKey: queryKeys.horseProgress(horseId, period),
    request: api => getHorseProgress(api, horseId, period),
  });
  const data = useMemo(
    () => query.data && { ...query.data, days: addPendingDays(query.data.days, horseId, entries) },
    [entries, horseId, query.data],
  );
  return { ...query, data };
}
