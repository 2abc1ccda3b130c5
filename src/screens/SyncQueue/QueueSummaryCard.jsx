import cloudOffIcon from '@iconify-icons/mdi/cloud-off-outline';
import cloudUploadIcon from '@iconify-icons/mdi/cloud-upload-outline';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Metric } from '../../components/Metric';
import { Row } from '../../components/Stack';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserRuntime } from '../../runtime/contexts';

export function QueueSummaryCard({ entries }) {
  const { t } = useTranslation();
  const { outbox } = useUserRuntime().sync;
  const isOnline = useIsOnline();
  const changeCount = entries.filter(entry => !outbox.kinds[entry.kind].isUpload).length;
  const photoCount = new Set(entries.flatMap(entry => entry.photoIds)).size;

  return (
    <Card variant="inverse">
      <Row justify="space-between">
        <AppText variant="label" color="onFillSecondary">
          {t('sync.summary.label')}
        </AppText>
        <Icon icon={isOnline ? cloudUploadIcon : cloudOffIcon} color="onFillSecondary" />
      </Row>
      <Row gap="xxxl" isWrapping>
        <Metric isOnFill size="hero" label={t('sync.summary.changes')} value={changeCount} />
        <Metric isOnFill size="hero" label={t('sync.summary.photos')} value={photoCount} />
      </Row>
      <AppText variant="secondary" color="onFillSecondary">
        {t(isOnline ? 'sync.summary.online' : 'sync.summary.offline')}
      </AppText>
      {isOnline ? (
        <Button variant="light" size="small" label={t('sync.sendNow')} onPress={outbox.sendNow} />
      ) : null}
    </Card>
  );
}
