import calendarIcon from '@iconify-icons/mdi/calendar-blank-outline';
import clockIcon from '@iconify-icons/mdi/clock-outline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../runtime/contexts';
import { DatePickerDialog } from './DatePickerDialog';
import { SelectField } from './SelectField';

/** A field that opens the date or time picker. `value` is a Date or null. */
export function DateField({
  label,
  mode = 'date',
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...props
}) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatLongDate, formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === 'date' ? formatLongDate : formatTime;
  return (
    <>
      <SelectField
        label={label}
        icon={mode === 'date' ? calendarIcon : clockIcon}
        text={value ? formatValue(value) : null}
        placeholder={t('common.chooseDate')}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen ? (
        <DatePickerDialog
          title={label}
          mode={mode}
          value={value ?? new Date(clock.now())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
