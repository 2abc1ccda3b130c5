import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CacheDetailSheet } from '../../components/treatCaches/CacheDetailSheet';
import { CacheOverviewMap } from '../../components/treatCaches/CacheOverviewMap';
import { useTreatCaches } from '../../data/treatCaches/hooks';
import { frameLocalCaches } from '../../treatCaches/circles';
import { MapLayout } from './MapLayout';

/** Opens from the loaded list. The `cacheId` param frames that cache. */
export function TreatCacheMapScreen({ route }) {
  const { t } = useTranslation();
  const { data: caches = [] } = useTreatCaches();
  const [cacheId, setCacheId] = useState(null);
  const framedCache = caches.find(({ id }) => id === route.params?.cacheId);
  return (
    <MapLayout
      instruction={t('caches.map.browse')}
      renderMap={props => (
        <CacheOverviewMap
          caches={caches}
          onCacheSelect={setCacheId}
          {...(framedCache && { fitCoordinates: frameLocalCaches([framedCache]) })}
          {...props}
        />
      )}
    >
      {cacheId ? (
        <CacheDetailSheet caches={caches} cacheId={cacheId} onClose={() => setCacheId(null)} />
      ) : null}
    </MapLayout>
  );
}
