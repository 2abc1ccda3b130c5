import checkIcon from '@iconify-icons/mdi/check-circle';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { SyncStatusBanner } from '../../components/sync/SyncStatusBanner';
import { useFormatters } from '../../i18n/useFormatters';

export function ImportSummary({ items }) {
  const { t } = useTranslation();
  const { formatKilometres } = useFormatters();
  const distanceM = items.reduce((sum, { preview }) => sum + preview.distanceM, 0);
  return (
    <>
      <Card variant="accent">
        <Row accessible role="status" gap="md">
          <Icon icon={checkIcon} size={40} color="onFill" />
          <Column isFlexible>
            <AppText variant="heading" color="onFill">
              {t('gpx.summary.title', { count: items.length })}
            </AppText>
            <AppText variant="secondary" color="onFillSecondary">
              {t('gpx.summary.distance', { distance: formatKilometres(distanceM) })}
            </AppText>
          </Column>
        </Row>
      </Card>
      <SyncStatusBanner />
    </>
  );
}
