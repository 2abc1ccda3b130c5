import { v4 as createUuid } from 'uuid';

/** The writes to treat caches. Each resolves once its outbox entry is on disk. */
export function createCacheActions({ clock, outbox }) {
  const getTimestamp = () => new Date(clock.now()).toISOString();
  const enqueueEntry = (kind, { id, hint }, fields) =>
    outbox.enqueue({ kind, recordId: id, payload: { cacheId: id, hint, ...fields } });

  return {
    hideCache({ point: { lat, lng }, radiusM, hint }) {
      const body = { id: createUuid(), lat, lng, radiusM, hint };
      return enqueueEntry('createTreatCache', body, { body, createdAt: getTimestamp() });
    },
    updateHint: ({ id }, hint) => enqueueEntry('updateTreatCache', { id, hint }),
    deleteCache: cache => enqueueEntry('deleteTreatCache', cache),
    enqueueFind: (cache, { lat, lng }) =>
      enqueueEntry('createTreatCacheFind', cache, { body: { lat, lng, foundAt: getTimestamp() } }),
  };
}
