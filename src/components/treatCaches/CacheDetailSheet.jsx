import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCacheStatus } from '../../data/treatCaches/getCacheStatus';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../runtime/contexts';
import { createThemedStyles, useTheme } from '../../theme';
import { getCircleCorners } from '../../treatCaches/circles';
import { AppText } from '../AppText';
import { ErrorState } from '../ErrorState';
import { Icon } from '../Icon';
import { BottomSheet } from '../overlays/BottomSheet';
import { Column, Row } from '../Stack';
import { SyncStatusBanner } from '../sync/SyncStatusBanner';
import { buildCacheOverlays, CACHE_APPEARANCES, formatCacheTitle } from './cacheAppearance';
import { CacheFinders } from './CacheFinders';
import { EditHintSheet } from './CacheFormSheet';
import { CacheOwnerActions } from './CacheOwnerActions';
import { ExpandMapButton } from './ExpandMapButton';
import { useLatestRoute } from './useLatestRoute';

const NOT_FOUND_ERROR = { status: 404 };

function CacheDetails({ cache, onMapExpand }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const { MapView } = useServices().views;
  const { formatRelativeDate } = useFormatters();
  const { polylines } = useLatestRoute();
  const status = getCacheStatus(cache);
  const foundDate = cache.foundAt && formatRelativeDate(cache.foundAt);

  return (
    <>
      <SyncStatusBanner recordId={cache.id} />
      <Column>
        <MapView
          accessibilityLabel={t('caches.map.label')}
          fitCoordinates={getCircleCorners(cache)}
          padding={{ top: spacing.xl, bottom: spacing.xl }}
          polylines={polylines}
          style={styles.map}
          {...buildCacheOverlays([cache])}
        />
        {onMapExpand ? <ExpandMapButton onPress={onMapExpand} /> : null}
      </Column>
      <Column gap="lg" style={styles.texts}>
        <Row gap="sm">
          <Icon size={20} {...CACHE_APPEARANCES[status]} />
          <Column isFlexible>
            <AppText variant="secondary">
              {t(`caches.detail.${status}`, { date: foundDate })}
            </AppText>
          </Column>
        </Row>
        <Column gap="xs">
          <AppText variant="label">{t('caches.hint')}</AppText>
          <AppText variant="lead">{cache.hint || t('caches.noHint')}</AppText>
        </Column>
        <Column gap="xs">
          <AppText variant="label">{t('caches.finderCount', { count: cache.finderCount })}</AppText>
          {cache.finderCount > 0 ? <CacheFinders cache={cache} /> : null}
        </Column>
      </Column>
    </>
  );
}

/** The cache with `cacheId` among `caches`, or a notice that it is removed or private. */
export function CacheDetailSheet({ caches, cacheId, onMapExpand, onClose }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const cache = caches.find(({ id }) => id === cacheId);

  if (!cache) {
    return (
      <BottomSheet title={t('caches.detail.missingTitle')} onClose={onClose}>
        <ErrorState error={NOT_FOUND_ERROR} />
      </BottomSheet>
    );
  }
  if (isEditing) {
    return <EditHintSheet cache={cache} onClose={() => setIsEditing(false)} />;
  }
  const date = formatRelativeDate(cache.createdAt);
  return (
    <BottomSheet
      title={formatCacheTitle(t, cache)}
      subtitle={t('caches.detail.subtitle', { date, radiusM: cache.radiusM })}
      footer={
        getCacheStatus(cache) === 'own' ? (
          <CacheOwnerActions cache={cache} onEdit={() => setIsEditing(true)} onDelete={onClose} />
        ) : null
      }
      onClose={onClose}
    >
      <CacheDetails cache={cache} onMapExpand={onMapExpand} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  map: { aspectRatio: 2, borderRadius: radii.card },
  texts: { paddingHorizontal: spacing.xs },
}));
