import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';

/** Stacks children vertically. `gap` is a key of `theme.spacing`; `isFlexible` takes the free space. */
export function Column({ gap, align, isFlexible, style, ...props }) {
  const { spacing } = useTheme();
  const layout = { gap: spacing[gap], alignItems: align };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

/** Lays children out side by side, with the props of `Column` plus `justify` and `isWrapping`. */
export function Row({ align = 'center', justify, isWrapping, style, ...props }) {
  const layout = [styles.row, { justifyContent: justify }, isWrapping && styles.wrapping];
  return <Column align={align} style={[layout, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
});
