import { act, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildErrorReply, NETWORK_FAILURE } from '../../../test/createFakeApi';
import { buildHorse, HORSE_ID } from '../../../test/factories/horses';
import {
  buildPlanCalendar,
  buildPlanItem,
  buildWeekPlan,
  PLAN_ITEM_ID,
} from '../../../test/factories/plan';
import { renderApp } from '../../../test/renderApp';

const PUT_PLAN = `PUT /horses/${HORSE_ID}/plans/2027-01-11`;
const POST_TICK = `POST /plan-items/${PLAN_ITEM_ID}/tick`;

// Auto-scrolling during a drag subscribes to the native view tag, which the test renderer lacks.
beforeAll(() => {
  jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
});

async function renderPlan({ role, handlers } = {}) {
  const app = await renderApp({
    path: 'plan',
    handlers: {
      'GET /horses': { items: [buildHorse({ role })] },
      'GET /plans': buildPlanCalendar(),
      [PUT_PLAN]: buildPlanCalendar(),
      ...handlers,
    },
  });
  await screen.findByText('Töltpass');
  const pressButton = async name => app.user.press(await screen.findByRole('button', { name }));
  const getSentItems = () => app.fakeApi.getRequests(PUT_PLAN).at(-1).body.items;
  return { ...app, pressButton, getSentItems };
}

test('a fellow rider can start a ride but cannot tick or add', async () => {
  await renderPlan({ role: 'rider' });

  expect(screen.getByRole('button', { name: 'Rid nu' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Lägg till pass' })).toBeNull();
});

test('a confirmed tick stays when the connection drops before the refetch', async () => {
  const { fakeApi, user, userRuntime } = await renderPlan({ handlers: { [POST_TICK]: null } });
  fakeApi.handlers['GET /plans'] = NETWORK_FAILURE;

  await user.press(screen.getByRole('checkbox', { name: 'Töltpass' }));
  await waitFor(() => expect(fakeApi.getRequests(POST_TICK)).toHaveLength(1));
  await waitFor(() => expect(userRuntime.sync.outbox.store.getState()).toEqual([]));

  expect(screen.getByRole('checkbox', { name: 'Töltpass' })).toBeChecked();
});

describe('a tick refused with 403', () => {
  async function renderRefusedTick({ nextRole = 'coowner' } = {}) {
    const app = await renderPlan({ handlers: { [POST_TICK]: buildErrorReply(403, 'forbidden') } });
    app.fakeApi.handlers['GET /horses'] = { items: [buildHorse({ role: nextRole })] };
    await app.user.press(screen.getByRole('checkbox', { name: 'Töltpass' }));
    return app;
  }

  test('is explained by the name of its item', async () => {
    await renderRefusedTick();

    expect(await screen.findByText('”Töltpass” kunde inte bockas av.')).toBeOnTheScreen();
  });

  test('removes the checkbox', async () => {
    await renderRefusedTick({ nextRole: 'rider' });

    await waitFor(() => expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen());
  });

  test('does not block a tick in another week', async () => {
    const { fakeApi, user, pressButton } = await renderRefusedTick();
    await pressButton('Nästa vecka');

    await user.press(screen.getByRole('checkbox', { name: 'Töltpass' }));

    await waitFor(() => expect(fakeApi.getRequests(POST_TICK)).toHaveLength(2));
  });
});

test('a week that begins offline repeats the plan unticked', async () => {
  const { services, user } = await renderPlan();
  await user.press(screen.getByRole('checkbox', { name: 'Töltpass' }));

  await act(async () => {
    services.clock.setSystemTime(Date.parse('2027-01-18T09:00:00+01:00'));
    services.clock.advance(60_000);
  });

  expect(screen.getByRole('heading', { name: 'Vecka 3' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Töltpass' })).not.toBeChecked();
});

test('the menu moves an item without dragging', async () => {
  const { pressButton, getSentItems } = await renderPlan();

  await pressButton(/^Töltpass,/);
  await pressButton('Flytta till fredag');

  await waitFor(() => expect(getSentItems()).toMatchObject([{ title: 'Töltpass', day: 4 }]));
});

test('a new item without a name is named after its type', async () => {
  const { user, pressButton, getSentItems } = await renderPlan();

  await pressButton('Vilodag, Fredag 15 januari');
  await user.press(screen.getByRole('radio', { name: 'Markarbete' }));
  await pressButton('Spara');

  await waitFor(() => expect(getSentItems()[1]).toMatchObject({ title: 'Markarbete', day: 4 }));
});

test('a duration of 0 is refused at the field', async () => {
  const { user, pressButton } = await renderPlan();

  await pressButton('Lägg till pass');
  await user.paste(screen.getByLabelText('Tid'), '0');
  await pressButton('Spara');

  expect(await screen.findByText(/^Ange ett värde mellan 1 och/)).toBeOnTheScreen();
});

test('a save after a conflict keeps both the typed item and the concurrent change', async () => {
  const { fakeApi, user, pressButton, getSentItems } = await renderPlan({
    handlers: { [PUT_PLAN]: buildErrorReply(409, 'plan_changed') },
  });
  const weekPlans = [buildWeekPlan({ items: [buildPlanItem({ title: 'Dressyr' })] })];
  fakeApi.handlers['GET /plans'] = buildPlanCalendar({ weekPlans });
  await pressButton('Lägg till pass');
  await user.paste(screen.getByLabelText('Namn'), 'Skrittur');
  await pressButton('Spara');
  await screen.findByText('Dressyr', { includeHiddenElements: true });

  await pressButton('Spara');

  await waitFor(() =>
    expect(getSentItems().map(item => item.title)).toEqual(['Dressyr', 'Skrittur']),
  );
});
