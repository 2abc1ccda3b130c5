import carrotIcon from '@iconify-icons/mdi/carrot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUserRuntime } from '../../runtime/contexts';
import { useToast } from '../overlays/Toast';
import { RoundIconButton } from '../RoundIconButton';
import { HideCacheSheet } from './CacheFormSheet';
import { NearbyCacheBanner } from './NearbyCacheBanner';

/** The proximity banner, or else the button that hides a cache at the rider's position. */
export function RideCacheControls({ style }) {
  const { t } = useTranslation();
  const { treatCacheMonitor } = useUserRuntime();
  const { showToast } = useToast();
  // Captured on the press, as the horse may walk on while the hint is typed.
  const [point, setPoint] = useState(null);

  function handleHideRequest() {
    const position = treatCacheMonitor.getCurrentPosition();
    setPoint(position);
    if (!position) {
      showToast(t('caches.ride.noPosition'), { isError: true });
    }
  }

  const hideButton = (
    <RoundIconButton
      size="saddle"
      icon={carrotIcon}
      label={t('caches.hideHere')}
      style={styles.hideButton}
      onPress={handleHideRequest}
    />
  );
  return (
    <View style={[styles.container, style]}>
      <NearbyCacheBanner fallback={hideButton} onHideRequest={handleHideRequest} />
      {point ? <HideCacheSheet point={point} onClose={() => setPoint(null)} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  hideButton: { alignSelf: 'flex-end' },
});
