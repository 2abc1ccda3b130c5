import tapIcon from '@iconify-icons/mdi/gesture-tap';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapPill } from '../../components/ride/MapPill';
import { Screen } from '../../components/Screen';
import { BackButton } from '../../components/ScreenHeader';
import { Row } from '../../components/Stack';
import { createThemedStyles, useTheme } from '../../theme';

/** A full-screen map under a back button and an `instruction`. `renderMap` gets `MapView` props. */
export function MapLayout({ instruction, footer, renderMap, children }) {
  const styles = useStyles();
  const { sizes, spacing } = useTheme();
  const top = useSafeAreaInsets().top + spacing.sm;
  const margin = spacing.xxl;
  const padding = { top: top + sizes.target + margin, right: margin, bottom: margin, left: margin };
  return (
    <Screen layout="fill" isUnderStatusBar footer={footer}>
      {renderMap({ isInteractive: true, padding, style: StyleSheet.absoluteFill })}
      <Row gap="sm" style={[styles.topBar, { top }]}>
        <BackButton />
        <MapPill icon={tapIcon} label={instruction} />
      </Row>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  topBar: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
}));
