import { createStore } from 'zustand/vanilla';

import { createEntryFiles } from './entryFiles';
import { belongsToRecord } from './entryOrder';

/** Holds the outbox entries, oldest first. Every change reaches the disk before `store`. */
export async function openEntryStore({ fileStorage, userId, kinds }) {
  const files = createEntryFiles({ fileStorage, userId, kinds });
  const restoredEntries = await files.readEntries();
  const store = createStore(() => restoredEntries);
  let lastChange = Promise.resolve();

  const findEntry = entryId => store.getState().find(entry => entry.id === entryId);
  const setEntries = entries => store.setState(entries, true);

  /** Changes run one at a time, so the order on disk is the order of the calls. */
  function serializeChange(applyChange) {
    return (...parameters) => {
      const change = lastChange.then(() => applyChange(...parameters));
      lastChange = change.catch(() => {});
      return change;
    };
  }

  async function replaceEntries(removedEntries, addedEntries = []) {
    // Newest first, so an interrupted removal leaves no edit without its record.
    for (const entry of [...removedEntries].reverse()) {
      await files.removeEntry(entry);
    }
    const keptEntries = store.getState().filter(entry => !removedEntries.includes(entry));
    setEntries([...keptEntries, ...addedEntries]);
  }

  function isSupersededBy(entry, { kind, recordId }) {
    return kinds[kind].deletesRecord
      ? belongsToRecord(entry, recordId)
      : kinds[kind].createsRecord && entry.recordId === recordId;
  }

  async function addEntry({ kind, recordId, payload, photoIds = [] }) {
    if (!kinds[kind] || !recordId) {
      throw new Error(`kind must be declared and recordId set, got ${kind} and ${recordId}`);
    }
    const id = files.createEntryId();
    const addedEntry = { id, kind, recordId, payload, photoIds, status: 'pending', error: null };
    await files.writeEntry(addedEntry);
    const supersededEntries = store.getState().filter(entry => isSupersededBy(entry, addedEntry));
    await replaceEntries(supersededEntries, [addedEntry]);
  }

  async function updateEntry(entryId, changes) {
    if (findEntry(entryId)) {
      const updatedEntry = { ...findEntry(entryId), ...changes };
      await files.writeEntry(updatedEntry);
      setEntries(store.getState().map(entry => (entry.id === entryId ? updatedEntry : entry)));
    }
  }

  /** The upload jobs are written first, so a kill in between repeats work and loses no photo. */
  async function completeEntry(entryId) {
    const entry = findEntry(entryId);
    if (!entry) {
      return;
    }
    const { uploadKind } = kinds[entry.kind];
    for (const photoId of uploadKind ? entry.photoIds : []) {
      await addUploadJob({ kind: uploadKind, photoId, parentRecordId: entry.recordId });
    }
    await replaceEntries([entry]);
  }

  async function addUploadJob({ kind, photoId, parentRecordId = null }) {
    if (!store.getState().some(entry => entry.recordId === photoId)) {
      const payload = { photoId, parentRecordId };
      await addEntry({ kind, recordId: photoId, payload, photoIds: [photoId] });
    }
  }

  async function cancelUploads(cancelledIds) {
    const isCancelled = photoId => cancelledIds.includes(photoId);
    for (const entry of store.getState().filter(({ photoIds }) => photoIds.some(isCancelled))) {
      await (kinds[entry.kind].isUpload
        ? replaceEntries([entry])
        : updateEntry(entry.id, { photoIds: entry.photoIds.filter(id => !isCancelled(id)) }));
    }
  }

  async function discardEntry(entryId) {
    const { kind, recordId } = findEntry(entryId) ?? {};
    const isDiscarded = entry =>
      kinds[kind]?.createsRecord ? belongsToRecord(entry, recordId) : entry.id === entryId;
    await replaceEntries(store.getState().filter(isDiscarded));
  }

  return {
    store,
    findEntry,
    addEntry: serializeChange(addEntry),
    addUploadJob: serializeChange(addUploadJob),
    updateEntry: serializeChange(updateEntry),
    completeEntry: serializeChange(completeEntry),
    cancelUploads: serializeChange(cancelUploads),
    discardEntry: serializeChange(discardEntry),
    waitForChanges: () => lastChange,
  };
}
