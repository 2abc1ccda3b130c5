import { focusManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { isTransientError } from '../data/ApiError';
import { refetchIfForbidden } from '../data/queryCache';
import { createSender } from './createSender';
import { selectSendableEntries } from './entryOrder';
import { openEntryStore } from './openEntryStore';

/**
 * Opens one user's durable queue of writes and starts sending it. `docs/sync.md` describes `kinds`.
 * `store` holds the entries, and `sendingStore` the ids of those with a request in flight.
 */
export async function openOutbox({ services, userId, api, queryClient, photoStore, kinds }) {
  const { clock, fileStorage, networkStatus } = services;
  const entryStore = await openEntryStore({ fileStorage, userId, kinds });
  const sendingStore = createStore(() => []);
  let isDisposed = false;

  // After a sign-out the response is ignored, and the next sign-in repeats the request.
  const isAwaitingResponse = entry => !isDisposed && entryStore.findEntry(entry.id) === entry;

  async function confirmEntry(entry, result) {
    const { updateCache, invalidatedKeys = [] } = kinds[entry.kind];
    try {
      // The cache gets the change before the entry is removed, so screens always have one of them.
      await updateCache?.(queryClient, entry.payload, result);
    } catch (error) {
      // The refetch below repairs the cache, and the record's later entries must not be blocked.
      console.error(`updateCache failed for kind ${entry.kind}`, error);
    }
    await entryStore.completeEntry(entry.id);
    invalidatedKeys.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
  }

  async function handleFailure(entry, error) {
    if (isTransientError(error)) {
      throw error;
    }
    const { status, code, message, details } = error;
    await entryStore.updateEntry(entry.id, {
      status: 'rejected',
      error: { status, code, message, details },
    });
    refetchIfForbidden(queryClient, error);
  }

  const sendRequest = async ({ kind, payload }) => kinds[kind].send(api, payload, { photoStore });

  async function deliverEntry(entry) {
    sendingStore.setState(ids => [...ids, entry.id], true);
    try {
      await sendRequest(entry).then(
        result => isAwaitingResponse(entry) && confirmEntry(entry, result),
        error => isAwaitingResponse(entry) && handleFailure(entry, error),
      );
    } finally {
      sendingStore.setState(ids => ids.filter(id => id !== entry.id), true);
    }
  }

  function createFilteredSender(isHandled) {
    const getSendableEntries = () =>
      !isDisposed && networkStatus.isOnline()
        ? selectSendableEntries(entryStore.store.getState()).filter(isHandled)
        : [];
    return createSender({ clock, getSendableEntries, deliverEntry });
  }

  // Uploads have a sender of their own, so a session never waits for a photo.
  const senders = [
    createFilteredSender(entry => !kinds[entry.kind].isUpload),
    createFilteredSender(entry => kinds[entry.kind].isUpload),
  ];
  const sendNow = () => senders.forEach(sender => sender.resetBackoffs());
  const subscriptions = [
    entryStore.store.subscribe(() => senders.forEach(sender => sender.sendNextEntry())),
    networkStatus.subscribe(sendNow),
    focusManager.subscribe(sendNow),
  ];
  sendNow();

  return {
    store: entryStore.store,
    sendingStore,
    kinds,
    /** Stores `{kind, recordId, payload, photoIds?}`. Resolves once it is on disk. */
    enqueue: entryStore.addEntry,
    /** Stores an upload job, `{kind, photoId}`, for a photo that the server has attached. */
    enqueueUpload: entryStore.addUploadJob,
    /** Stops unsent photos from being uploaded, by their ids. */
    cancelUploads: entryStore.cancelUploads,
    /** Sends the pending entries without waiting for their backoff. */
    sendNow,
    /** Makes a rejected entry pending again, with its own or a corrected `payload`. */
    retryEntry: (entryId, payload) =>
      entryStore.updateEntry(entryId, { payload, status: 'pending', error: null }),
    /** Removes an entry. One that creates a record takes the record's later entries with it. */
    discardEntry: entryStore.discardEntry,

    async dispose() {
      isDisposed = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      senders.forEach(sender => sender.cancelRetry());
      await entryStore.waitForChanges();
    },
  };
}
