import cloudOffIcon from '@iconify-icons/mdi/cloud-off-outline';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './Banner';

/** Shows while the phone is offline, or while `query` keeps old data because it cannot refetch. */
export function OfflineBanner({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isUnreachable = !isOnline || query?.error?.code === 'network';
  const hasContent = !query || query.data !== undefined;
  if (!isUnreachable || !hasContent) {
    return null;
  }
  return <Banner icon={cloudOffIcon} message={t('common.offlineBanner')} />;
}
