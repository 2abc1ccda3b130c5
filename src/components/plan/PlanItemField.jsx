import planIcon from '@iconify-icons/mdi/calendar-check';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { Card } from '../Card';
import { SwitchRow } from '../SwitchRow';

/** Offers to tick a plan item with a new session. `choice` comes from `usePlanItemChoice`. */
export function PlanItemField({ choice }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  if (choice.items.length === 0) {
    return null;
  }
  return (
    <Card padding="rows">
      {choice.items.map(({ id, title, date, durationMin, assigneeName }) => (
        <SwitchRow
          key={id}
          icon={planIcon}
          aria-label={t('plan.field.tick', { title })}
          title={t('plan.field.tick', { title })}
          subtitle={[
            t('plan.field.planned', { date: formatRelativeDate(date), durationMin }),
            assigneeName,
          ]
            .filter(Boolean)
            .join(' · ')}
          value={id === choice.sessionFields.planItemId}
          onChange={isSelected => choice.selectItem(isSelected ? id : null)}
        />
      ))}
    </Card>
  );
}
