import carrotIcon from '@iconify-icons/mdi/carrot';

import { queryKeys } from '../queryKeys';
import { createFind, createTreatCache, deleteTreatCache, updateTreatCache } from './endpoints';
import { omitCache } from './pendingChanges';

async function updateStoredList(queryClient, changeList) {
  // A response that was requested before the write would undo the update when it arrives.
  await queryClient.cancelQueries({ queryKey: queryKeys.treatCacheList });
  queryClient.setQueryData(queryKeys.treatCacheList, (caches = []) => changeList(caches));
}

const defineCacheKind = ({ titleKey, ...members }) => ({
  updateCache: (queryClient, _payload, treatCache) =>
    updateStoredList(queryClient, caches => [treatCache, ...omitCache(caches, treatCache.id)]),
  invalidatedKeys: [queryKeys.treatCaches, queryKeys.awards],
  describe: ({ hint }, { t }) => ({
    icon: carrotIcon,
    title: t(titleKey),
    subtitle: hint || t('caches.noHint'),
  }),
  ...members,
});

/** Every payload has `cacheId` and `hint`. */
export const treatCacheOutboxKinds = {
  createTreatCache: defineCacheKind({
    titleKey: 'caches.outbox.create',
    createsRecord: true,
    send: (api, { body }) => createTreatCache(api, body),
    causeKeysByStatus: { 410: 'caches.outbox.deletedCause', 422: 'caches.outbox.limitCause' },
  }),
  updateTreatCache: defineCacheKind({
    titleKey: 'caches.outbox.update',
    send: (api, { cacheId, hint }) => updateTreatCache(api, cacheId, { hint }),
    causeKeysByStatus: { 404: 'caches.outbox.deletedCause' },
  }),
  deleteTreatCache: defineCacheKind({
    titleKey: 'caches.outbox.delete',
    deletesRecord: true,
    send: (api, { cacheId }) => deleteTreatCache(api, cacheId),
    updateCache: (queryClient, { cacheId }) =>
      updateStoredList(queryClient, caches => omitCache(caches, cacheId)),
  }),
  createTreatCacheFind: defineCacheKind({
    titleKey: 'caches.outbox.find',
    // A new find replaces a rejected one, which would otherwise block it.
    createsRecord: true,
    send: (api, { cacheId, body }) => createFind(api, cacheId, body),
    causeKeysByStatus: { 404: 'caches.outbox.deletedCause', 422: 'caches.outbox.outsideCause' },
  }),
};
