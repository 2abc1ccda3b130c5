import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import { capitalizeText } from '../../i18n/createFormatters';
import { dayjs } from '../../i18n/dates';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { ChartCard } from './ChartCard';
import { LegendItem } from './LegendItem';
import { getPeriod, listCalendarRows, listDates, splitPeriod } from './periods';
import { createDayClassifier } from './progressTotals';
import { usePeriodLabels } from './usePeriodLabels';

const TEXT_COLORS = { training: 'onFill', rest: 'text', unknown: 'secondaryText' };
const COUNTED_KINDS = ['training', 'rest'];

function formatDayCount(t, { period, kind, classifyDay }) {
  const count = listDates(period).filter(date => classifyDay(date) === kind).length;
  return t(`progress.calendar.${kind}Count`, { count });
}

function DayCell({ date, kind, isToday }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatLongDate } = useFormatters();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`progress.calendar.days.${kind}`, { date: formatLongDate(date) })}
      style={[styles.cell, styles.day, styles[kind], isToday && styles.today]}
    >
      <AppText variant="control" color={TEXT_COLORS[kind]} maxFontSizeMultiplier={1.3}>
        {dayjs(date).date()}
      </AppText>
    </View>
  );
}

function DayGrid({ period, today, classifyDay }) {
  const styles = useStyles();
  const { formatAxisLabel } = usePeriodLabels();
  const weekdays = splitPeriod(getPeriod('week', today), 'day');
  return (
    <Column gap="xs">
      <Row aria-hidden gap="xs">
        {weekdays.map(day => (
          <AppText key={day.firstDate} variant="caption" align="center" style={styles.cell}>
            {formatAxisLabel(day)}
          </AppText>
        ))}
      </Row>
      {listCalendarRows(period).map((dates, rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {dates.map((date, index) =>
            date ? (
              <DayCell key={index} date={date} kind={classifyDay(date)} isToday={date === today} />
            ) : (
              <View key={index} style={[styles.cell, styles.day]} />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

function MonthThumbnail({ period, classifyDay }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWithPattern } = useFormatters();
  const { formatPeriod } = usePeriodLabels();
  const dayCounts = COUNTED_KINDS.map(kind => formatDayCount(t, { period, kind, classifyDay }));
  return (
    <View
      accessible
      role="img"
      aria-label={[formatPeriod(period), ...dayCounts].join(', ')}
      style={styles.month}
    >
      <AppText variant="caption">
        {capitalizeText(formatWithPattern(period.firstDate, 'MMM'))}
      </AppText>
      {listCalendarRows(period).map((dates, rowIndex) => (
        <Row key={rowIndex} style={styles.dotRow}>
          {dates.map((date, index) => (
            <View
              key={index}
              style={[styles.dot, date && styles.datedDot, date && styles[classifyDay(date)]]}
            />
          ))}
        </Row>
      ))}
    </View>
  );
}

export function CalendarCard({ progress, period, today }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const classifyDay = createDayClassifier(progress, today);
  const months = splitPeriod(period, 'month');
  return (
    <ChartCard title={t('progress.calendar.title')}>
      {period.unit === 'year' ? (
        <Row isWrapping align="flex-start" justify="space-between" style={styles.months}>
          {months.map(month => (
            <MonthThumbnail key={month.firstDate} period={month} classifyDay={classifyDay} />
          ))}
        </Row>
      ) : (
        <DayGrid period={period} today={today} classifyDay={classifyDay} />
      )}
      <Row isWrapping style={styles.legend}>
        {COUNTED_KINDS.map(kind => (
          <LegendItem
            key={kind}
            label={formatDayCount(t, { period, kind, classifyDay })}
            swatchStyle={styles[kind]}
          />
        ))}
      </Row>
    </ChartCard>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  cell: { flex: 1 },
  day: {
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  training: { backgroundColor: colors.accent, borderColor: colors.accent },
  rest: { backgroundColor: colors.mutedSurface, borderColor: colors.mutedSurface },
  today: { borderColor: colors.text },
  months: { rowGap: spacing.sm },
  month: { width: '22.5%', gap: 2 },
  dotRow: { gap: 2 },
  dot: {
    flex: 1,
    aspectRatio: 1,
    borderRadius: 2,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  datedDot: { borderColor: colors.border },
  legend: { columnGap: spacing.lg },
}));
