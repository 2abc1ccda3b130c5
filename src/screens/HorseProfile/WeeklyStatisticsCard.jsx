import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { Metric } from '../../components/Metric';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

const MEASURES = ['sessionCount', 'distanceM', 'classProgramCount'];

/** The totals of the selected week. Pressing a total makes the bars show that measure. */
export function WeeklyStatisticsCard({ weeks }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration, formatKilometres } = useFormatters();
  const [selectedMeasure, setSelectedMeasure] = useState('distanceM');
  const [selectedWeekStart, setSelectedWeekStart] = useState(null);
  const currentWeek = weeks.at(-1);
  const selectedWeek = weeks.find(week => week.weekStart === selectedWeekStart) ?? currentWeek;

  function buildMetric(week, measure) {
    const label = t(`horses.statistics.${measure}`);
    return measure === 'distanceM'
      ? { label, value: formatKilometres(week.distanceM), unit: t('common.units.km') }
      : { label, value: week[measure] };
  }

  const describeMetric = (week, measure) => Object.values(buildMetric(week, measure)).join(' ');
  const formatWeek = ({ isoWeek }) => t('horses.statistics.week', { isoWeek });

  const bars = weeks.map(week => ({
    key: week.weekStart,
    value: week[selectedMeasure],
    label: t('horses.statistics.shortWeek', { isoWeek: week.isoWeek }),
    description: `${formatWeek(week)}, ${describeMetric(week, selectedMeasure)}`,
  }));

  return (
    <Card>
      <Row justify="space-between" gap="sm" isWrapping>
        <AppText variant="label">
          {selectedWeek === currentWeek
            ? t('horses.statistics.thisWeek')
            : formatWeek(selectedWeek)}
        </AppText>
        {selectedWeek.durationS > 0 ? (
          <AppText variant="secondary">
            {t('horses.statistics.duration', { duration: formatDuration(selectedWeek.durationS) })}
          </AppText>
        ) : null}
      </Row>
      <Row role="radiogroup" aria-label={t('horses.statistics.measure')} style={styles.measures}>
        {MEASURES.map(measure => (
          <Touchable
            key={measure}
            role="radio"
            aria-label={describeMetric(selectedWeek, measure)}
            aria-checked={measure === selectedMeasure}
            onPress={() => setSelectedMeasure(measure)}
            style={[styles.measure, measure === selectedMeasure && styles.selectedMeasure]}
          >
            <Metric {...buildMetric(selectedWeek, measure)} />
          </Touchable>
        ))}
      </Row>
      <BarChart
        label={t('horses.statistics.weeks')}
        bars={bars}
        selectedKey={selectedWeek.weekStart}
        onSelect={setSelectedWeekStart}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  measures: { gap: spacing.xs, marginHorizontal: -spacing.sm, marginTop: -spacing.xs },
  measure: { flexGrow: 1, padding: spacing.sm, paddingBottom: spacing.xs, borderRadius: radii.sm },
  selectedMeasure: { backgroundColor: colors.accentTint },
}));
