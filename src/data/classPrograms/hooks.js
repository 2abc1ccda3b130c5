import { useApiQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { listPreviousProgramRuns } from './endpoints';

/** The horse's last completed run, before `session`, of each class that was ridden in it. */
export function usePreviousProgramRuns(session) {
  return useApiQuery({
    queryKey: queryKeys.previousProgramRuns(session.id),
    request: api => listPreviousProgramRuns(api, session.id),
    enabled: session.programRuns.length > 0 && session.syncStatus === 'synced',
  });
}
