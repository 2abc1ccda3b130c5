import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Field } from './Field';

/** Looks like a text field, shows the chosen value as `text`, and opens a picker when pressed. */
export function SelectField({ label, icon, text, placeholder, error, hint, onPress, style }) {
  const styles = useStyles();
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        onPress={onPress}
        style={[styles.control, error && styles.invalidControl]}
      >
        <Icon icon={icon} size={20} color="secondaryText" />
        <AppText color={text ? 'text' : 'secondaryText'} style={styles.text}>
          {text ?? placeholder}
        </AppText>
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  control: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  invalidControl: { borderColor: colors.dangerText },
  text: { flex: 1, fontSize: 16 },
}));
