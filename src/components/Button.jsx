import { useRef } from 'react';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onFill',
  secondary: 'text',
  muted: 'text',
  light: 'onLightFill',
  danger: 'onFill',
  plain: 'accentText',
  plainDanger: 'dangerText',
};
const TEXT_VARIANTS = { small: 'control', regular: 'subheading', saddle: 'heading' };

/**
 * A pill button. `size` is `small` (44), `regular` (56) or `saddle` (64).
 * While a promise returned by `onPress` is pending, further presses are ignored.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  isDisabled = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isHandlingPress = useRef(false);
  const color = CONTENT_COLORS[variant];

  async function handlePress() {
    if (isHandlingPress.current) {
      return;
    }
    const result = onPress();
    if (result?.then) {
      isHandlingPress.current = true;
      await result.finally(() => {
        isHandlingPress.current = false;
      });
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[styles.button, styles[size], styles[variant], style]}
      {...props}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[color]} /> : null}
      {icon && !isBusy ? (
        <Icon icon={icon} size={size === 'saddle' ? 26 : 20} color={color} />
      ) : null}
      <AppText variant={TEXT_VARIANTS[size]} color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  small: { minHeight: sizes.target },
  regular: { minHeight: sizes.button },
  saddle: { minHeight: sizes.saddleTarget, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.accentGlow },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder },
  muted: { backgroundColor: colors.mutedSurface },
  light: { backgroundColor: colors.lightFill },
  danger: { backgroundColor: colors.dangerFill },
}));
