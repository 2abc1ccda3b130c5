import trophyIcon from '@iconify-icons/mdi/trophy-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChallengeHero } from '../../components/challenges/ChallengeHero';
import { formatChallengeStatus } from '../../components/challenges/formatChallengeStatus';
import { JoinButton } from '../../components/challenges/JoinButton';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../i18n/useFormatters';

export function ChallengeCard({ challenge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatKilometres, formatShortDate } = useFormatters();
  const hasStarted = challenge.startDate <= today;

  const handleOpen = () => navigation.push('ChallengeDetail', { challengeId: challenge.id });

  if (challenge.isJoined) {
    return (
      <ChallengeHero
        challenge={challenge}
        value={
          hasStarted
            ? formatKilometres(challenge.ownDistanceM)
            : formatShortDate(challenge.startDate)
        }
        unit={t(hasStarted ? 'challenges.ownUnit' : 'challenges.startUnit')}
        onPress={handleOpen}
      />
    );
  }
  return (
    <Card>
      <ListRow
        icon={trophyIcon}
        title={challenge.title}
        subtitle={formatChallengeStatus(t, challenge, today)}
        onPress={handleOpen}
      />
      {challenge.description ? <AppText numberOfLines={3}>{challenge.description}</AppText> : null}
      {challenge.canJoin ? <JoinButton challenge={challenge} size="small" /> : null}
    </Card>
  );
}
