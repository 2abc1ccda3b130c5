import { getUserStoragePath } from '../runtime/userStorage';

const FORMAT_VERSION = 1;
const INITIAL_STATE = {
  contacts: [],
  isEnabled: false,
  /** The ride whose share has been started and not ended. */
  sessionId: null,
  revision: 0,
};

/** Writes run in order, so a share is stored as ended only after its End is in the outbox. */
export async function openShareStorage({ services: { keyValueStorage }, userId, outbox }) {
  const key = getUserStoragePath(userId, 'liveShare');
  const reportFailure = error => console.warn(`Storage of ${key} failed: ${error.message}`);
  const record = await keyValueStorage.getItem(key).then(JSON.parse).catch(reportFailure);
  let lastWrite = Promise.resolve();

  function queueWrite(write) {
    lastWrite = lastWrite.then(write).catch(reportFailure);
  }

  return {
    restoredState: record?.formatVersion === FORMAT_VERSION ? record.state : INITIAL_STATE,

    writeState({ contacts, isEnabled, sessionId, revision }) {
      const state = { contacts, isEnabled, sessionId, revision };
      const json = JSON.stringify({ formatVersion: FORMAT_VERSION, state });
      queueWrite(() => keyValueStorage.setItem(key, json));
    },

    /** The End has a record of its own, so deleting or rejecting the session cannot hold it back. */
    enqueueEnd(payload) {
      const recordId = `liveShare:${payload.sessionId}`;
      queueWrite(() => outbox.enqueue({ kind: 'endLiveShare', recordId, payload }));
    },

    waitForWrites: () => lastWrite,
  };
}
