import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { getQueryError } from '../../components/QueryBoundary';
import { SyncStatusBanner } from '../../components/sync/SyncStatusBanner';
import { useHorses } from '../../data/horses/hooks';
import { useMe } from '../../data/me/hooks';
import { useProfile } from '../../data/people/hooks';
import { ProfileDiary } from './ProfileDiary';
import { ProfileHero } from './ProfileHero';
import { TotalsCard } from './TotalsCard';

function OwnTotals({ query }) {
  const { t } = useTranslation();
  if (query.data) {
    return <TotalsCard totals={query.data.totals} />;
  }
  if (getQueryError(query)) {
    return <Banner message={t('people.totals.unavailable')} onPress={() => query.refetch()} />;
  }
  return (
    <LoadingSkeleton>
      <SkeletonBlock height={190} />
    </LoadingSkeleton>
  );
}

/** Needs the server only for the totals and counts, so it opens without a network. */
export function OwnProfile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe().data;
  const profileQuery = useProfile(me.id);
  const horses = useHorses().data ?? [];
  const emptyAction = {
    label: t('people.diary.logSession'),
    onPress: () => navigation.navigate('QuickLog'),
  };

  return (
    <ProfileDiary
      riderId={me.id}
      horses={horses}
      emptyMessage={t('people.diary.ownEmptyMessage')}
      emptyAction={emptyAction}
    >
      <SyncStatusBanner />
      <ProfileHero rider={{ ...profileQuery.data, ...me }} isOwn />
      <OwnTotals query={profileQuery} />
    </ProfileDiary>
  );
}
