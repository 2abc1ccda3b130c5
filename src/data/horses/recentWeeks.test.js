import { buildWeekTotals } from '../../../test/factories/horses';
import { alignWeeks } from './recentWeeks';

const WEEKS = [
  buildWeekTotals({ weekStart: '2026-12-14', isoWeek: 51, sessionCount: 2 }),
  buildWeekTotals({ weekStart: '2026-12-21', isoWeek: 52, sessionCount: 3 }),
];

test('keeps the weeks through Sunday', () => {
  expect(alignWeeks(WEEKS, '2026-12-27')).toEqual(WEEKS);
});

test('starts an empty week 53 on Monday', () => {
  expect(alignWeeks(WEEKS, '2026-12-28')).toMatchObject([
    { isoWeek: 52, sessionCount: 3 },
    { isoWeek: 53, sessionCount: 0 },
  ]);
});
