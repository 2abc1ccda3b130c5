import { v4 as createUuid } from 'uuid';

import { toLocalDate } from '../../i18n/dates';
import { buildGaitRuns } from '../../recording/gaitRuns';
import { selectLocalPhotoIds } from '../../sync/openPhotoStore';
import fieldLimits from '../fieldLimits.json';
import { buildRoutePreview } from './buildRoutePreview';
import { correctSectionLabels } from './pendingSessions';

const getIds = items => items?.map(item => item.id);

/** What the sync queue and the weekly statistics need to know about an entry's session. */
function buildOverview({ id, horse, localDate, durationS, distanceM, programRuns = [] }) {
  return {
    id,
    horse: horse && { id: horse.id, name: horse.name, photo: horse.photo },
    localDate,
    durationS,
    distanceM,
    classProgramCount: programRuns.filter(run => run.isCompleted).length,
  };
}

/** Keeps the attached photos that the form could not show: another phone is still uploading them. */
function mergePhotoIds(session, photos) {
  const knownIds = getIds([...session.photos, ...photos]);
  const hiddenIds = (session.photoIds ?? []).filter(id => !knownIds.includes(id));
  return [...getIds(photos), ...hiddenIds].slice(0, fieldLimits.SessionUpdate.photoIds.maxItems);
}

/** The writes to sessions. Each resolves once it is in the outbox, and rejects if storage fails. */
export function createSessionActions({ outbox, photoStore, sessionDefaults }) {
  function enqueueChange(kind, session, { photos = [], ...payload }) {
    return outbox.enqueue({
      kind,
      recordId: session.id,
      payload: { ...payload, overview: buildOverview(session) },
      photoIds: selectLocalPhotoIds(photos, photoStore),
    });
  }

  return {
    /** Takes the fields of `POST /sessions`, with objects in place of ids. Resolves to the id. */
    async createSession({ id = createUuid(), horse, companions = [], photos = [], ...fields }) {
      const body = {
        ...fields,
        id,
        localDate: fields.localDate ?? toLocalDate(fields.startedAt),
        horseId: horse.id,
        companionIds: getIds(companions),
        photoIds: getIds(photos),
      };
      const routePreview = buildRoutePreview(body.track);
      const payload = { body, companions, photos, routePreview };
      await enqueueChange('createSession', { ...body, horse }, payload);
      sessionDefaults.rememberSession(body);
      return id;
    },

    /** Changes those of `notes`, `photos` and `companions` that are given. */
    async updateSession(session, { notes, photos, companions }) {
      const photoIds = photos && mergePhotoIds(session, photos);
      const body = { notes, photoIds, companionIds: getIds(companions) };
      await enqueueChange('updateSession', session, { body, companions, photos });
      if (photoIds) {
        await outbox.cancelUploads(getIds(session.photos).filter(id => !photoIds.includes(id)));
      }
    },

    changeVisibility: (session, visibility) =>
      enqueueChange('changeSessionVisibility', session, { body: { visibility } }),

    /** @param {import('../schema').SectionCorrection[]} corrections */
    correctSections(session, corrections) {
      // A diary row has no sections to derive its gait runs from.
      const gaitRuns = buildGaitRuns(correctSectionLabels(session.sections, corrections));
      const payload = { body: { sections: corrections }, gaitRuns };
      return enqueueChange('correctSections', session, payload);
    },

    deleteSession: session => enqueueChange('deleteSession', session, {}),
  };
}
