import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { queryKeys } from '../data/queryKeys';
import { buildRoutePreview } from '../data/sessions/buildRoutePreview';
import { resolveImportId } from '../data/sessions/resolveImportId';
import { buildGaitRuns } from '../recording/gaitRuns';
import { GpxError } from './GpxError';
import { importGpxFile } from './importGpx';

// Parsing blocks the thread, so the screen can render and take touches only between files.
const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve));

function buildPreview({ result: { sections, track, ...figures }, ...details }) {
  return {
    ...figures,
    ...details,
    gaitRuns: buildGaitRuns(sections),
    routePreview: buildRoutePreview(track),
  };
}

/**
 * The files of one import. Each of the store's `items` is `{id, file, status, preview?, error?}`.
 * An item goes from `reading` to `ready`, `stored` (in the diary already), `duplicate` (of another
 * item) or `refused`, and from `ready` through `importing` to `imported`. One that `failed` for a
 * cause outside the file can be read again.
 */
export function createImportBatch({ services, userId, api, queryClient, sync }) {
  const store = createStore(() => ({ items: [] }));
  const getItems = () => store.getState().items;
  const setItems = items => store.setState({ items });

  function updateItems(isSelected, changes) {
    setItems(getItems().map(item => (isSelected(item) ? { ...item, ...changes } : item)));
  }

  /** Applies `getChanges` to the items with `status`, one at a time, until none is left. */
  async function processItems(status, getChanges) {
    const findNextItem = () => getItems().find(item => item.status === status);
    for (let item = findNextItem(); item; item = findNextItem()) {
      await yieldToEventLoop();
      const changes = await getChanges(item).catch(error => ({
        status: error instanceof GpxError ? 'refused' : 'failed',
        error,
      }));
      updateItems(({ id }) => id === item.id, changes);
    }
  }

  function measureFile(file, horse) {
    const gaitProfile = queryClient.getQueryData(queryKeys.gaitProfile(horse.id));
    return importGpxFile(file, { userId, gaitProfile, nowMs: services.clock.now() });
  }

  async function previewItem({ file }, horse) {
    const ride = await measureFile(file, horse);
    const { sessionId, isStored } = await resolveImportId(
      { api, outbox: sync.outbox },
      ride.result.id,
    );
    const isListed = getItems().some(
      item => item.sessionId === sessionId && item.status === 'ready',
    );
    const unstoredStatus = isListed ? 'duplicate' : 'ready';
    return { status: isStored ? 'stored' : unstoredStatus, sessionId, preview: buildPreview(ride) };
  }

  /** Reads the file again: a preview holds no track, and the horse may have changed since. */
  async function importItem({ file, sessionId }, { horse, visibility }) {
    const { result, name } = await measureFile(file, horse);
    await sync.sessionActions.createSession({
      ...result,
      id: sessionId,
      horse,
      visibility,
      notes: name ?? '',
      type: 'ride',
      source: 'gps',
      isImported: true,
    });
    return { status: 'imported' };
  }

  const previewItems = horse => processItems('reading', item => previewItem(item, horse));

  return {
    store,

    addFiles(files, horse) {
      const addedItems = files.map(file => ({ id: createUuid(), file, status: 'reading' }));
      setItems([...getItems(), ...addedItems]);
      return previewItems(horse);
    },

    retryFailedItems(horse) {
      updateItems(({ status }) => status === 'failed', { status: 'reading', error: null });
      return previewItems(horse);
    },

    /** `choices` is `{horse, visibility}`. */
    importReadyItems(choices) {
      updateItems(({ status }) => status === 'ready', { status: 'importing' });
      return processItems('importing', item => importItem(item, choices));
    },

    removeItem: itemId => setItems(getItems().filter(({ id }) => id !== itemId)),

    /** Also stops the work after the current file. */
    clearItems: () => setItems([]),
  };
}
