import { useForegroundStore } from '../../hooks/useForegroundStore';
import { useUserRuntime } from '../../runtime/contexts';

export function useRecorderState(selectValue) {
  return useForegroundStore(useUserRuntime().recorder.store, selectValue);
}
