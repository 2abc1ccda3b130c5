import { buildHorse } from '../../../test/factories/horses';
import { buildSessionSummary } from '../../../test/factories/sessions';
import { createI18n } from '../../i18n/createI18n';
import { formatSessionTitle } from './formatSessionTitle';

const { t } = createI18n('sv');

test.each([
  ['Morgonritt med Hrafna', { startedAt: '2027-01-14T08:12:00+01:00', horse: buildHorse() }],
  ['Kvällsritt med Hrafna', { startedAt: '2027-01-14T17:00:00+01:00' }],
  ['Nattritt med Hrafna', { startedAt: '2027-01-14T23:59:00+01:00' }],
  ['V1-träning med Hrafna', { classProgramId: 'V1' }],
  ['Ridpass med Hrafna', { source: 'manual' }],
  ['Markarbete', { source: 'manual', type: 'groundwork', horse: null }],
])('formats the title %s', (expectedTitle, fields) => {
  const session = buildSessionSummary({ source: 'gps', ...fields });

  expect(formatSessionTitle(t, session)).toBe(expectedTitle);
});
