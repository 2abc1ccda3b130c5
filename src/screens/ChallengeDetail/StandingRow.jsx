import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Metric } from '../../components/Metric';
import { Column } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { MEDAL_PALETTES } from '../../theme/medalPalettes';

const PODIUM_PALETTES = [MEDAL_PALETTES.gold, MEDAL_PALETTES.silver, MEDAL_PALETTES.bronze];

/** One rider or club on the leaderboard. */
export function StandingRow({
  standing: { rank, distanceM },
  avatar,
  title,
  subtitle,
  isOwn,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { formatKilometres } = useFormatters();
  const distance = formatKilometres(distanceM);
  const palette = distanceM > 0 ? PODIUM_PALETTES[rank - 1] : undefined;
  const disc = palette && { backgroundColor: palette.metal[0], borderColor: palette.metal[1] };

  return (
    <Touchable
      aria-label={t('challenges.leaderboard.standing', { rank, name: title, distance })}
      onPress={onPress}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <View style={[styles.rank, disc]}>
        <AppText variant="bodyStrong" style={palette ? { color: palette.engraving } : null}>
          {rank}
        </AppText>
      </View>
      {isCompact ? null : avatar}
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <Metric size="row" value={distance} unit={t('common.units.km')} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    borderRadius: radii.md,
  },
  ownRow: { backgroundColor: colors.accentTint },
  rank: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
}));
