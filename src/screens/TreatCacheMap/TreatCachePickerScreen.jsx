import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { HideCacheSheet } from '../../components/treatCaches/CacheFormSheet';
import { CacheOverviewMap } from '../../components/treatCaches/CacheOverviewMap';
import { useLatestRoute } from '../../components/treatCaches/useLatestRoute';
import { useTreatCaches } from '../../data/treatCaches/hooks';
import { MapLayout } from './MapLayout';

/** Hides a cache at a point on the map, which frames the latest route if there is one. */
export function TreatCachePickerScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: caches = [] } = useTreatCaches();
  const { coordinates } = useLatestRoute();
  const [point, setPoint] = useState(null);
  const [isFormOpen, setIsFormOpen] = useState(false);

  const renderMap = props => (
    <CacheOverviewMap
      caches={caches}
      accessibilityLabel={t('caches.map.pickerLabel')}
      markers={point ? [{ id: 'point', kind: 'pin', coordinate: point }] : []}
      onPress={setPoint}
      {...(coordinates.length > 0 && { fitCoordinates: coordinates })}
      {...props}
    />
  );
  return (
    <MapLayout
      instruction={t(point ? 'caches.map.move' : 'caches.map.pick')}
      renderMap={renderMap}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!point}
          onPress={() => setIsFormOpen(true)}
        />
      }
    >
      {isFormOpen ? (
        <HideCacheSheet
          point={point}
          onHide={() => navigation.goBack()}
          onClose={() => setIsFormOpen(false)}
        />
      ) : null}
    </MapLayout>
  );
}
