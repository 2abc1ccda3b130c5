import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { hasVisibleData, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession } from '../../data/sessions/hooks';
import { useUserRuntime } from '../../runtime/contexts';
import { SessionEditForm } from './SessionEditForm';

export function SessionEditScreen({ route }) {
  const { t } = useTranslation();
  const { userId } = useUserRuntime();
  const query = useSession(route.params.sessionId);
  const header = <ScreenHeader title={t('sessions.edit.title')} dismissal="close" />;

  if (hasVisibleData(query) && query.data.rider.id === userId) {
    return <SessionEditForm header={header} session={query.data} />;
  }
  return (
    <Screen header={header}>
      <QueryBoundary query={query}>{() => <ErrorState error={{ status: 403 }} />}</QueryBoundary>
    </Screen>
  );
}
