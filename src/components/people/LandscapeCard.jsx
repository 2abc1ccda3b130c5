import { View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { createThemedStyles } from '../../theme';
import { HORSE_PALETTES } from '../../theme/landscapePalettes';
import { selectById } from '../../theme/selectById';
import { AppText } from '../AppText';
import { Landscape } from '../Landscape';

export const LANDSCAPE_AVATAR_SIZE = 84;

/** The hero card of a rider or stable: the landscape that belongs to `id`, an avatar and a name. */
export function LandscapeCard({ id, avatar, title, cornerControl, children }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const palette = selectById(HORSE_PALETTES, id);
  const groundColor = palette.hills.at(-1);
  return (
    <View style={[styles.card, { backgroundColor: groundColor }]}>
      <View style={styles.landscape}>
        <Landscape palette={palette} groundColor={groundColor} />
      </View>
      <View style={styles.avatarRing}>{avatar}</View>
      <AppText role="heading" variant={isCompact ? 'heading' : 'title'} color="onFill">
        {title}
      </AppText>
      {children}
      <View style={styles.corner}>{cornerControl}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    paddingTop: 48,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.md,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  // The sky is cropped, so the text below the avatar lies on the darkest hill.
  landscape: { position: 'absolute', top: -66, left: 0, right: 0, height: 276 },
  avatarRing: {
    alignSelf: 'flex-start',
    marginBottom: spacing.md,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.onFill,
  },
  corner: { position: 'absolute', top: spacing.lg, right: spacing.lg },
}));
