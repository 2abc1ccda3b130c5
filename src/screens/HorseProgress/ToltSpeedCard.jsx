import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { LineChart } from '../../components/charts/LineChart';
import { Metric } from '../../components/Metric';
import { Column, Row } from '../../components/Stack';
import { countDaysBetween } from '../../i18n/dates';
import { useFormatters } from '../../i18n/useFormatters';
import { ChartCard } from './ChartCard';
import { listToltSpeeds } from './progressTotals';
import { usePeriodLabels } from './usePeriodLabels';

export function ToltSpeedCard({ days, period, meanSpeedMs }) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const { formatPeriod } = usePeriodLabels();
  const points = listToltSpeeds(days, period);
  const speedsMs = points.map(point => point.speedMs);
  const hasTrend = points.length > 1;
  const unit = t('common.units.kmh');
  const describePoint = point => `${formatPeriod(point.period)} · ${formatSpeed(point.speedMs)}`;

  return (
    <ChartCard title={t('progress.tolt.title')}>
      <Row gap="xxl" isWrapping>
        <Metric label={t('progress.tolt.mean')} value={formatSpeed(meanSpeedMs)} unit={unit} />
        {hasTrend ? (
          <Metric
            label={t(`progress.tolt.fastest.${points[0].period.unit}`)}
            value={formatSpeed(Math.max(...speedsMs))}
            unit={unit}
          />
        ) : null}
      </Row>
      {hasTrend ? (
        <Column gap="xs">
          <LineChart
            label={points.map(describePoint).join('; ')}
            values={speedsMs}
            positions={points.map(point =>
              countDaysBetween(period.firstDate, point.period.firstDate),
            )}
            height={104}
          />
          <Row justify="space-between" isWrapping>
            <AppText variant="caption">{describePoint(points[0])}</AppText>
            <AppText variant="caption">{describePoint(points.at(-1))}</AppText>
          </Row>
        </Column>
      ) : (
        <AppText variant="secondary">{t('progress.tolt.noTrend')}</AppText>
      )}
    </ChartCard>
  );
}
