import { buildTreatCache, CACHE_ID } from '../../../test/factories/caches';
import { applyPendingChanges } from './pendingChanges';

const FOUND_AT = '2027-01-02T10:00:00Z';
const CREATE_BODY = { id: CACHE_ID, lat: 60, lng: 15, radiusM: 150, hint: 'Vid bron' };

const buildEntry = (kind, fields, status = 'pending') => ({
  kind,
  status,
  payload: { cacheId: CACHE_ID, ...fields },
});

test('an unsent cache gets its unsent edit', () => {
  const entries = [
    buildEntry('createTreatCache', { body: CREATE_BODY }),
    buildEntry('updateTreatCache', { hint: 'Under bron' }),
  ];

  expect(applyPendingChanges([], entries)).toMatchObject([
    { point: { lat: 60, lng: 15 }, hint: 'Under bron' },
  ]);
});

test('a cache whose response was lost is listed once', () => {
  const entries = [buildEntry('createTreatCache', { body: CREATE_BODY })];

  expect(applyPendingChanges([buildTreatCache()], entries)).toHaveLength(1);
});

test('an unsent deletion removes the cache', () => {
  expect(applyPendingChanges([buildTreatCache()], [buildEntry('deleteTreatCache')])).toEqual([]);
});

test('a find whose response was lost counts once', () => {
  const caches = [buildTreatCache({ foundAt: FOUND_AT, finderCount: 1 })];
  const entries = [buildEntry('createTreatCacheFind', { body: { foundAt: FOUND_AT } })];

  expect(applyPendingChanges(caches, entries)).toMatchObject([{ finderCount: 1 }]);
});

test('a rejected find leaves the cache unfound', () => {
  const entries = [buildEntry('createTreatCacheFind', { body: { foundAt: FOUND_AT } }, 'rejected')];

  expect(applyPendingChanges([buildTreatCache()], entries)).toMatchObject([{ foundAt: null }]);
});
