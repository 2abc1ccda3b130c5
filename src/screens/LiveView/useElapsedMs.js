import { useNow } from '../../hooks/useClockValue';
import { useServices } from '../../runtime/contexts';

/** Returns the time since `monotonicMs`, updated once a second. */
export function useElapsedMs(monotonicMs) {
  const { clock } = useServices();
  useNow(1000);
  return clock.getMonotonicMs() - monotonicMs;
}
