import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { capitalizeText } from '../../i18n/createFormatters';
import { addDays } from '../../i18n/dates';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { DAYS } from './weekRows';

const MAX_DOT_COUNT = 4;

function DayCell({ week, day, isHighlighted, ...props }) {
  const styles = useStyles();
  const { formatWithPattern } = useFormatters();
  const date = addDays(week.weekStart, day);
  const weekday = capitalizeText(formatWithPattern(date, 'ddd'));
  const items = week.items.filter(item => item.day === day).slice(0, MAX_DOT_COUNT);
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.cell} {...props}>
      <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.weekday}>
        {weekday}
      </AppText>
      <View style={[styles.disc, isHighlighted && styles.highlightedDisc]}>
        <AppText
          variant="subheading"
          color={isHighlighted ? 'onFill' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {formatWithPattern(date, 'D')}
        </AppText>
      </View>
      <View style={styles.dots}>
        {items.map(item => (
          <View key={item.id} style={[styles.dot, item.isDone && styles.doneDot]} />
        ))}
      </View>
    </Container>
  );
}

/** The seven days with a dot per item. With `onAddItem`, pressing a day plans a session on it. */
export function WeekStrip({ week, today, onAddItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWithPattern } = useFormatters();
  return (
    <Row aria-hidden={!onAddItem} style={styles.strip}>
      {DAYS.map(day => {
        const date = addDays(week.weekStart, day);
        return (
          <DayCell
            key={day}
            week={week}
            day={day}
            isHighlighted={date === today}
            aria-label={t('plan.addItemOn', { weekday: formatWithPattern(date, 'dddd') })}
            {...(onAddItem && { onPress: () => onAddItem(day) })}
          />
        );
      })}
    </Row>
  );
}

/** Chooses a day index in `week`. */
export function DayPicker({ week, label, value, onChange }) {
  const styles = useStyles();
  const { formatWithPattern } = useFormatters();
  const formatWeekday = day =>
    capitalizeText(formatWithPattern(addDays(week.weekStart, day), 'dddd'));
  return (
    <Row role="radiogroup" aria-label={label} style={styles.strip}>
      {DAYS.map(day => (
        <DayCell
          key={day}
          week={week}
          day={day}
          isHighlighted={day === value}
          role="radio"
          aria-label={formatWeekday(day)}
          aria-checked={day === value}
          onPress={() => onChange(day)}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  // Reaches into the page margins, so that seven 44-point cells fit a 320-point screen.
  strip: { marginHorizontal: -10 },
  cell: { flex: 1, alignItems: 'center', gap: spacing.xs },
  weekday: { fontWeight: '600' },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  highlightedDisc: { backgroundColor: colors.inverseSurface },
  dots: { height: 6, flexDirection: 'row', gap: 3 },
  dot: { width: 6, borderRadius: radii.pill, backgroundColor: colors.accentText },
  doneDot: { backgroundColor: colors.success },
}));
