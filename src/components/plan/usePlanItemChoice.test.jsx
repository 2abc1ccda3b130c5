import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { HORSE_ID } from '../../../test/factories/horses';
import {
  buildPlanCalendar,
  buildPlanItem,
  buildPlanTick,
  buildWeekPlan,
  PLAN_ITEM_ID,
} from '../../../test/factories/plan';
import { USER_ID } from '../../../test/factories/users';
import { createQueryClient } from '../../data/queryCache';
import { queryKeys } from '../../data/queryKeys';
import { UserRuntimeContext } from '../../runtime/contexts';
import { usePlanItemChoice } from './usePlanItemChoice';

const SESSION = { horseId: HORSE_ID, date: '2027-01-14', type: 'ride' };
const ITEM_FIELDS = { planItemId: PLAN_ITEM_ID, planWeekStart: '2027-01-11' };
const EMPTY_FIELDS = { planItemId: null, planWeekStart: null };

const queryClient = createQueryClient();

afterAll(() => queryClient.clear());

function renderChoice(options, calendarOverrides) {
  queryClient.setQueryData(queryKeys.planCalendar, buildPlanCalendar(calendarOverrides));
  const userRuntime = { userId: USER_ID, sync: { outbox: { store: createStore(() => []) } } };
  const wrapper = ({ children }) => (
    <UserRuntimeContext value={userRuntime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </UserRuntimeContext>
  );
  return renderHook(() => usePlanItemChoice({ ...SESSION, ...options }), { wrapper }).result;
}

test('selects the item with the same horse, date and type', () => {
  expect(renderChoice().current.sessionFields).toEqual(ITEM_FIELDS);
});

test('selects a preset item of another day', () => {
  const choice = renderChoice({ ...ITEM_FIELDS, date: '2027-01-12' });

  expect(choice.current.sessionFields).toEqual(ITEM_FIELDS);
});

test.each([
  ['another date', { date: '2027-01-13' }, {}],
  ['another type', { type: 'groundwork' }, {}],
  ['a preset item of another horse', { ...ITEM_FIELDS, horseId: 'other-horse' }, {}],
  ['a ticked item', {}, { ticks: [buildPlanTick()] }],
])('offers nothing for %s', (_, options, calendarOverrides) => {
  expect(renderChoice(options, calendarOverrides).current.items).toEqual([]);
});

test('offers the item of another member unselected', () => {
  const weekPlans = [buildWeekPlan({ items: [buildPlanItem({ assigneeId: 'other-user' })] })];

  const choice = renderChoice({}, { weekPlans });

  expect(choice.current).toMatchObject({
    items: [{ id: PLAN_ITEM_ID }],
    sessionFields: EMPTY_FIELDS,
  });
});

test('a declined offer ticks nothing', () => {
  const choice = renderChoice();

  act(() => choice.current.selectItem(null));

  expect(choice.current.sessionFields).toEqual(EMPTY_FIELDS);
});
