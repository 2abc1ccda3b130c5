import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChallengeHero } from '../../components/challenges/ChallengeHero';
import { JoinButton } from '../../components/challenges/JoinButton';
import { Column } from '../../components/Stack';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

/** Returns the card's large `{value, unit}`: the first day, the user's kilometres or the goal. */
function useHeadline({ startDate, isJoined, ownDistanceM, goalKm }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatKilometres, formatNumber, formatShortDate } = useFormatters();
  if (today < startDate) {
    return { value: formatShortDate(startDate), unit: t('challenges.startUnit') };
  }
  if (isJoined) {
    return { value: formatKilometres(ownDistanceM), unit: t('challenges.ownUnit') };
  }
  return goalKm ? { value: formatNumber(goalKm), unit: t('challenges.goalUnit') } : {};
}

export function ChallengeCard({ challenge }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const heroProps = {
    ...useHeadline(challenge),
    challenge,
    onPress: () => navigation.push('ChallengeDetail', { challengeId: challenge.id }),
  };

  if (challenge.isJoined || !challenge.canJoin) {
    return <ChallengeHero {...heroProps} />;
  }
  return (
    <Card padding="none" style={styles.card}>
      <ChallengeHero {...heroProps} variant="inverse" style={styles.hero} />
      <Column gap="md" style={styles.details}>
        {challenge.description ? (
          <AppText numberOfLines={3}>{challenge.description}</AppText>
        ) : null}
        <JoinButton challenge={challenge} size="small" />
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  card: { borderRadius: radii.hero },
  hero: { borderRadius: 0 },
  details: { padding: spacing.xxl, paddingTop: spacing.lg },
}));
