import { useTranslation } from 'react-i18next';

import { HorsePicker } from '../../components/horses/HorsePicker';
import { NoHorsesState } from '../../components/horses/NoHorsesState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useHorses } from '../../data/horses/hooks';
import { HorsePlan } from './HorsePlan';
import { PlanSkeleton } from './PlanSkeleton';

/** The selection is kept in the route's params, so a reminder's link replaces it. */
export function PlanScreen({ navigation, route }) {
  const { t } = useTranslation();
  const horsesQuery = useHorses();
  const horses = horsesQuery.data ?? [];
  const horse = horses.find(({ id }) => id === route.params?.horseId) ?? horses[0];

  if (!horse) {
    return (
      <Screen
        header={<ScreenHeader dismissal="none" title={t('common.tabs.Plan')} />}
        onRefresh={horsesQuery.refetch}
      >
        <QueryBoundary query={horsesQuery} skeleton={<PlanSkeleton />}>
          {() => <NoHorsesState message={t('plan.empty.noHorses')} />}
        </QueryBoundary>
      </Screen>
    );
  }
  return (
    <HorsePlan
      horse={horse}
      horsePicker={
        <HorsePicker
          horses={horses}
          value={horse.id}
          onChange={horseId => navigation.setParams({ horseId })}
        />
      }
      weekOffset={Number.isInteger(route.params?.weekOffset) ? route.params.weekOffset : 0}
      onWeekOffsetChange={weekOffset => navigation.setParams({ weekOffset })}
    />
  );
}
