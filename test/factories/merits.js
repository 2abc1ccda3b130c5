export const buildResult = overrides => ({
  id: '44444444-4444-4444-8444-444444444444',
  event: 'Vintertölten',
  date: '2026-12-12',
  discipline: 'T3',
  round: 'preliminary',
  score: 6.43,
  ...overrides,
});
