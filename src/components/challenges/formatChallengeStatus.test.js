import { createI18n } from '../../i18n/createI18n';
import { formatChallengeStatus } from './formatChallengeStatus';

const CHALLENGE = { startDate: '2027-01-01', endDate: '2027-01-31', participantCount: 24 };

test.each([
  ['2026-12-31', 'Startar i morgon · 24 ryttare'],
  ['2027-01-14', '17 dagar kvar · 24 ryttare'],
  ['2027-01-31', 'Sista dagen · 24 ryttare'],
  ['2027-02-01', 'Avslutad · 24 ryttare'],
])('describes the challenge on %s', (today, expected) => {
  expect(formatChallengeStatus(createI18n('sv').t, CHALLENGE, today)).toBe(expected);
});
