import cloudUploadIcon from '@iconify-icons/mdi/cloud-upload-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOutboxEntries } from '../../data/sync/hooks';
import { useIsOnline } from '../../hooks/useIsOnline';
import { belongsToRecord } from '../../sync/entryOrder';
import { Banner } from '../Banner';

/** Leads to the sync queue while work is unsent: any work, or only that of `recordId`. */
export function SyncStatusBanner({ recordId, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const entries = useOutboxEntries().filter(entry => !recordId || belongsToRecord(entry, recordId));
  const countEntries = status => entries.filter(entry => entry.status === status).length;
  const sharedProps = { style, onPress: () => navigation.navigate('SyncQueue') };

  if (countEntries('rejected') > 0) {
    const message = t('sync.banner.rejected', { count: countEntries('rejected') });
    return <Banner tone="danger" message={message} {...sharedProps} />;
  }
  if (countEntries('pending') > 0) {
    const message = t(isOnline ? 'sync.banner.sending' : 'sync.banner.offline');
    return <Banner tone="accent" icon={cloudUploadIcon} message={message} {...sharedProps} />;
  }
  return null;
}
