import previousIcon from '@iconify-icons/mdi/chevron-left';
import nextIcon from '@iconify-icons/mdi/chevron-right';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { RoundIconButton } from '../../components/RoundIconButton';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { Column, Row } from '../../components/Stack';
import { addDays } from '../../i18n/dates';
import { useFormatters } from '../../i18n/useFormatters';
import { containsDate, getPeriod } from './periods';
import { usePeriodLabels } from './usePeriodLabels';

const UNITS = ['week', 'month', 'year'];

/** Steps through the weeks, months or years from the optional `minDate` to `maxDate`. */
export function PeriodPicker({ period, minDate, maxDate, onChange }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { formatPeriod } = usePeriodLabels();
  const { unit, firstDate, lastDate } = period;
  const isLatest = containsDate(period, maxDate);
  return (
    <>
      <SegmentedPicker
        label={t('progress.period')}
        options={UNITS.map(value => ({ value, label: t(`progress.units.${value}`) }))}
        value={unit}
        onChange={nextUnit => onChange(getPeriod(nextUnit, isLatest ? maxDate : lastDate))}
      />
      <Row gap="sm">
        <RoundIconButton
          icon={previousIcon}
          variant="muted"
          label={t(`progress.previous.${unit}`)}
          isDisabled={Boolean(minDate) && firstDate <= minDate}
          onPress={() => onChange(getPeriod(unit, addDays(firstDate, -1)))}
        />
        <Column isFlexible aria-live="polite">
          <AppText role="heading" variant="heading" align="center">
            {formatPeriod(period)}
          </AppText>
          {unit === 'week' ? (
            <AppText variant="secondary" align="center">
              {[firstDate, lastDate].map(formatShortDate).join(' – ')}
            </AppText>
          ) : null}
        </Column>
        <RoundIconButton
          icon={nextIcon}
          variant="muted"
          label={t(`progress.next.${unit}`)}
          isDisabled={isLatest}
          onPress={() => onChange(getPeriod(unit, addDays(lastDate, 1)))}
        />
      </Row>
    </>
  );
}
