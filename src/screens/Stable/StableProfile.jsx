import ridersIcon from '@iconify-icons/mdi/account-multiple-outline';
import stableIcon from '@iconify-icons/mdi/barn';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { LANDSCAPE_AVATAR_SIZE, LandscapeCard } from '../../components/people/LandscapeCard';
import { RiderList } from '../../components/people/RiderList';
import { describeStable } from '../../components/people/StableRow';
import { RecordBoundary } from '../../components/RecordBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useMe } from '../../data/me/hooks';
import { useStable, useStableMembers } from '../../data/stables/hooks';
import { createThemedStyles } from '../../theme';
import { JoinStableButton, LeaveStableButton } from './MembershipButtons';

function StableHero({ stable }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <LandscapeCard
      id={stable.id}
      avatar={<Avatar id={stable.id} icon={stableIcon} size={LANDSCAPE_AVATAR_SIZE} />}
      title={stable.name}
    >
      <AppText variant="control" color="onFillSecondary" style={styles.facts}>
        {describeStable(t, stable)}
      </AppText>
    </LandscapeCard>
  );
}

export function StableProfile({ stableId }) {
  const { t } = useTranslation();
  const stableQuery = useStable(stableId);
  const membersQuery = useStableMembers(stableId);
  const isMember = useMe().data.stable?.id === stableId;

  return (
    <RecordBoundary query={stableQuery}>
      {stable => (
        <Screen
          layout="fill"
          header={
            <ScreenHeader>{isMember ? <LeaveStableButton stable={stable} /> : null}</ScreenHeader>
          }
        >
          <RiderList
            query={membersQuery}
            isStableShown={false}
            header={
              <>
                <StableHero stable={stable} />
                {isMember ? null : <JoinStableButton stable={stable} />}
                <SectionTitle title={t('people.kinds.riders')} />
              </>
            }
            emptyState={
              <EmptyState
                icon={ridersIcon}
                title={t('people.stables.noMembers.title')}
                message={t('people.stables.noMembers.message')}
              />
            }
            onRefresh={() => Promise.all([stableQuery.refetch(), membersQuery.refetch()])}
          />
        </Screen>
      )}
    </RecordBoundary>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  facts: { marginTop: spacing.xs, marginBottom: spacing.md },
}));
