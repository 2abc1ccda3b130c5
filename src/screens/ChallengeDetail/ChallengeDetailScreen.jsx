import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { JoinButton } from '../../components/challenges/JoinButton';
import { TagPrompt } from '../../components/challenges/TagPrompt';
import { RecordBoundary } from '../../components/RecordBoundary';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useChallenge, useLeaderboard, useRefreshChallenges } from '../../data/challenges/hooks';
import { useToday } from '../../hooks/useClockValue';
import { AboutSection } from './AboutSection';
import { ChallengeMenu } from './ChallengeMenu';
import { LeaderboardSection } from './LeaderboardSection';
import { TotalCard } from './TotalCard';

function ParticipationPrompt({ challenge }) {
  const { t } = useTranslation();
  const today = useToday();
  if (challenge.isJoined) {
    return <TagPrompt challenge={challenge} />;
  }
  if (challenge.canJoin) {
    return <JoinButton challenge={challenge} />;
  }
  return today <= challenge.endDate ? (
    <Banner tone="accent" message={t('errors.club_not_admitted')} />
  ) : null;
}

export function ChallengeDetailScreen({ route }) {
  const challengeQuery = useChallenge(route.params.challengeId);
  const leaderboardQuery = useLeaderboard(route.params.challengeId);
  const refreshChallenges = useRefreshChallenges();
  return (
    <RecordBoundary query={challengeQuery}>
      {challenge => (
        <Screen
          header={
            <ScreenHeader>
              <ChallengeMenu challenge={challenge} />
            </ScreenHeader>
          }
          onRefresh={refreshChallenges}
        >
          <OfflineBanner query={challengeQuery} />
          <TotalCard challenge={challenge} totalDistanceM={leaderboardQuery.data?.totalDistanceM} />
          <ParticipationPrompt challenge={challenge} />
          <LeaderboardSection query={leaderboardQuery} />
          <AboutSection challenge={challenge} />
        </Screen>
      )}
    </RecordBoundary>
  );
}
