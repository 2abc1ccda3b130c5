import { v4 as createUuid } from 'uuid';

import { getUserStoragePath } from '../runtime/userStorage';

const FORMAT_VERSION = 1;
const SEQUENCE_DIGIT_COUNT = 10;

/**
 * Stores each outbox entry in a file of its own, so a damaged file affects one entry.
 * An entry's id is its file name, which sorts in order of creation whatever the clock says.
 */
export function createEntryFiles({ fileStorage, userId, kinds }) {
  const directory = getUserStoragePath(userId, 'outbox');
  let lastSequence = 0;

  async function parseEntry(id) {
    const { formatVersion, ...entry } = JSON.parse(
      await fileStorage.readText(`${directory}/${id}`),
    );
    if (formatVersion !== FORMAT_VERSION || !kinds[entry.kind]) {
      throw new Error(`Unsupported formatVersion ${formatVersion} or kind ${entry.kind} in ${id}`);
    }
    return { ...entry, id };
  }

  const readEntry = id => parseEntry(id).catch(() => ({ id, status: 'unreadable', photoIds: [] }));

  return {
    /** Returns the entries, oldest first. One that cannot be used has the status `unreadable`. */
    async readEntries() {
      const ids = (await fileStorage.listFiles(directory))
        .filter(name => /^\d+-.+\.json$/.test(name))
        .sort();
      lastSequence = Number.parseInt(ids.at(-1) ?? '0', 10);
      return Promise.all(ids.map(readEntry));
    },

    createEntryId() {
      lastSequence += 1;
      return `${String(lastSequence).padStart(SEQUENCE_DIGIT_COUNT, '0')}-${createUuid()}.json`;
    },

    writeEntry: ({ id, ...entry }) =>
      fileStorage.writeText(
        `${directory}/${id}`,
        JSON.stringify({ formatVersion: FORMAT_VERSION, ...entry }),
      ),

    removeEntry: ({ id }) => fileStorage.remove(`${directory}/${id}`),
  };
}
