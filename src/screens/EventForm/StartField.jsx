import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../components/forms/DateField';
import { dayjs, toLocalDate } from '../../i18n/dates';
import { useServices } from '../../runtime/contexts';

const combineDateAndTime = (date, time) =>
  dayjs(`${toLocalDate(date)}T${dayjs(time).format('HH:mm')}`).valueOf();

/** The date and time of `startAt`, in epoch ms. An event that has begun may keep `savedStartAt`. */
export function StartField({ control, savedStartAt }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { field, fieldState } = useController({
    control,
    name: 'startAt',
    rules: {
      validate: startAt =>
        startAt === savedStartAt || startAt > clock.now() || t('events.form.pastStart'),
    },
  });
  const start = new Date(field.value);
  return (
    <>
      <DateField
        label={t('events.form.date')}
        value={start}
        minimumDate={dayjs(clock.now()).startOf('day').toDate()}
        onChange={date => field.onChange(combineDateAndTime(date, start))}
      />
      <DateField
        mode="time"
        label={t('events.form.time')}
        value={start}
        error={fieldState.error?.message}
        onChange={time => field.onChange(combineDateAndTime(start, time))}
      />
    </>
  );
}
