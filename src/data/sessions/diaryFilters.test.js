import { buildSessionSummary } from '../../../test/factories/sessions';
import { USER_ID } from '../../../test/factories/users';
import { matchesFilters } from './diaryFilters';

const SESSION = buildSessionSummary({ type: 'ride', notes: 'Fin tölt med Þórdís vid Miðgarður' });

test.each([
  [{}, true],
  [{ q: 'TOLT' }, true],
  [{ q: 'midgardur  thordis' }, true],
  [{ q: 'fin galopp' }, false],
  [{ type: 'ride', riderId: USER_ID }, true],
  [{ type: 'groundwork' }, false],
  [{ riderId: 'other-user' }, false],
])('the filters %j give %s', (filters, expected) => {
  expect(matchesFilters(SESSION, filters)).toBe(expected);
});
