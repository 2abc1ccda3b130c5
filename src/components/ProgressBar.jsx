import { View } from 'react-native';

import { createThemedStyles } from '../theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction, label, isOnFill = false, style }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnFill && styles.trackOnFill, style]}
    >
      <View style={[styles.fill, isOnFill && styles.fillOnFill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.mutedSurface },
  trackOnFill: { backgroundColor: colors.trackOnFill },
  fillOnFill: { backgroundColor: colors.onFill },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accentText },
}));
