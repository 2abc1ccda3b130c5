import { useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const EMPTY_VALUES = { searchText: '', type: null, riderId: null };

/** `values` belong to the controls. `filters` are the query parameters of those that are set. */
export function useDiaryFilters() {
  const [values, setValues] = useState(EMPTY_VALUES);
  const { searchText, ...choices } = values;
  const parameters = { ...choices, q: useDebouncedValue(searchText.trim()) };
  return {
    values,
    filters: Object.fromEntries(Object.entries(parameters).filter(([, value]) => value)),
    updateValues: changes => setValues(current => ({ ...current, ...changes })),
    clearValues: () => setValues(EMPTY_VALUES),
  };
}
