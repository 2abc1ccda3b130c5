import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';
import { Icon } from './Icon';

/** An icon on a tinted disc. `tone` is `accent`, `warning` or `danger`. */
export function IconBadge({ icon, size = 48, tone = 'accent' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon icon={icon} size={size / 2} color={`${tone}Text`} />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
