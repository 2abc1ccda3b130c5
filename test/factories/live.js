export const LIVE_SESSION_ID = '5e551011-0000-4000-8000-000000000001';

export const buildLivePosition = overrides => ({
  lat: 59.92,
  lng: 17.53,
  t: 1000,
  ageMs: 0,
  isPaused: false,
  isStationary: false,
  standstillS: 0,
  distanceM: 4200,
  durationS: 1500,
  ...overrides,
});

export const buildLiveShare = overrides => ({
  sessionId: LIVE_SESSION_ID,
  rider: { id: 'maja', displayName: 'Maja Åkesson', photo: null, stable: null },
  startedAt: '2027-01-14T07:00:00Z',
  alert: null,
  position: buildLivePosition(),
  silenceMs: 0,
  endReason: null,
  ...overrides,
});
