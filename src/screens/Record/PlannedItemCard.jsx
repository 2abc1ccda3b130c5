import planIcon from '@iconify-icons/mdi/calendar-check';
import closeIcon from '@iconify-icons/mdi/close';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RoundIconButton } from '../../components/RoundIconButton';
import { usePlanItem } from '../../data/plans/hooks';

/** Names the plan item that saving the ride will tick. */
export function PlannedItemCard({ planItem, onRemove }) {
  const { t } = useTranslation();
  const item = usePlanItem({
    horseId: planItem.horseId,
    planItemId: planItem.id,
    planWeekStart: planItem.weekStart,
  });
  return (
    <Card padding="rows">
      <ListRow
        icon={planIcon}
        title={
          item
            ? `${item.title} · ${t('plan.minutes', { durationMin: item.durationMin })}`
            : t('record.setup.plannedItem')
        }
        subtitle={t('record.setup.plannedItemHint')}
        action={
          <RoundIconButton
            icon={closeIcon}
            variant="plain"
            label={t('record.setup.removePlannedItem')}
            onPress={onRemove}
          />
        }
      />
    </Card>
  );
}
