import calendarIcon from '@iconify-icons/mdi/calendar-blank-outline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipPicker } from '../../components/ChipPicker';
import { ChoiceChip } from '../../components/ChoiceChip';
import { DatePickerDialog } from '../../components/forms/DatePickerDialog';
import { Field } from '../../components/forms/Field';
import { addDays, dayjs, toLocalDate } from '../../i18n/dates';
import { useFormatters } from '../../i18n/useFormatters';

/** Chooses today, yesterday or an earlier date. Dates are `YYYY-MM-DD`. */
export function SessionDateField({ today, value, onChange }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('sessions.quickLog.date');
  const options = [
    { value: today, label: t('common.today') },
    { value: addDays(today, -1), label: t('common.yesterday') },
  ];
  const isEarlierDate = !options.some(option => option.value === value);

  return (
    <Field label={label}>
      <ChipPicker label={label} options={options} value={value} onChange={onChange}>
        <ChoiceChip
          icon={calendarIcon}
          label={isEarlierDate ? formatShortDate(value) : t('common.chooseDate')}
          isSelected={isEarlierDate}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipPicker>
      {isPickerOpen ? (
        <DatePickerDialog
          title={label}
          value={dayjs(value).toDate()}
          maximumDate={dayjs(today).endOf('day').toDate()}
          onChange={date => onChange(toLocalDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Field>
  );
}
