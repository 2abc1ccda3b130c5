import { buildGaitRuns } from '../../recording/gaitRuns';
import { belongsToRecord } from '../../sync/entryOrder';
import { addLocalUri } from '../../sync/openPhotoStore';
import { matchesFilters } from './diaryFilters';

/** @returns {import('../schema').SessionDetail} */
function buildCreatedSession({ body, overview, companions, routePreview }, rider) {
  const { sections = [] } = body;
  return {
    id: body.id,
    rider,
    horse: overview.horse,
    type: body.type,
    source: body.source,
    visibility: body.visibility,
    startedAt: body.startedAt,
    localDate: body.localDate,
    durationS: body.durationS,
    distanceM: body.distanceM,
    notes: body.notes ?? '',
    isImported: body.isImported ?? false,
    classProgramId: body.classProgramId ?? null,
    programRuns: body.programRuns ?? [],
    photos: [],
    photoIds: body.photoIds,
    companions,
    sections,
    gaitRuns: buildGaitRuns(sections),
    routePreview,
  };
}

function applyCorrections(session, { body, gaitRuns }) {
  const sections = session.sections && correctSectionLabels(session.sections, body.sections);
  return { ...session, gaitRuns, ...(sections && { sections }) };
}

export function correctSectionLabels(sections, corrections) {
  const correctionsByIndex = new Map(corrections.map(correction => [correction.idx, correction]));
  return sections.map(section =>
    correctionsByIndex.has(section.idx)
      ? { ...section, ...correctionsByIndex.get(section.idx), userCorrected: true }
      : section,
  );
}

// Each is idempotent, as the server may have applied a request whose response was lost.
const EDIT_REDUCERS = {
  updateSession: (session, { body, companions }) => ({
    ...session,
    notes: body.notes ?? session.notes,
    ...(body.photoIds && { photoIds: body.photoIds }),
    ...(companions && { companions }),
  }),
  changeSessionVisibility: (session, { body }) => ({ ...session, ...body }),
  correctSections: applyCorrections,
  deleteSession: () => undefined,
};

function applyEntry(session, { kind, payload }, rider) {
  if (kind === 'createSession') {
    return buildCreatedSession(payload, rider);
  }
  return session && EDIT_REDUCERS[kind] ? EDIT_REDUCERS[kind](session, payload) : session;
}

/** A summary has no `photoIds`, so its photos are the uploaded ones and then the upload jobs. */
function listPhotos(session, entries, localUris) {
  const photoIds = session.photoIds ?? [
    ...session.photos.map(photo => photo.id),
    ...entries.flatMap(entry => entry.photoIds),
  ];
  return [...new Set(photoIds)]
    .map(id => addLocalUri(session.photos.find(photo => photo.id === id) ?? { id }, localUris))
    .filter(photo => photo.url || entries.some(entry => entry.photoIds.includes(photo.id)));
}

function getSyncStatus(entries) {
  if (entries.length === 0) {
    return 'synced';
  }
  return entries.some(entry => entry.status === 'rejected') ? 'rejected' : 'pending';
}

/**
 * Returns the session as it will be once the outbox is sent, with its `syncStatus`, or undefined.
 * `localState` is `{entries, localUris, rider}`, and `serverSession` may be undefined.
 */
export function overlaySession(sessionId, serverSession, { entries, localUris, rider }) {
  const sessionEntries = entries.filter(entry => belongsToRecord(entry, sessionId));
  const session = sessionEntries.reduce(
    (current, entry) => applyEntry(current, entry, rider),
    serverSession,
  );
  return (
    session && {
      ...session,
      photos: listPhotos(session, sessionEntries, localUris),
      syncStatus: getSyncStatus(sessionEntries),
    }
  );
}

/** The server's diary order: newest first, then by descending id. */
export function compareSessions(first, second) {
  const differenceMs = Date.parse(second.startedAt) - Date.parse(first.startedAt);
  return differenceMs || (first.id < second.id ? 1 : -1);
}

/** Overlays a diary. A session with unsent work is listed if it matches `filters`. */
export function overlayDiary(serverSessions, filters, localState) {
  const isListed = session => session.syncStatus === 'synced' || matchesFilters(session, filters);
  const sessionsById = new Map(serverSessions.map(session => [session.id, session]));
  const createdIds = localState.entries
    .filter(entry => entry.kind === 'createSession')
    .map(entry => entry.recordId);
  return [...new Set([...sessionsById.keys(), ...createdIds])]
    .map(id => overlaySession(id, sessionsById.get(id), localState))
    .filter(session => session && isListed(session))
    .sort(compareSessions);
}
