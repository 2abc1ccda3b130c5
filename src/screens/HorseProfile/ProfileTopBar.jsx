import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/ScreenHeader';
import { Column, Row } from '../../components/Stack';
import { getShortHorseName } from '../../data/horses/horseNames';
import { createThemedStyles, useTheme } from '../../theme';
import { HorseActions } from './HorseActions';

/** Floats over the cover, and becomes a bar with the name once the cover has scrolled away. */
export function ProfileTopBar({ horse, isOpaque }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Row
      gap="sm"
      style={[styles.bar, isOpaque && styles.opaqueBar, { paddingTop: insets.top + spacing.sm }]}
    >
      <BackButton variant="overlay" />
      <Column isFlexible>
        {isOpaque ? (
          <AppText variant="heading" color="onFill" numberOfLines={1}>
            {getShortHorseName(horse.name)}
          </AppText>
        ) : null}
      </Column>
      {horse.role ? <HorseActions horse={horse} /> : null}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  opaqueBar: { backgroundColor: colors.pictureShade, pointerEvents: 'auto' },
}));
