import { useTranslation } from 'react-i18next';

import { NoHorsesState } from '../../components/horses/NoHorsesState';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useHorses } from '../../data/horses/hooks';
import { QuickLogForm } from './QuickLogForm';

function QuickLogSkeleton() {
  return (
    <LoadingSkeleton>
      <SkeletonBlock width="60%" height={40} />
      <SkeletonBlock height={50} />
      <SkeletonBlock height={90} />
      <SkeletonBlock width="85%" height={40} />
      <SkeletonBlock height={96} />
    </LoadingSkeleton>
  );
}

export function QuickLogScreen({ route }) {
  const { t } = useTranslation();
  const horsesQuery = useHorses();
  const header = <ScreenHeader title={t('sessions.quickLog.title')} dismissal="close" />;

  if (horsesQuery.data?.length > 0) {
    return <QuickLogForm header={header} horses={horsesQuery.data} params={route.params ?? {}} />;
  }
  return (
    <Screen header={header}>
      <QueryBoundary query={horsesQuery} skeleton={<QuickLogSkeleton />}>
        {() => <NoHorsesState message={t('sessions.quickLog.noHorse')} />}
      </QueryBoundary>
    </Screen>
  );
}
