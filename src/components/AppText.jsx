import { Text } from 'react-native';

import { useTheme } from '../theme';

const DEFAULT_COLORS = {
  caption: 'secondaryText',
  label: 'secondaryText',
  secondary: 'secondaryText',
  sectionTitle: 'sectionTitle',
};
const LARGE_FONT_SIZE = 26;

/** Text in a `variant` of `theme.typography` and a `color` of `theme.colors`. */
export function AppText({ variant = 'body', color, align, style, ...props }) {
  const { colors, typography } = useTheme();
  const font = typography[variant];
  const appearance = {
    color: colors[color ?? DEFAULT_COLORS[variant] ?? 'text'],
    textAlign: align,
  };
  return (
    <Text
      maxFontSizeMultiplier={font.fontSize >= LARGE_FONT_SIZE ? 1.15 : 2}
      style={[font, appearance, style]}
      {...props}
    />
  );
}
