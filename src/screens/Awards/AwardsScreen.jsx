import medalIcon from '@iconify-icons/mdi/medal-outline';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AwardCardBody } from '../../components/awards/AwardCardBody';
import { groupMilestones } from '../../components/awards/awardMetrics';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useAwards } from '../../data/awards/hooks';
import { useFormatters } from '../../i18n/useFormatters';
import { useUserRuntime } from '../../runtime/contexts';
import { AwardsSkeleton } from './AwardsSkeleton';
import { MilestoneGroupCard } from './MilestoneGroupCard';
import { MilestoneSheet } from './MilestoneSheet';

function OwnAwards({ collection, initialKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedKind, setSelectedKind] = useState(initialKind);
  const { reached, locked } = collection;
  const [latestAward] = reached;
  const milestones = [...reached, ...locked];
  const selectedMilestone = milestones.find(({ kind }) => kind === selectedKind);
  return (
    <>
      {latestAward ? (
        <AwardCardBody
          award={latestAward}
          overline={t('awards.latest')}
          onPress={() => setSelectedKind(latestAward.kind)}
        />
      ) : (
        <Banner
          tone="accent"
          icon={medalIcon}
          message={t('awards.firstStep')}
          onPress={() => navigation.navigate('QuickLog')}
        />
      )}
      <SectionTitle
        title={t('awards.reachedCount', { count: reached.length, total: milestones.length })}
      />
      {groupMilestones(collection).map(group => (
        <MilestoneGroupCard key={group.name} group={group} onSelect={setSelectedKind} />
      ))}
      {selectedMilestone ? (
        <MilestoneSheet milestone={selectedMilestone} onClose={() => setSelectedKind(null)} />
      ) : null}
    </>
  );
}

function SharedAwards({ awards }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  if (awards.length === 0) {
    return (
      <EmptyState
        icon={medalIcon}
        title={t('awards.noneShared.title')}
        message={t('awards.noneShared.message')}
      />
    );
  }
  return awards.map(award => (
    <AwardCardBody key={award.id} award={award} overline={formatShortDate(award.reachedAt)} />
  ));
}

/** Params: `userId` (by default the signed-in user) and the `kind` of an own award to open. */
export function AwardsScreen({ route }) {
  const { t } = useTranslation();
  const ownUserId = useUserRuntime().userId;
  const { userId = ownUserId, kind } = route.params ?? {};
  const awardsQuery = useAwards(userId);
  return (
    <Screen header={<ScreenHeader title={t('awards.title')} />} onRefresh={awardsQuery.refetch}>
      <OfflineBanner query={awardsQuery} />
      <QueryBoundary query={awardsQuery} skeleton={<AwardsSkeleton />}>
        {collection =>
          userId === ownUserId ? (
            <OwnAwards collection={collection} initialKind={kind} />
          ) : (
            <SharedAwards awards={collection.reached} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
