import { useToday } from '../../hooks/useClockValue';
import { useApiQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { useWeeksWithPendingSessions } from '../sessions/hooks';
import { getWeeklyStatistics } from './endpoints';
import { useHorseCacheOptions } from './hooks';
import { alignWeeks } from './recentWeeks';

/** The horse's totals for recent weeks, oldest first, including sessions that are not yet sent. */
export function useWeeklyStatistics(horseId) {
  const today = useToday();
  const query = useApiQuery({
    ...useHorseCacheOptions(horseId),
    queryKey: queryKeys.weeklyStatistics(horseId),
    request: api => getWeeklyStatistics(api, horseId),
  });
  const weeks = useWeeksWithPendingSessions(horseId, alignWeeks(query.data?.weeks ?? [], today));
  return { ...query, data: query.data && weeks };
}
