import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CacheDetailSheet } from '../../components/treatCaches/CacheDetailSheet';
import { CacheOverviewMap } from '../../components/treatCaches/CacheOverviewMap';
import { useTreatCaches } from '../../data/treatCaches/hooks';
import { MapLayout } from './MapLayout';

/** Opens from the list's map, so the caches are already loaded. */
export function TreatCacheMapScreen() {
  const { t } = useTranslation();
  const { data: caches = [] } = useTreatCaches();
  const [cacheId, setCacheId] = useState(null);
  return (
    <MapLayout
      instruction={t('caches.map.browse')}
      renderMap={props => (
        <CacheOverviewMap caches={caches} onCacheSelect={setCacheId} {...props} />
      )}
    >
      {cacheId ? (
        <CacheDetailSheet caches={caches} cacheId={cacheId} onClose={() => setCacheId(null)} />
      ) : null}
    </MapLayout>
  );
}
