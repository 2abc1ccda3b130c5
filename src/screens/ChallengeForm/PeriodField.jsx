import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../components/forms/DateField';
import { useToday } from '../../hooks/useClockValue';
import { dayjs, toLocalDate } from '../../i18n/dates';
import { findPeriodError, moveStartDate } from './challengePeriod';

/** The field `period`: `{startDate, endDate}` as `YYYY-MM-DD`. */
export function PeriodField({ control, savedEndDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const { field, fieldState } = useController({
    control,
    name: 'period',
    rules: {
      validate(period) {
        const errorName = findPeriodError(period, { today, savedEndDate });
        return !errorName || t(`challenges.form.periodErrors.${errorName}`);
      },
    },
  });
  const start = dayjs(field.value.startDate).toDate();
  return (
    <>
      <DateField
        label={t('challenges.form.startDate')}
        value={start}
        onChange={date => field.onChange(moveStartDate(field.value, toLocalDate(date)))}
      />
      <DateField
        label={t('challenges.form.endDate')}
        value={dayjs(field.value.endDate).toDate()}
        minimumDate={start}
        error={fieldState.error?.message}
        onChange={date => field.onChange({ ...field.value, endDate: toLocalDate(date) })}
      />
    </>
  );
}
