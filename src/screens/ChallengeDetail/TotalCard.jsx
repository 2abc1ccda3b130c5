import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ChallengeHero } from '../../components/challenges/ChallengeHero';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormatters } from '../../i18n/useFormatters';

const WHOLE_KILOMETRES_THRESHOLD_M = 100_000;
const UNKNOWN_VALUE = '–';

function GoalProgress({ goalKm, totalDistanceM }) {
  const { t } = useTranslation();
  const percent = Math.floor(totalDistanceM / (goalKm * 10));
  const label = t(percent < 100 ? 'challenges.goalProgress' : 'challenges.goalReached', {
    percent,
    goalKm,
  });
  return (
    <>
      <ProgressBar isOnFill fraction={percent / 100} label={label} />
      <AppText aria-hidden variant="control" color="onFillSecondary">
        {label}
      </AppText>
    </>
  );
}

/** `totalDistanceM` is undefined until the leaderboard has loaded. */
export function TotalCard({ challenge, totalDistanceM }) {
  const { t } = useTranslation();
  const { formatKilometres } = useFormatters();
  const hasTotal = totalDistanceM !== undefined;
  const digitCount = totalDistanceM < WHOLE_KILOMETRES_THRESHOLD_M ? 1 : 0;
  return (
    <ChallengeHero
      challenge={challenge}
      value={hasTotal ? formatKilometres(totalDistanceM, digitCount) : UNKNOWN_VALUE}
      valueVariant="posterNumber"
      unit={t('challenges.totalUnit')}
    >
      {hasTotal && challenge.goalKm ? (
        <GoalProgress goalKm={challenge.goalKm} totalDistanceM={totalDistanceM} />
      ) : null}
    </ChallengeHero>
  );
}
