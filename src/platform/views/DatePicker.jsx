import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '../../theme';

const MONDAY = 1;

/** Opens once. The library's own component reopens its dialog whenever a callback prop changes. */
function AndroidDatePicker({ mode, value, minimumDate, maximumDate, onChange, onDismiss }) {
  const handleValueChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);
  const getDates = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosDatePicker({ colorScheme, mode, onChange, ...pickerProps }) {
  const { colors } = useTheme();
  return (
    <DateTimePicker
      {...pickerProps}
      accentColor={colors.accentText}
      display={mode === 'date' ? 'inline' : 'spinner'}
      mode={mode}
      onValueChange={(_event, date) => onChange(date)}
      themeVariant={colorScheme}
    />
  );
}

export const DatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
