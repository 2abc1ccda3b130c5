import { getUserStoragePath } from '../runtime/userStorage';

const FORMAT_VERSION = 1;
const RETRY_DELAY_MS = 4000;

const getDirectory = userId => getUserStoragePath(userId, 'recording');

function parseLine(line) {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

/** Skips lines that a kill or a full disk truncated, and lines that a retry wrote twice. */
function parseEvents(text) {
  const events = [];
  for (const event of text.split('\n').map(parseLine)) {
    if (event?.seq > (events.at(-1)?.seq ?? 0)) {
      events.push(event);
    }
  }
  return events;
}

/**
 * Returns the events of the user's unsaved ride, or null. A journal in an unknown format stays on
 * disk untouched.
 */
export async function readJournal({ fileStorage, userId }) {
  const directory = getDirectory(userId);
  for (const name of await fileStorage.listFiles(directory)) {
    const events = parseEvents((await fileStorage.readText(`${directory}/${name}`)) ?? '');
    if (events[0]?.version === FORMAT_VERSION) {
      return events;
    }
  }
  return null;
}

/**
 * Opens one ride's append-only file of JSON lines. `lastSeq` continues an existing file, and
 * `onWrite` is called after each write with whether it succeeded.
 */
export function openJournal({ services, userId, rideId, lastSeq = 0, onWrite }) {
  const { clock, fileStorage } = services;
  const path = `${getDirectory(userId)}/${rideId}.jsonl`;
  let seq = lastSeq;
  let unwrittenText = '';
  let writeQueue = Promise.resolve();
  let isRetryScheduled = false;

  function scheduleRetry() {
    isRetryScheduled = true;
    clock.setTimeout(() => {
      isRetryScheduled = false;
      enqueueOperation(writeBuffer);
    }, RETRY_DELAY_MS);
  }

  async function writeBuffer() {
    const text = unwrittenText;
    if (text === '') {
      return;
    }
    const isWritten = await fileStorage.appendText(path, text).then(
      () => true,
      () => false,
    );
    if (isWritten) {
      unwrittenText = unwrittenText.slice(text.length);
    } else if (!isRetryScheduled) {
      scheduleRetry();
    }
    onWrite(isWritten);
  }

  function enqueueOperation(operation) {
    writeQueue = writeQueue.then(operation, operation);
    return writeQueue;
  }

  return {
    append(event) {
      seq += 1;
      const header = seq === 1 ? { seq, version: FORMAT_VERSION } : { seq };
      // The leading newline separates this line from a truncated one before it.
      unwrittenText += `\n${JSON.stringify({ ...header, ...event })}`;
    },

    /** Writes the appended events. After a failed write they stay buffered and are retried. */
    flush: () => enqueueOperation(writeBuffer),

    remove() {
      unwrittenText = '';
      return enqueueOperation(() => fileStorage.remove(path));
    },
  };
}
