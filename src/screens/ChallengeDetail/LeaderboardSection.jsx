import barnIcon from '@iconify-icons/mdi/barn';
import podiumIcon from '@iconify-icons/mdi/podium';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, UserAvatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { useUserRuntime } from '../../runtime/contexts';
import { createThemedStyles } from '../../theme';
import { StandingRow } from './StandingRow';

function RiderStandings({ riders }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useUserRuntime();
  return riders.map(({ rider, ...standing }) => (
    <StandingRow
      key={rider.id}
      standing={standing}
      avatar={<UserAvatar user={rider} size={36} />}
      title={rider.id === userId ? t('people.you') : rider.displayName}
      subtitle={rider.stable?.name}
      isOwn={rider.id === userId}
      onPress={() => navigation.push('RiderProfile', { userId: rider.id })}
    />
  ));
}

function ClubStandings({ riders, clubs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useUserRuntime();
  const ownClub = riders.find(({ rider }) => rider.id === userId)?.rider.stable;
  return clubs.map(({ club, riderCount, ...standing }) => (
    <StandingRow
      key={club.id}
      standing={standing}
      avatar={<Avatar id={club.id} icon={barnIcon} size={36} />}
      title={club.name}
      subtitle={t('challenges.riderCount', { count: riderCount })}
      isOwn={club.id === ownClub?.id}
      onPress={() => navigation.push('Stable', { stableId: club.id })}
    />
  ));
}

const STANDINGS_BY_KIND = { riders: RiderStandings, clubs: ClubStandings };

export function LeaderboardSection({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [kind, setKind] = useState('riders');
  const Standings = STANDINGS_BY_KIND[kind];
  return (
    <>
      <SegmentedPicker
        label={t('challenges.leaderboard.title')}
        options={Object.keys(STANDINGS_BY_KIND).map(value => ({
          value,
          label: t(`challenges.leaderboard.${value}.label`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <QueryBoundary query={query}>
        {leaderboard => (
          <Card padding="none" style={styles.card}>
            {leaderboard[kind].length > 0 ? (
              <Standings {...leaderboard} />
            ) : (
              <EmptyState
                icon={podiumIcon}
                title={t(`challenges.leaderboard.${kind}.emptyTitle`)}
                message={t(`challenges.leaderboard.${kind}.emptyMessage`)}
              />
            )}
          </Card>
        )}
      </QueryBoundary>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ card: { padding: spacing.sm } }));
