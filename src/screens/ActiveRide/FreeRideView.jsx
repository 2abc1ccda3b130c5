import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LiveShareNotice } from '../../components/live/LiveShareNotice';
import { LiveSharePill } from '../../components/live/LiveSharePill';
import { MinimizeRideButton } from '../../components/ride/MinimizeRideButton';
import { RideControls } from '../../components/ride/RideControls';
import { RideMap } from '../../components/ride/RideMap';
import { RideNotices } from '../../components/ride/RideNotices';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { RideCacheControls } from '../../components/treatCaches/RideCacheControls';
import { useRideCacheMapProps } from '../../components/treatCaches/useRideCacheMapProps';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createThemedStyles, useTheme } from '../../theme';
import { GpsPill } from './GpsPill';
import { RideReadout } from './RideReadout';

/** The map under a row of pills and a column of banners, and the panel with numbers and controls. */
export function FreeRideView() {
  const styles = useStyles();
  const { radii, sizes, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const [overlayHeight, setOverlayHeight] = useState(sizes.target);
  const mapPadding = {
    // A small phone has no room for the track below a banner.
    top: insets.top + (isCompact ? sizes.target : overlayHeight) + spacing.xxxl,
    bottom: radii.hero + spacing.xxl + (isCompact ? 0 : sizes.saddleTarget + spacing.xxl),
    left: spacing.xxxl,
    right: spacing.xxxl,
  };
  const mapProps = useRideCacheMapProps(mapPadding);

  return (
    <Screen layout="fill" isUnderStatusBar>
      <View style={styles.mapArea}>
        <RideMap {...mapProps} />
        <RideCacheControls style={styles.cacheControls} />
        <Column
          gap="sm"
          style={[styles.mapOverlay, { top: insets.top + spacing.sm }]}
          onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
        >
          <Row gap="sm">
            <MinimizeRideButton />
            <GpsPill />
            <LiveSharePill />
          </Row>
          <RideNotices />
          {isCompact ? null : <LiveShareNotice />}
        </Column>
      </View>
      <Column
        gap={isCompact ? 'lg' : 'xxxl'}
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <RideReadout />
        <RideControls />
      </Column>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  mapArea: { flex: 1, marginBottom: -radii.hero },
  mapOverlay: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  cacheControls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: radii.hero + spacing.sm,
  },
  panel: {
    padding: spacing.xl,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.surface,
  },
}));
