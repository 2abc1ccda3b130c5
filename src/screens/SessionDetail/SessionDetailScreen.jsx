import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { hasVisibleData, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession } from '../../data/sessions/hooks';
import { SessionContent } from './SessionContent';

function SessionSkeleton() {
  return (
    <LoadingSkeleton>
      <SkeletonBlock height={240} radius="hero" />
      <SkeletonBlock width="70%" height={28} />
      <SkeletonBlock height={64} radius="md" />
      <SkeletonBlock width="35%" height={28} />
      <SkeletonBlock height={160} />
    </LoadingSkeleton>
  );
}

export function SessionDetailScreen({ route }) {
  const query = useSession(route.params.sessionId);
  if (hasVisibleData(query)) {
    return <SessionContent query={query} />;
  }
  return (
    <Screen header={<ScreenHeader />}>
      <QueryBoundary query={query} skeleton={<SessionSkeleton />} />
    </Screen>
  );
}
