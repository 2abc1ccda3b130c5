/** Returns the oldest entry of each record, unless it is rejected or unreadable. */
export function selectSendableEntries(entries) {
  const firstEntriesByRecordId = new Map();
  for (const entry of entries) {
    if (!firstEntriesByRecordId.has(entry.recordId)) {
      firstEntriesByRecordId.set(entry.recordId, entry);
    }
  }
  return [...firstEntriesByRecordId.values()].filter(entry => entry.status === 'pending');
}

/** Tells whether `entry` changes the record or uploads one of its photos. */
export function belongsToRecord(entry, recordId) {
  return entry.recordId === recordId || entry.payload?.parentRecordId === recordId;
}
