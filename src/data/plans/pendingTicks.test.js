import { buildPlanTick, PLAN_ITEM_ID } from '../../../test/factories/plan';
import { applyPendingTicks } from './pendingTicks';

const SESSION = { id: 'session-1', durationS: 2700, distanceM: 6000 };
const SESSION_ENTRY = {
  kind: 'createSession',
  status: 'pending',
  payload: { body: { ...SESSION, planItemId: PLAN_ITEM_ID, planWeekStart: '2027-01-11' } },
};

test('a pending session ticks its item', () => {
  expect(applyPendingTicks([], [SESSION_ENTRY])).toEqual([buildPlanTick({ session: SESSION })]);
});

test('a rejected session ticks nothing', () => {
  expect(applyPendingTicks([], [{ ...SESSION_ENTRY, status: 'rejected' }])).toEqual([]);
});

test('a pending deletion removes the tick of its session', () => {
  const entry = { kind: 'deleteSession', status: 'pending', payload: { overview: SESSION } };

  expect(applyPendingTicks([buildPlanTick({ session: SESSION })], [entry])).toEqual([]);
});

test('a pending untick applies to its week only', () => {
  const ticks = [buildPlanTick({ weekStart: '2027-01-04' }), buildPlanTick()];
  const payload = { itemId: PLAN_ITEM_ID, weekStart: '2027-01-11', isDone: false };

  const result = applyPendingTicks(ticks, [{ kind: 'setPlanTick', status: 'pending', payload }]);

  expect(result).toMatchObject([{ weekStart: '2027-01-04' }]);
});
