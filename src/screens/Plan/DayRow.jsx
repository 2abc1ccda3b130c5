import plusIcon from '@iconify-icons/mdi/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

/** Puts `date`, if there is one, in a column to the left of `children`. */
export function DayRow({ date, dateColor, isRestDay, children }) {
  const styles = useStyles();
  const { formatWithPattern } = useFormatters();
  const weekday = date && formatWithPattern(date, 'ddd');
  return (
    <Row align="flex-start" gap="sm">
      <View aria-hidden style={styles.date}>
        {date ? (
          <>
            <AppText variant={isRestDay ? 'rowNumber' : 'cardNumber'} color={dateColor}>
              {formatWithPattern(date, 'D')}
            </AppText>
            <AppText variant="label" color={dateColor} maxFontSizeMultiplier={1.15}>
              {weekday}
            </AppText>
          </>
        ) : null}
      </View>
      <Column isFlexible>{children}</Column>
    </Row>
  );
}

/** A day without items, which offers to plan one. */
export function RestDay({ date, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatLongDate } = useFormatters();
  return (
    <Touchable
      aria-label={`${t('plan.restDay')}, ${formatLongDate(date)}`}
      style={styles.restDay}
      accessibilityHint={t('plan.addItem')}
      onPress={onPress}
    >
      <AppText variant="secondary">{t('plan.restDay')}</AppText>
      <Icon icon={plusIcon} size={20} color="sectionTitle" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  date: { width: 42, alignItems: 'center', paddingTop: 3 },
  restDay: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 31,
    paddingRight: 18,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
}));
