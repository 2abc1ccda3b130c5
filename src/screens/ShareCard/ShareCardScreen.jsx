import { useTranslation } from 'react-i18next';

import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { hasVisibleData, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column } from '../../components/Stack';
import { usePublicRoute, useSession } from '../../data/sessions/hooks';
import { ShareCardEditor } from './ShareCardEditor';

const SKELETON = (
  <LoadingSkeleton>
    <Column align="center">
      <SkeletonBlock width={216} height={384} />
    </Column>
    <SkeletonBlock height={50} />
  </LoadingSkeleton>
);

export function ShareCardScreen({ route: { params } }) {
  const { t } = useTranslation();
  const sessionQuery = useSession(params.sessionId);
  const routeQuery = usePublicRoute(params.sessionId);
  const header = <ScreenHeader title={t('shareCard.title')} dismissal="close" />;

  if (hasVisibleData(sessionQuery) && !routeQuery.isLoading) {
    return <ShareCardEditor header={header} session={sessionQuery.data} routeQuery={routeQuery} />;
  }
  return (
    <Screen header={header}>
      <QueryBoundary query={sessionQuery} skeleton={SKELETON}>
        {() => SKELETON}
      </QueryBoundary>
    </Screen>
  );
}
