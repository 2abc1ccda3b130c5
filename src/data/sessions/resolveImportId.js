import { v5 as deriveUuid } from 'uuid';

import { getSessionIdStatus } from './endpoints';

const STATUSES_BY_KIND = { createSession: 'stored', deleteSession: 'deleted' };

function findPendingStatus(outbox, sessionId) {
  const entry = outbox.store
    .getState()
    .find(({ recordId, status }) => recordId === sessionId && status === 'pending');
  return STATUSES_BY_KIND[entry?.kind];
}

/**
 * Resolves to the `{sessionId, isStored}` of the ride whose file gives `candidateId`. A deleted id
 * stays refused, so that a late retry cannot restore the ride. A new import therefore takes a
 * successor derived from it, which is the same on every phone.
 */
export async function resolveImportId({ api, outbox }, candidateId) {
  const status =
    findPendingStatus(outbox, candidateId) ?? (await getSessionIdStatus(api, candidateId)).status;
  return status === 'deleted'
    ? resolveImportId({ api, outbox }, deriveUuid('successor', candidateId))
    : { sessionId: candidateId, isStored: status === 'stored' };
}
