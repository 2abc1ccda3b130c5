import { buildFix } from '../recording/buildFixes';
import { buildUser } from './users';

export const CACHE_ID = '77777777-7777-4777-8777-777777777777';

/** Builds a followed rider's unfound cache, centered `northM` from where test rides start. */
export function buildTreatCache({ northM = 100, ...overrides } = {}) {
  const { lat, lng } = buildFix({ northM });
  return {
    id: CACHE_ID,
    owner: buildUser({ id: 'owner-1', displayName: 'Sara Nyberg' }),
    center: { lat, lng },
    radiusM: 50,
    point: null,
    hint: 'Under granen',
    createdAt: '2027-01-01T10:00:00Z',
    finderCount: 0,
    foundAt: null,
    ...overrides,
  };
}
