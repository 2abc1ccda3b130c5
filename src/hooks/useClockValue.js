import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { toLocalDate } from '../i18n/dates';
import { useServices } from '../runtime/contexts';

function useClockValue(convertTime, intervalMs) {
  const { clock } = useServices();
  const [value, setValue] = useState(() => convertTime(clock.now()));
  useEffect(() => {
    const updateValue = () => setValue(convertTime(clock.now()));
    const timer = clock.setInterval(updateValue, intervalMs);
    const subscription = AppState.addEventListener('change', updateValue);
    return () => {
      clock.clearInterval(timer);
      subscription.remove();
    };
  }, [clock, convertTime, intervalMs]);
  return value;
}

/** Returns the time in epoch ms, updated every `intervalMs`. */
export function useNow(intervalMs) {
  return useClockValue(Number, intervalMs);
}

/** Returns the phone's date as `YYYY-MM-DD`, updated after midnight. */
export function useToday() {
  return useClockValue(toLocalDate, 60_000);
}
