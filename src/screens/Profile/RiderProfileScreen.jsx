import { useTranslation } from 'react-i18next';

import { RecordBoundary } from '../../components/RecordBoundary';
import { FollowButton } from '../../components/people/FollowButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useProfile } from '../../data/people/hooks';
import { useUserRuntime } from '../../runtime/contexts';
import { OwnProfile } from './OwnProfile';
import { ProfileDiary } from './ProfileDiary';
import { ProfileHero } from './ProfileHero';
import { RiderMenu } from './RiderMenu';
import { TotalsCard } from './TotalsCard';

function OtherProfile({ rider }) {
  const { t } = useTranslation();
  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader>
          <RiderMenu rider={rider} />
        </ScreenHeader>
      }
    >
      <ProfileDiary
        riderId={rider.id}
        horses={rider.horses}
        emptyMessage={t('people.diary.otherEmptyMessage')}
      >
        <ProfileHero rider={rider} />
        <FollowButton
          targetType="user"
          targetId={rider.id}
          name={rider.displayName}
          size="regular"
        />
        {rider.totals.allTime.sessionCount > 0 ? <TotalsCard totals={rider.totals} /> : null}
      </ProfileDiary>
    </Screen>
  );
}

export function RiderProfileScreen({ route: { params } }) {
  const { userId } = useUserRuntime();
  const profileQuery = useProfile(params.userId);

  if (params.userId === userId) {
    return (
      <Screen layout="fill" header={<ScreenHeader />}>
        <OwnProfile />
      </Screen>
    );
  }
  return (
    <RecordBoundary query={profileQuery}>{rider => <OtherProfile rider={rider} />}</RecordBoundary>
  );
}
