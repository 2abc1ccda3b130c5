import { useForegroundStore } from '../../hooks/useForegroundStore';
import { useUserRuntime } from '../../runtime/contexts';

export function useRunnerState(selectValue) {
  return useForegroundStore(useUserRuntime().programRunner.store, selectValue);
}
