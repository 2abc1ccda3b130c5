import { HORSE_ID } from './horses';
import { buildUser } from './users';

export const SESSION_ID = '55555555-5555-4555-8555-555555555555';

const HORSE = { id: HORSE_ID, name: 'Hrafna', photo: null };

/** The argument of `createSession`. */
export const buildSessionInput = overrides => ({
  id: SESSION_ID,
  horse: HORSE,
  type: 'ride',
  source: 'manual',
  visibility: 'followers',
  startedAt: '2027-01-14T06:00:00Z',
  localDate: '2027-01-14',
  durationS: 2700,
  distanceM: 6000,
  notes: '',
  ...overrides,
});

export const buildSessionSummary = overrides => ({
  ...buildSessionInput(),
  rider: buildUser(),
  isImported: false,
  classProgramId: null,
  photos: [],
  gaitRuns: [],
  routePreview: null,
  ...overrides,
});

export const buildSession = overrides => ({
  ...buildSessionSummary(),
  photoIds: [],
  companions: [],
  sections: [],
  programRuns: [],
  ...overrides,
});
