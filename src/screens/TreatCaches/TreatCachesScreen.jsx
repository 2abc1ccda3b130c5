import carrotIcon from '@iconify-icons/mdi/carrot';
import plusIcon from '@iconify-icons/mdi/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { QueryList } from '../../components/QueryList';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Column } from '../../components/Stack';
import { SyncStatusBanner } from '../../components/sync/SyncStatusBanner';
import { CacheDetailSheet } from '../../components/treatCaches/CacheDetailSheet';
import { useLatestRoute } from '../../components/treatCaches/useLatestRoute';
import { useTreatCaches } from '../../data/treatCaches/hooks';
import { buildCacheRows } from './buildCacheRows';
import { CacheCard } from './CacheCard';
import { CachesHero } from './CachesHero';

function CachesSkeleton() {
  return (
    <LoadingSkeleton>
      <SkeletonBlock height={320} radius="hero" />
      <SkeletonBlock height={30} width="50%" />
      <SkeletonBlock height={98} />
      <SkeletonBlock height={98} />
    </LoadingSkeleton>
  );
}

/** The `cacheId` param opens that cache's sheet. */
export function TreatCachesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useTreatCaches();
  const [origin] = useLatestRoute().coordinates;
  const caches = query.data;
  const rows = useMemo(() => caches && buildCacheRows(caches, origin), [caches, origin]);
  const hasCaches = caches?.length > 0;
  const selectedCacheId = route.params?.cacheId;

  const selectCache = cacheId => navigation.setParams({ cacheId });
  const openPicker = () => navigation.navigate('TreatCachePicker');

  const renderRow = ({ item: row }) => (
    <Column gap="md">
      {row.isFirstOfStatus ? <SectionTitle title={t(`caches.statuses.${row.status}`)} /> : null}
      <CacheCard row={row} onPress={() => selectCache(row.id)} />
    </Column>
  );
  const header = (
    <ScreenHeader title={t('caches.title')}>
      {rows?.length === 0 ? null : (
        <RoundIconButton
          variant="accent"
          icon={plusIcon}
          label={t('caches.hide')}
          onPress={openPicker}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen layout="fill" header={header}>
      <QueryList
        query={{ ...query, data: rows }}
        renderItem={renderRow}
        skeleton={<CachesSkeleton />}
        header={
          <>
            <SyncStatusBanner />
            {hasCaches ? <CachesHero caches={caches} onCacheSelect={selectCache} /> : null}
          </>
        }
        ListFooterComponent={
          hasCaches && origin ? (
            <AppText variant="secondary" align="center">
              {t('caches.distanceNote')}
            </AppText>
          ) : null
        }
        emptyState={
          <EmptyState
            icon={carrotIcon}
            title={t('caches.empty.title')}
            message={t('caches.empty.message')}
            action={{ label: t('caches.hide'), onPress: openPicker }}
            secondaryAction={{
              label: t('caches.empty.findRiders'),
              onPress: () => navigation.navigate('Search'),
            }}
          />
        }
      />
      {selectedCacheId && caches ? (
        <CacheDetailSheet
          caches={caches}
          cacheId={selectedCacheId}
          onMapExpand={() => navigation.navigate('TreatCacheMap', { cacheId: selectedCacheId })}
          onClose={() => selectCache(undefined)}
        />
      ) : null}
    </Screen>
  );
}
