import syncIcon from '@iconify-icons/mdi/cloud-sync-outline';
import downloadIcon from '@iconify-icons/mdi/download-outline';
import routeIcon from '@iconify-icons/mdi/map-marker-path';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useOutboxEntries } from '../../data/sync/hooks';

export function DataCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useOutboxEntries().length;

  return (
    <Card padding="rows">
      <ListRow
        icon={syncIcon}
        title={t('sync.title')}
        subtitle={count > 0 ? t('settings.unsent', { count }) : t('settings.allSent')}
        onPress={() => navigation.navigate('SyncQueue')}
      />
      <ListRow
        icon={routeIcon}
        title={t('settings.gpxImport')}
        subtitle={t('settings.gpxImportHint')}
        onPress={() => navigation.navigate('GpxImport')}
      />
      <ListRow
        icon={downloadIcon}
        title={t('settings.dataExport')}
        onPress={() => navigation.navigate('DataExport')}
      />
    </Card>
  );
}
