import { HORSE_ID } from '../../../test/factories/horses';
import { buildPlanCalendar, buildPlanTick, buildWeekPlan } from '../../../test/factories/plan';
import { selectPlanWeek } from './planCalendar';

const selectWeek = (calendar, weekStart) =>
  selectPlanWeek(calendar, { horseId: HORSE_ID, weekStart });

test('repeats the plan unticked in a later week', () => {
  const calendar = buildPlanCalendar({ ticks: [buildPlanTick()] });

  expect(selectWeek(calendar, '2027-01-18').items).toMatchObject([
    { title: 'Töltpass', date: '2027-01-21', isDone: false },
  ]);
});

test.each([
  ['2027-01-04', null],
  ['2027-01-18', 'first'],
  ['2027-01-25', 'second'],
])('week %s has revision %s', (weekStart, expectedRevision) => {
  const weekPlans = [
    buildWeekPlan({ weekStart: '2027-01-11', revision: 'first' }),
    buildWeekPlan({ weekStart: '2027-01-18', revision: 'other', horseId: 'other-horse' }),
    buildWeekPlan({ weekStart: '2027-01-25', revision: 'second' }),
  ];

  expect(selectWeek(buildPlanCalendar({ weekPlans }), weekStart).revision).toBe(expectedRevision);
});
