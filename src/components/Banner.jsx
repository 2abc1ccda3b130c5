import alertIcon from '@iconify-icons/mdi/alert-circle-outline';
import informationIcon from '@iconify-icons/mdi/information-outline';
import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A notice in the page. `tone` is `accent`, `warning` or `danger`. With `onPress` it is a button. */
export function Banner({ message, tone = 'warning', icon, onPress, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = `${tone}Text`;
  const Container = onPress ? Touchable : View;
  const behaviour = onPress
    ? { onPress }
    : { role: 'alert', accessible: true, 'aria-live': 'polite' };
  return (
    <Container
      {...behaviour}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon
        icon={icon ?? (tone === 'accent' ? informationIcon : alertIcon)}
        size={20}
        color={color}
      />
      <AppText variant="control" color={color} style={styles.message}>
        {message}
      </AppText>
      {onPress ? <Icon icon={chevronRightIcon} size={20} color={color} /> : null}
    </Container>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  banner: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sm,
  },
  message: { flex: 1 },
}));
