import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import { useWeeklyStatistics } from '../../data/horses/useWeeklyStatistics';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { ChartCard } from './ChartCard';
import { LegendItem } from './LegendItem';
import { compareWithMean } from './progressTotals';

function ComparisonRow({ comparison: { current, mean }, formatValue }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getWidth = value => `${(100 * value) / (Math.max(current, mean) || 1)}%`;
  return (
    <Column accessible gap="xs">
      <Row align="baseline" gap="sm" isWrapping>
        <AppText variant="rowNumber" style={styles.value}>
          {formatValue(current)}
        </AppText>
        <AppText variant="secondary">
          {t('progress.comparison.meanValue', { value: formatValue(mean) })}
        </AppText>
      </Row>
      <View style={[styles.bar, styles.current, { width: getWidth(current) }]} />
      <View style={[styles.bar, styles.mean, { width: getWidth(mean) }]} />
    </Column>
  );
}

export function WeekComparisonCard({ horseId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration, formatKilometres } = useFormatters();
  const { data: weeks } = useWeeklyStatistics(horseId);
  const formattersByMeasure = {
    distanceM: distanceM => `${formatKilometres(distanceM)} ${t('common.units.km')}`,
    durationS: formatDuration,
    sessionCount: count => t('progress.sessionCount', { count, maximumFractionDigits: 1 }),
  };

  if (!weeks) {
    return null;
  }
  return (
    <ChartCard title={t('progress.comparison.title')}>
      {Object.entries(formattersByMeasure).map(([measure, formatValue]) => (
        <ComparisonRow
          key={measure}
          comparison={compareWithMean(weeks, measure)}
          formatValue={formatValue}
        />
      ))}
      <Row isWrapping style={styles.legend}>
        <LegendItem label={t('horses.statistics.thisWeek')} swatchStyle={styles.current} />
        <LegendItem label={t('progress.comparison.mean')} swatchStyle={styles.mean} />
      </Row>
    </ChartCard>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  value: { flexGrow: 1 },
  bar: { minWidth: 8, height: 8, borderRadius: radii.pill },
  current: { backgroundColor: colors.accentText },
  mean: { backgroundColor: colors.chartBar },
  legend: { columnGap: spacing.lg },
}));
