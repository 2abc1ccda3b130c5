export const omitCache = (caches, cacheId) => caches.filter(cache => cache.id !== cacheId);

const mapCache = (caches, cacheId, changeCache) =>
  caches.map(cache => (cache.id === cacheId ? changeCache(cache) : cache));

/** What the server does to the list when it receives an outbox entry, by the entry's kind. */
const CACHE_REDUCERS = {
  createTreatCache(caches, { body: { id, lat, lng, radiusM, hint }, createdAt }) {
    const point = { lat, lng };
    // The server offsets the circle. Until then only the owner sees the cache.
    const fields = { center: point, point, radiusM, hint, createdAt };
    return [{ id, ...fields, finderCount: 0, foundAt: null }, ...omitCache(caches, id)];
  },

  updateTreatCache: (caches, { cacheId, hint }) =>
    mapCache(caches, cacheId, cache => ({ ...cache, hint })),

  deleteTreatCache: (caches, { cacheId }) => omitCache(caches, cacheId),

  createTreatCacheFind: (caches, { cacheId, body: { foundAt } }) =>
    mapCache(caches, cacheId, cache =>
      cache.foundAt ? cache : { ...cache, foundAt, finderCount: cache.finderCount + 1 },
    ),
};

/** Returns `caches` as they will be once the pending `outboxEntries` are sent. */
export function applyPendingChanges(caches, outboxEntries) {
  return outboxEntries
    .filter(({ kind, status }) => status === 'pending' && kind in CACHE_REDUCERS)
    .reduce((result, { kind, payload }) => CACHE_REDUCERS[kind](result, payload), caches);
}
