export const HORSE_ID = '22222222-2222-4222-8222-222222222222';

const PERMISSIONS_BY_ROLE = {
  owner: ['log_session', 'edit', 'manage_members', 'manage_plan', 'transfer', 'delete'],
  coowner: ['log_session', 'edit', 'manage_members', 'manage_plan', 'leave'],
  rider: ['log_session', 'leave'],
};

/** A `HorseDetail` with the permissions of `role`, which is null for a non-member. */
export const buildHorse = ({ role = 'owner', ...overrides } = {}) => ({
  id: HORSE_ID,
  name: 'Hrafna från Åsgården',
  photo: null,
  sex: 'mare',
  birthYear: 2016,
  registryId: null,
  sire: null,
  dam: null,
  sireSire: null,
  sireDam: null,
  damSire: null,
  damDam: null,
  shoeingIntervalDays: null,
  lastShoeingDate: null,
  shoeingDueDate: null,
  role,
  permissions: PERMISSIONS_BY_ROLE[role] ?? [],
  ...overrides,
});

export const buildWeekTotals = overrides => ({
  weekStart: '2027-01-11',
  isoYear: 2027,
  isoWeek: 2,
  sessionCount: 0,
  distanceM: 0,
  durationS: 0,
  classProgramCount: 0,
  sessionIds: [],
  ...overrides,
});
