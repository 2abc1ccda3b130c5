import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';

/** Puts a label above any input, and its error or hint below it. */
export function Field({ label, error, hint, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="dangerText"
          style={styles.note}
        >
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="secondary" style={styles.note}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  field: { gap: 6 },
  label: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  note: { paddingHorizontal: spacing.xs },
}));
