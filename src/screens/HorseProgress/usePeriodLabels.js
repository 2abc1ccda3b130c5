import { useTranslation } from 'react-i18next';

import { capitalizeText } from '../../i18n/createFormatters';
import { dayjs } from '../../i18n/dates';
import { useFormatters } from '../../i18n/useFormatters';

const NAME_PATTERNS = { day: 'ddd D MMM', month: 'MMMM YYYY', year: 'YYYY' };

export function usePeriodLabels() {
  const { t } = useTranslation();
  const { formatWithPattern } = useFormatters();

  /** "Tor 14 jan", "Vecka 2", "Januari 2027" or "2027" */
  function formatPeriod({ unit, firstDate }) {
    return unit === 'week'
      ? t('horses.statistics.week', { isoWeek: dayjs(firstDate).isoWeek() })
      : capitalizeText(formatWithPattern(firstDate, NAME_PATTERNS[unit]));
  }

  /** "v2" for a week, and the initial of a day or a month */
  function formatAxisLabel(period) {
    return period.unit === 'week'
      ? t('horses.statistics.shortWeek', { isoWeek: dayjs(period.firstDate).isoWeek() })
      : formatPeriod(period).charAt(0);
  }

  return { formatPeriod, formatAxisLabel };
}
