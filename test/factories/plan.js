import { HORSE_ID } from './horses';

export const PLAN_ITEM_ID = '77777777-7777-4777-8777-777777777777';

/** A ride on Thursday, the weekday of the fake clock. */
export const buildPlanItem = overrides => ({
  id: PLAN_ITEM_ID,
  day: 3,
  title: 'Töltpass',
  type: 'ride',
  durationMin: 40,
  assigneeId: null,
  assigneeName: null,
  ...overrides,
});

export const buildWeekPlan = overrides => ({
  horseId: HORSE_ID,
  weekStart: '2027-01-11',
  revision: 'revision-1',
  template: null,
  items: [buildPlanItem()],
  ...overrides,
});

export const buildPlanTick = overrides => ({
  itemId: PLAN_ITEM_ID,
  weekStart: '2027-01-11',
  session: null,
  ...overrides,
});

export const buildPlanCalendar = overrides => ({
  firstWeekStart: '2026-12-14',
  weekPlans: [buildWeekPlan()],
  ticks: [],
  ...overrides,
});

export const buildReminder = overrides => ({
  id: 'plan:2027-01-15',
  date: '2027-01-15',
  fireAt: '2027-01-15T07:00:00Z',
  title: 'Dagens pass med Hrafna',
  body: 'Töltpass, 40 min',
  url: `hovtakt://plan?horseId=${HORSE_ID}`,
  planItemIds: [PLAN_ITEM_ID],
  ...overrides,
});
