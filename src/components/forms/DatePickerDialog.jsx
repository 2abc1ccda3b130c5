import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getLanguageTag } from '../../i18n/createFormatters';
import { useServices } from '../../runtime/contexts';
import { useTheme } from '../../theme';
import { Button } from '../Button';
import { BottomSheet } from '../overlays/BottomSheet';

/** The system's date or time picker, open while mounted. Values are Date objects. */
export function DatePickerDialog({ title, mode = 'date', value, onChange, onClose, ...limits }) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices().views;
  const { scheme } = useTheme();
  const [draft, setDraft] = useState(value);
  const pickerProps = {
    ...limits,
    mode,
    value: draft,
    locale: getLanguageTag(i18n.language),
    colorScheme: scheme,
    accessibilityLabel: title,
  };

  function handleConfirm(date) {
    onClose();
    onChange(date);
  }

  if (Platform.OS === 'android') {
    return <DatePicker {...pickerProps} onChange={handleConfirm} onDismiss={onClose} />;
  }
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => handleConfirm(draft)} />}
    >
      <DatePicker {...pickerProps} onChange={setDraft} />
    </BottomSheet>
  );
}
