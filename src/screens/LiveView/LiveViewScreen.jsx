import liveOffIcon from '@iconify-icons/mdi/access-point-off';
import finishIcon from '@iconify-icons/mdi/flag-checkered';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { hasVisibleData, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLiveShare } from '../../data/liveShares/hooks';
import { ActiveShareView } from './ActiveShareView';

function LiveSkeleton() {
  return (
    <LoadingSkeleton>
      <SkeletonBlock height={300} radius="hero" />
      <SkeletonBlock height={40} width="60%" />
      <SkeletonBlock height={64} />
      <SkeletonBlock height={44} radius="pill" />
    </LoadingSkeleton>
  );
}

function EndState({ reason, name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={reason === 'rideEnded' ? finishIcon : liveOffIcon}
      title={t(`live.view.${reason}.title`)}
      message={t(`live.view.${reason}.message`, { name })}
      action={{ label: t('common.close'), onPress: navigation.goBack }}
    />
  );
}

export function LiveViewScreen({ route }) {
  const { t } = useTranslation();
  const query = useLiveShare(route.params.sessionId);

  if (hasVisibleData(query) && !query.data.endReason) {
    return <ActiveShareView key={query.data.sessionId} share={query.data} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('live.view.title')} />}>
      {query.error?.status === 404 ? (
        <EndState reason="unavailable" />
      ) : (
        <QueryBoundary query={query} skeleton={<LiveSkeleton />}>
          {({ endReason, rider }) => <EndState reason={endReason} name={rider.displayName} />}
        </QueryBoundary>
      )}
    </Screen>
  );
}
