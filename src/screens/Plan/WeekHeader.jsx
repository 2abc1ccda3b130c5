import chevronLeftIcon from '@iconify-icons/mdi/chevron-left';
import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import plusIcon from '@iconify-icons/mdi/plus';
import { useTranslation } from 'react-i18next';

import { RoundIconButton } from '../../components/RoundIconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { dayjs } from '../../i18n/dates';

/** The add button is disabled rather than hidden in a past week, so that the arrows do not move. */
export function WeekHeader({ weekStart, hasAddButton, canAdd, onWeekStep, onAddItem }) {
  const { t } = useTranslation();
  return (
    <ScreenHeader
      dismissal="none"
      title={t('plan.week', { weekNumber: dayjs(weekStart).isoWeek() })}
    >
      <RoundIconButton
        icon={chevronLeftIcon}
        label={t('plan.previousWeek')}
        onPress={() => onWeekStep(-1)}
      />
      <RoundIconButton
        icon={chevronRightIcon}
        label={t('plan.nextWeek')}
        onPress={() => onWeekStep(1)}
      />
      {hasAddButton ? (
        <RoundIconButton
          icon={plusIcon}
          variant="inverse"
          label={t('plan.addItem')}
          isDisabled={!canAdd}
          onPress={() => onAddItem()}
        />
      ) : null}
    </ScreenHeader>
  );
}
