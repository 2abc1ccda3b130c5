import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme';

/** Returns the outline of an `@iconify-icons/mdi` icon, which is one path on a 24 × 24 grid. */
export function getIconPath(icon) {
  return icon.body.match(/ d="([^"]+)"/)[1];
}

/** A decorative icon in a `color` of `theme.colors`. The control around it carries the label. */
export const Icon = memo(function IconView({ icon, size = 24, color = 'text' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={getIconPath(icon)} fill={colors[color]} />
      </Svg>
    </View>
  );
});
