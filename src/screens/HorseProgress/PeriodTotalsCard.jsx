import horseshoeIcon from '@iconify-icons/mdi/horseshoe';
import { useTranslation } from 'react-i18next';

import { Metric } from '../../components/Metric';
import { Row } from '../../components/Stack';
import { WatermarkCard } from '../../components/WatermarkCard';
import { useFormatters } from '../../i18n/useFormatters';

export function PeriodTotalsCard({ totals: { distanceM, durationS, sessionCount } }) {
  const { t } = useTranslation();
  const { formatDuration, formatKilometres } = useFormatters();
  return (
    <WatermarkCard icon={horseshoeIcon}>
      <Metric
        isOnFill
        size="hero"
        label={t('progress.measures.distanceM')}
        value={formatKilometres(distanceM)}
        unit={t('common.units.km')}
      />
      <Row gap="xxl" isWrapping>
        <Metric isOnFill label={t('progress.measures.sessionCount')} value={sessionCount} />
        <Metric
          isOnFill
          label={t('progress.measures.durationS')}
          value={formatDuration(durationS)}
        />
      </Row>
    </WatermarkCard>
  );
}
