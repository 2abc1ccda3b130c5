import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasPermission } from '../../data/horses/permissions';
import { usePlanWeek } from '../../data/plans/hooks';
import { useToday } from '../../hooks/useClockValue';
import { getWeekStart } from '../../i18n/dates';
import { buildOpenTabAction } from '../../navigation/resolveDeepLink';
import { SectionTitle } from '../SectionTitle';
import { Column } from '../Stack';
import { PlanItemCard } from './PlanItemCard';

/** What is planned for `horse` today. Renders nothing on a rest day and for a non-member. */
export function TodayPlanSection({ horse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const week = usePlanWeek({ horseId: horse.id, weekStart: getWeekStart(today) }).data;
  const items = week?.items.filter(item => item.date === today) ?? [];
  if (items.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionTitle title={t('common.today')} />
      {items.map(item => (
        <PlanItemCard
          key={item.id}
          item={item}
          today={today}
          canTick={hasPermission(horse, 'manage_plan')}
          onPress={() => navigation.dispatch(buildOpenTabAction('Plan', { horseId: horse.id }))}
        />
      ))}
    </Column>
  );
}
