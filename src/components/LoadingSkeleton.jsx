import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, useTheme } from '../theme';
import { Column, Row } from './Stack';

/** Pulses the `SkeletonBlock`s that outline a screen's real layout while it loads. */
export function LoadingSkeleton({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulse]}
    >
      {children}
    </Animated.View>
  );
}

/** `radius` is a key of `theme.radii`. */
export function SkeletonBlock({ height, width, radius = 'card' }) {
  const { colors, radii } = useTheme();
  return (
    <View
      style={{ height, width, borderRadius: radii[radius], backgroundColor: colors.mutedSurface }}
    />
  );
}

/** The skeleton of a list of `ListRow`s. */
export function RowsSkeleton({ rowCount = 6 }) {
  return (
    <LoadingSkeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <SkeletonBlock width={44} height={44} />
          <Column isFlexible gap="sm">
            <SkeletonBlock width="60%" height={14} />
            <SkeletonBlock width="35%" height={12} />
          </Column>
        </Row>
      ))}
    </LoadingSkeleton>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ skeleton: { gap: spacing.md } }));
