const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

const calculateRetryDelayMs = failureCount =>
  Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);

/**
 * Passes the entries of `getSendableEntries()` to `deliverEntry`, one at a time. An entry whose
 * delivery throws gets a backoff of its own, so it delays no other entry.
 */
export function createSender({ clock, getSendableEntries, deliverEntry }) {
  let backoffsByEntry = new WeakMap();
  let isSending = false;
  let retryTimer;

  const getBackoff = entry => backoffsByEntry.get(entry) ?? { failureCount: 0, dueMs: 0 };
  const cancelRetry = () => clock.clearTimeout(retryTimer);

  async function sendEntry(entry) {
    isSending = true;
    try {
      await deliverEntry(entry);
    } catch {
      const failureCount = getBackoff(entry).failureCount + 1;
      const dueMs = clock.getMonotonicMs() + calculateRetryDelayMs(failureCount);
      backoffsByEntry.set(entry, { failureCount, dueMs });
    }
    isSending = false;
    sendNextEntry();
  }

  function sendNextEntry() {
    cancelRetry();
    const entries = isSending ? [] : getSendableEntries();
    const nowMs = clock.getMonotonicMs();
    // Fewest failures first: otherwise entries that keep timing out would starve the later ones.
    const [dueEntry] = entries
      .filter(entry => getBackoff(entry).dueMs <= nowMs)
      .sort((first, second) => getBackoff(first).failureCount - getBackoff(second).failureCount);
    if (dueEntry) {
      sendEntry(dueEntry);
    } else if (entries.length > 0) {
      const dueMs = Math.min(...entries.map(entry => getBackoff(entry).dueMs));
      retryTimer = clock.setTimeout(sendNextEntry, dueMs - nowMs);
    }
  }

  function resetBackoffs() {
    backoffsByEntry = new WeakMap();
    sendNextEntry();
  }

  return { sendNextEntry, resetBackoffs, cancelRetry };
}
