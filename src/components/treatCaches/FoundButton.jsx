import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserRuntime } from '../../runtime/contexts';
import { Button } from '../Button';
import { useToast } from '../overlays/Toast';

/** Marks `cache` as found. Other props go to the `Button`. */
export function FoundButton({ cache, onFind, ...props }) {
  const { t } = useTranslation();
  const { services, treatCacheMonitor } = useUserRuntime();
  const { showErrorToast, showToast } = useToast();
  const isOnline = useIsOnline();

  async function submitFind() {
    if (await treatCacheMonitor.markFound(cache.id)) {
      const name = cache.owner.displayName;
      services.vibration.playHaptic('success');
      showToast(t(isOnline ? 'caches.ride.foundToast' : 'caches.ride.foundOffline', { name }));
      onFind?.();
    }
  }

  return (
    <Button
      size="saddle"
      label={t('caches.ride.found')}
      onPress={() => submitFind().catch(showErrorToast)}
      {...props}
    />
  );
}
