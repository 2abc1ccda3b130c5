import { useController } from 'react-hook-form';

import { useToday } from '../../hooks/useClockValue';
import { dayjs, toLocalDate } from '../../i18n/dates';
import { DateField } from '../forms/DateField';

/** A date up to today, kept as `YYYY-MM-DD` in the field `name` of a react-hook-form `control`. */
export function PastDateField({ control, name, label }) {
  const { field } = useController({ control, name });
  const today = useToday();
  return (
    <DateField
      label={label}
      value={dayjs(field.value).toDate()}
      maximumDate={dayjs(today).endOf('day').toDate()}
      onChange={date => field.onChange(toLocalDate(date))}
    />
  );
}
