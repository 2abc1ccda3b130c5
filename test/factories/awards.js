export const buildAward = overrides => ({
  id: 'a3a2d000-0000-4000-8000-000000000001',
  kind: 'sessions_1',
  metric: 'sessionCount',
  threshold: 1,
  tier: 'bronze',
  reachedAt: '2027-01-14T09:00:00Z',
  isShared: false,
  ...overrides,
});
