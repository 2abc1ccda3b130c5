import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createHorse } from './support/horses';
import {
  createWeekPlan,
  dragRow,
  getPlanRow,
  listStoredItems,
  listStoredTicks,
} from './support/plan';
import { recordRide } from './support/record';

async function launchWithPlan(phone, items) {
  const account = await createAccount();
  await createWeekPlan(account, await createHorse(account), items);
  await phone.launch(account);
  return account;
}

/** Opens next week, whose rows do not depend on the weekday of the test run. */
async function openNextWeek(phone) {
  await phone.openTab('Plan');
  await phone.pressButton('Nästa vecka');
}

const listScheduledReminders = phone =>
  phone.page.evaluate(() => window.preview.services.localNotifications.getScheduled());

test(
  '"Rid nu" ticks the item when the ride is saved',
  { tag: '@acceptance-4' },
  async ({ phone }) => {
    const account = await launchWithPlan(phone);
    await phone.openTab('Plan');

    await phone.pressButton('Rid nu');
    await recordRide(phone);
    await phone.pressButton('Spara ritt');
    await phone.pressButton('Tillbaka');
    await phone.openTab('Plan');

    await expect(phone.getByRole('checkbox', 'Töltpass')).toBeChecked();
    await expect.poll(() => listStoredTicks(account)).toHaveLength(1);
  },
);

test(
  '"Rid nu" ticks the item after a cold start offline',
  { tag: '@acceptance-4' },
  async ({ phone }) => {
    const account = await launchWithPlan(phone);
    await phone.waitUntilCached('weekPlans');
    await phone.waitUntilCached('manage_plan');
    await phone.setOnline(false);
    await phone.restart();
    await phone.openTab('Plan');

    await phone.pressButton('Rid nu');
    await recordRide(phone);
    await phone.pressButton('Spara ritt');
    await phone.pressButton('Tillbaka');
    await phone.openTab('Plan');

    await expect(phone.getByRole('checkbox', 'Töltpass')).toBeChecked();
    expect(await listStoredTicks(account)).toEqual([]);
    await phone.setOnline(true);
    await expect.poll(() => listStoredTicks(account)).toHaveLength(1);
  },
);

test('a groundwork item opens Quick log prefilled', async ({ phone }) => {
  const account = await launchWithPlan(phone, [{ type: 'groundwork', durationMin: 25 }]);
  await phone.openTab('Plan');

  await phone.pressButton('Logga passet');
  await phone.pressButton('Spara pass');

  await expect(phone.getByText('Markarbete · 25 min')).toBeVisible();
  await expect
    .poll(() => listStoredTicks(account))
    .toMatchObject([{ session: { durationS: 1500 } }]);
});

test('a session begun elsewhere offers to tick the matching item', async ({ phone }) => {
  const account = await launchWithPlan(phone);
  await phone.openTab('Record');
  await phone.pressButton('Logga pass');

  await expect(phone.getByRole('switch', 'Bocka av Töltpass')).toBeChecked();
  await phone.pressButton('Spara pass');

  await expect.poll(() => listStoredTicks(account)).toHaveLength(1);
});

test('ticks and unticks made offline reach the server', async ({ phone }) => {
  const account = await launchWithPlan(phone, [{ title: 'Töltpass' }, { title: 'Skrittur' }]);
  const [, secondItem] = await listStoredItems(account);
  await phone.openTab('Plan');
  await phone.getByRole('checkbox', 'Töltpass').click();
  await expect.poll(() => listStoredTicks(account)).toHaveLength(1);

  await phone.setOnline(false);
  await phone.getByRole('checkbox', 'Töltpass').click();
  await phone.getByRole('checkbox', 'Skrittur').click();
  await phone.setOnline(true);

  await expect.poll(() => listStoredTicks(account)).toMatchObject([{ itemId: secondItem.id }]);
});

test('a template fills an empty week', async ({ phone }) => {
  await launchWithPlan(phone, []);
  await phone.openTab('Plan');

  await phone.pressButton('Unghäst, 4 pass · 1 h 30 min');

  await expect(phone.page.getByRole('checkbox')).toHaveCount(4);
});

test('dragging moves an item to another day', async ({ phone }) => {
  const account = await launchWithPlan(phone, [{ day: 0 }]);
  await openNextWeek(phone);

  await dragRow(phone, getPlanRow(phone, 'Töltpass'), getPlanRow(phone, 'Vilodag, Torsdag'));
  await phone.page.mouse.up();

  await expect(getPlanRow(phone, 'Töltpass, Torsdag')).toBeVisible();
  await expect.poll(() => listStoredItems(account)).toMatchObject([{ day: 0 }, { day: 3 }]);
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});

test('dragging reorders the items of a day', async ({ phone }) => {
  const account = await launchWithPlan(phone, [{ day: 0 }, { day: 0, title: 'Stretching' }]);
  await openNextWeek(phone);

  await dragRow(phone, getPlanRow(phone, 'Stretching'), getPlanRow(phone, 'Töltpass'));
  await phone.page.mouse.up();

  await expect
    .poll(async () => (await listStoredItems(account)).slice(2))
    .toMatchObject([
      { day: 0, title: 'Stretching' },
      { day: 0, title: 'Töltpass' },
    ]);
});

test('an item dragged offline returns to its day', async ({ phone }) => {
  await launchWithPlan(phone, [{ day: 0 }]);
  await openNextWeek(phone);
  const item = getPlanRow(phone, 'Töltpass, Måndag');
  await item.waitFor();
  await phone.setOnline(false);
  await item.hover();
  const initialBox = await item.boundingBox();

  await dragRow(phone, item, getPlanRow(phone, 'Vilodag, Torsdag'));
  await phone.page.mouse.up();

  await expect(phone.getByText(phone.t('errors.network'))).toBeVisible();
  await expect.poll(() => item.boundingBox()).toEqual(initialBox);
});

test('tapping a reminder opens the plan of its horse', async ({ phone }) => {
  const account = await createAccount();
  await createHorse(account);
  await createWeekPlan(account, await createHorse(account, { name: 'Stjarna' }));
  await phone.launch(account);
  await expect.poll(() => listScheduledReminders(phone)).not.toEqual([]);
  const [reminder] = await listScheduledReminders(phone);

  await phone.page.evaluate(
    notification => window.preview.services.localNotifications.emitPress(notification),
    reminder,
  );

  await expect(phone.getByRole('radio', 'Stjarna')).toBeChecked();
  await expect(phone.getByRole('button', 'Rid nu')).toBeVisible();
});
