import dayjs from 'dayjs';

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const INPUT_STYLE = {
  padding: 14,
  borderRadius: 16,
  border: '1px solid gray',
  font: '20px Roboto',
};

export function DatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  accessibilityLabel,
  onChange,
}) {
  const formatLimit = limit =>
    limit && mode === 'date' ? dayjs(limit).format(PATTERNS.date) : undefined;

  function handleChange({ target }) {
    if (target.value && target.validity.valid) {
      const parts = {
        date: dayjs(value).format(PATTERNS.date),
        time: dayjs(value).format(PATTERNS.time),
        [mode]: target.value,
      };
      onChange(new Date(`${parts.date}T${parts.time}`));
    }
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={dayjs(value).format(PATTERNS[mode])}
      min={formatLimit(minimumDate)}
      max={formatLimit(maximumDate)}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme }}
    />
  );
}
