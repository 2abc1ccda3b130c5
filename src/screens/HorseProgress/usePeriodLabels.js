import { useTranslation } from 'react-i18next';

import { capitalizeText } from '../../i18n/createFormatters';
import { countDaysBetween, dayjs } from '../../i18n/dates';
import { useFormatters } from '../../i18n/useFormatters';

const NAME_PATTERNS = { day: 'ddd D MMM', month: 'MMMM YYYY', year: 'YYYY' };

export function usePeriodLabels() {
  const { t } = useTranslation();
  const { formatWithPattern } = useFormatters();

  /** "Tor 14 jan", "Vecka 2", "Januari 2027" or "2027", and "28–31 dec" for a clipped week */
  function formatPeriod({ unit, firstDate, lastDate }) {
    if (unit !== 'week') {
      return capitalizeText(formatWithPattern(firstDate, NAME_PATTERNS[unit]));
    }
    const dayCount = countDaysBetween(firstDate, lastDate) + 1;
    if (dayCount === 7) {
      return t('horses.statistics.week', { isoWeek: dayjs(firstDate).isoWeek() });
    }
    const lastDay = formatWithPattern(lastDate, 'D MMM');
    return dayCount === 1 ? lastDay : `${dayjs(firstDate).date()}–${lastDay}`;
  }

  /** "v2" for a week, and the initial of a day or a month */
  function formatAxisLabel(period) {
    return period.unit === 'week'
      ? t('horses.statistics.shortWeek', { isoWeek: dayjs(period.firstDate).isoWeek() })
      : formatPeriod(period).charAt(0);
  }

  return { formatPeriod, formatAxisLabel };
}
