import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Touchable } from './Touchable';

/**
 * `variant` is `surface`, `muted`, `inverse` or `accent`. `padding` is `regular`, `rows` (around
 * `ListRow`s) or `none` (for content that reaches the edges). With `onPress` the card is a button.
 */
export function Card({ variant = 'surface', padding = 'regular', style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, styles[variant], styles[padding], style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: { borderRadius: radii.card },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  muted: { backgroundColor: colors.mutedSurface },
  inverse: { backgroundColor: colors.inverseSurface },
  accent: { backgroundColor: colors.accent },
  regular: { padding: spacing.lg, gap: spacing.md },
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  none: { overflow: 'hidden' },
}));
