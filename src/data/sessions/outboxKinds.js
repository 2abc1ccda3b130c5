import deleteIcon from '@iconify-icons/mdi/delete-outline';
import eyeIcon from '@iconify-icons/mdi/eye-outline';
import horseshoeIcon from '@iconify-icons/mdi/horseshoe';
import pencilIcon from '@iconify-icons/mdi/pencil-outline';

import { defineUploadKind } from '../media/outboxKinds';
import { queryKeys } from '../queryKeys';
import {
  cacheCreatedSession,
  cacheDeletedSession,
  cacheEditedSession,
  cacheUploadedPhoto,
} from './cacheUpdates';
import {
  changeVisibility,
  correctSections,
  createSession,
  deleteSession,
  updateSession,
} from './endpoints';

const EDIT_KEYS = [queryKeys.sessions, queryKeys.feed];
const TOTALS_KEYS = [
  ...EDIT_KEYS,
  queryKeys.horses,
  queryKeys.users,
  queryKeys.plans,
  queryKeys.reminders,
  queryKeys.challenges,
  queryKeys.awards,
];

function createDescriber(titleKey, icon) {
  return ({ overview }, { t, formatters }) => ({
    icon,
    title: t(titleKey),
    subtitle: [
      overview.horse?.name,
      formatters.formatRelativeDate(overview.localDate),
      formatters.formatDuration(overview.durationS),
    ]
      .filter(Boolean)
      .join(' · '),
  });
}

function defineEditKind({ sendEdit, titleKey, icon = pencilIcon }) {
  return {
    send: (api, { overview, body }) => sendEdit(api, overview.id, body),
    updateCache: cacheEditedSession,
    invalidatedKeys: EDIT_KEYS,
    describe: createDescriber(titleKey, icon),
    causeKeysByStatus: { 404: 'sync.causes.sessionDeleted' },
  };
}

export const sessionOutboxKinds = {
  createSession: {
    createsRecord: true,
    uploadKind: 'uploadSessionPhoto',
    send: (api, { body }) => createSession(api, body),
    updateCache: cacheCreatedSession,
    invalidatedKeys: TOTALS_KEYS,
    describe: createDescriber('sync.kinds.createSession', horseshoeIcon),
    causeKeysByStatus: {
      403: 'sync.causes.horseUnavailable',
      404: 'sync.causes.horseUnavailable',
      410: 'sync.causes.sessionDeleted',
    },
    horseRemedy: {
      statuses: [403, 404],
      getHorseId: ({ body }) => body.horseId,
      replaceHorse: (payload, { id, name, photo }) => ({
        ...payload,
        body: { ...payload.body, horseId: id },
        overview: { ...payload.overview, horse: { id, name, photo } },
      }),
    },
  },
  updateSession: {
    ...defineEditKind({ sendEdit: updateSession, titleKey: 'sync.kinds.updateSession' }),
    uploadKind: 'uploadSessionPhoto',
  },
  changeSessionVisibility: defineEditKind({
    sendEdit: changeVisibility,
    titleKey: 'sync.kinds.changeSessionVisibility',
    icon: eyeIcon,
  }),
  correctSections: defineEditKind({
    sendEdit: correctSections,
    titleKey: 'sync.kinds.correctSections',
  }),
  deleteSession: {
    deletesRecord: true,
    send: (api, { overview }) => deleteSession(api, overview.id),
    updateCache: cacheDeletedSession,
    invalidatedKeys: TOTALS_KEYS,
    describe: createDescriber('sync.kinds.deleteSession', deleteIcon),
  },
  uploadSessionPhoto: defineUploadKind({
    titleKey: 'sync.kinds.uploadSessionPhoto',
    updateCache: cacheUploadedPhoto,
    invalidatedKeys: EDIT_KEYS,
  }),
};
