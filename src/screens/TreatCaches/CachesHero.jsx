import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Metric } from '../../components/Metric';
import { Row } from '../../components/Stack';
import { CACHE_APPEARANCES, CACHE_STATUSES } from '../../components/treatCaches/cacheAppearance';
import { CacheOverviewMap } from '../../components/treatCaches/CacheOverviewMap';
import { ExpandMapButton } from '../../components/treatCaches/ExpandMapButton';
import { getCacheStatus } from '../../data/treatCaches/getCacheStatus';
import { createThemedStyles, ThemeProvider } from '../../theme';

/** The map of circles above the count of each status, which doubles as its legend. */
export function CachesHero({ caches, onCacheSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <ThemeProvider scheme="dark">
      <View style={styles.hero}>
        <CacheOverviewMap caches={caches} style={styles.map} onCacheSelect={onCacheSelect} />
        <ExpandMapButton onPress={() => navigation.navigate('TreatCacheMap')} />
        <Row justify="space-between" style={styles.counts}>
          {CACHE_STATUSES.map(status => (
            <Row key={status} gap="sm">
              <Icon size={22} {...CACHE_APPEARANCES[status]} />
              <Metric
                label={t(`caches.statuses.${status}`)}
                value={caches.filter(cache => getCacheStatus(cache) === status).length}
              />
            </Row>
          ))}
        </Row>
      </View>
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  hero: { borderRadius: radii.hero, overflow: 'hidden', backgroundColor: colors.pictureShade },
  map: { aspectRatio: 1.5 },
  counts: { paddingLeft: spacing.xl, paddingRight: spacing.xxl, paddingVertical: spacing.lg },
}));
