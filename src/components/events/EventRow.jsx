import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { capitalizeText } from '../../i18n/createFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';

/** A button with the date, kind, title, time and location of an `EventSummary`. */
export function EventRow({ event, onPress, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { formatTime, formatWithPattern } = useFormatters();
  const { kind, title, startAt, location, isCancelled } = event;
  return (
    <Touchable onPress={onPress} style={[styles.row, style]}>
      <View style={[styles.date, isCancelled && styles.cancelledDate]}>
        <AppText variant="label" color="onFillSecondary" maxFontSizeMultiplier={1.15}>
          {formatWithPattern(startAt, 'MMM')}
        </AppText>
        <AppText variant="cardNumber" color="onFill">
          {formatWithPattern(startAt, 'D')}
        </AppText>
      </View>
      <Column isFlexible>
        <AppText variant="label" color={isCancelled ? 'dangerText' : 'accentText'}>
          {isCancelled ? t('events.cancelled') : t(`events.kinds.${kind}`)}
        </AppText>
        <AppText variant="subheading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {t('events.timeAndLocation', {
            weekday: capitalizeText(formatWithPattern(startAt, 'ddd')),
            time: formatTime(startAt),
            location,
          })}
        </AppText>
      </Column>
      {isCompact ? null : <Icon icon={chevronRightIcon} size={20} color="secondaryText" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: {
    width: 58,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.accent,
  },
  cancelledDate: { backgroundColor: colors.inverseSurface },
}));
