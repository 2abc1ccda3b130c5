import jsonIcon from '@iconify-icons/mdi/code-json';
import downloadIcon from '@iconify-icons/mdi/download-outline';
import archiveIcon from '@iconify-icons/mdi/folder-zip-outline';
import photosIcon from '@iconify-icons/mdi/image-multiple-outline';
import routeIcon from '@iconify-icons/mdi/map-marker-path';
import tableIcon from '@iconify-icons/mdi/table';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormError } from '../../components/forms/FormError';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { WatermarkCard } from '../../components/WatermarkCard';
import { useDataExport } from '../../data/privacy/hooks';

const ICONS_BY_PART = { sessions: tableIcon, rides: routeIcon, photos: photosIcon, data: jsonIcon };

export function DataExportScreen() {
  const { t } = useTranslation();
  const { exportData, error, isExporting } = useDataExport();

  const footer = (
    <>
      <FormError error={error} />
      {isExporting ? <Banner tone="accent" message={t('privacy.export.keepOpen')} /> : null}
      <Button
        label={t(isExporting ? 'privacy.export.downloading' : 'privacy.export.download')}
        icon={downloadIcon}
        isBusy={isExporting}
        onPress={() => exportData(t('privacy.export.fileName'))}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('privacy.export.title')} />} footer={footer}>
      <WatermarkCard icon={archiveIcon}>
        <AppText variant="title" color="onFill">
          {t('privacy.export.headline')}
        </AppText>
        <AppText color="onFill">{t('privacy.export.lead')}</AppText>
      </WatermarkCard>
      <Card padding="rows">
        {Object.entries(ICONS_BY_PART).map(([part, icon]) => (
          <ListRow
            key={part}
            icon={icon}
            title={t(`privacy.export.parts.${part}.title`)}
            subtitle={t(`privacy.export.parts.${part}.text`)}
          />
        ))}
      </Card>
      <Banner message={t('privacy.export.warning')} />
    </Screen>
  );
}
