import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { surface: 'text', muted: 'text', plain: 'secondaryText' };
const MAX_BADGE_COUNT = 99;

/** `variant` is `surface`, `muted`, `plain`, `inverse`, `accent` or `overlay` (on a picture or map). */
export function RoundIconButton({
  icon,
  label,
  variant = 'surface',
  size = 'regular',
  badgeCount = 0,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[size], styles[variant], style]}
      {...props}
    >
      <Icon
        icon={icon}
        size={size === 'saddle' ? 28 : 22}
        color={ICON_COLORS[variant] ?? 'onFill'}
      />
      {badgeCount > 0 ? (
        <View style={styles.badge}>
          <AppText variant="label" color="onFill" maxFontSizeMultiplier={1}>
            {Math.min(badgeCount, MAX_BADGE_COUNT)}
          </AppText>
        </View>
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  regular: { width: sizes.target, height: sizes.target },
  saddle: { width: sizes.saddleTarget, height: sizes.saddleTarget },
  surface: { backgroundColor: colors.surface },
  muted: { backgroundColor: colors.mutedSurface },
  inverse: { backgroundColor: colors.inverseSurface },
  accent: { backgroundColor: colors.accent },
  overlay: { backgroundColor: colors.pictureOverlay },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
