import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Metric } from '../../components/Metric';
import { Column, Row } from '../../components/Stack';
import { CACHE_APPEARANCES, formatCacheTitle } from '../../components/treatCaches/cacheAppearance';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, ThemeProvider, useTheme } from '../../theme';

function CircleThumbnail({ status }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, color } = CACHE_APPEARANCES[status];
  return (
    <View style={styles.thumbnail}>
      <View style={[styles.circle, { borderColor: colors[color] }]}>
        <Icon icon={icon} color={color} />
      </View>
    </View>
  );
}

export function CacheCard({ row: { cache, status, distanceM }, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatKilometres } = useFormatters();
  return (
    <Card style={styles.card} onPress={onPress}>
      <ThemeProvider scheme="dark">
        <CircleThumbnail status={status} />
      </ThemeProvider>
      <Column isFlexible>
        <AppText variant="caption" numberOfLines={1}>
          {formatCacheTitle(t, cache)}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {cache.hint || t('caches.noHint')}
        </AppText>
        <Row align="baseline" isWrapping style={styles.figures}>
          {distanceM === null ? null : (
            <Metric size="row" value={formatKilometres(distanceM)} unit={t('common.units.km')} />
          )}
          <AppText variant="secondary">
            {t('caches.finderCount', { count: cache.finderCount })}
          </AppText>
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  thumbnail: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.mapBackground },
  circle: {
    padding: 10,
    borderRadius: radii.pill,
    borderWidth: 2,
    backgroundColor: colors.mapContour,
  },
  figures: { columnGap: spacing.md, marginTop: 2 },
}));
