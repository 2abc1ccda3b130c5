import { useTranslation } from 'react-i18next';

import { NoHorsesState } from '../../components/horses/NoHorsesState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useHorses } from '../../data/horses/hooks';
import { ImportForm } from './ImportForm';

export function GpxImportScreen({ route: { params } }) {
  const { t } = useTranslation();
  const horsesQuery = useHorses();
  const header = <ScreenHeader title={t('gpx.title')} dismissal="close" />;

  if (horsesQuery.data?.length > 0) {
    return (
      <ImportForm header={header} horses={horsesQuery.data} initialHorseId={params?.horseId} />
    );
  }
  return (
    <Screen header={header}>
      <QueryBoundary query={horsesQuery}>
        {() => <NoHorsesState message={t('gpx.noHorse')} />}
      </QueryBoundary>
    </Screen>
  );
}
