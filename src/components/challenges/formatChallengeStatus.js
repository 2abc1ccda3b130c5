import { countDaysBetween } from '../../i18n/dates';

function formatCountdown(t, { startDate, endDate }, today) {
  if (today < startDate) {
    return t('challenges.status.startsIn', { count: countDaysBetween(today, startDate) });
  }
  if (today < endDate) {
    return t('challenges.status.daysLeft', { count: countDaysBetween(today, endDate) });
  }
  return t(today === endDate ? 'challenges.status.lastDay' : 'challenges.status.ended');
}

/** "17 dagar kvar · 24 ryttare". `today` is `YYYY-MM-DD`. */
export function formatChallengeStatus(t, challenge, today) {
  const riderCount = t('challenges.riderCount', { count: challenge.participantCount });
  return `${formatCountdown(t, challenge, today)} · ${riderCount}`;
}
