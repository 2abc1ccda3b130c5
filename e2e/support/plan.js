import { randomUUID } from 'node:crypto';

import { countDaysBetween, getWeekStart } from '../../src/i18n/dates';

const getToday = () => new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Stockholm' });

/** Plans the current week of a horse that has no plan. An item defaults to a ride today. */
export function createWeekPlan(account, horse, items = [{}]) {
  const weekStart = getWeekStart(getToday());
  const day = countDaysBetween(weekStart, getToday());
  const defaults = { day, title: 'Töltpass', type: 'ride', durationMin: 40 };
  return account.api.put(`/horses/${horse.id}/plans/${weekStart}`, {
    baseRevision: null,
    items: items.map(item => ({ id: randomUUID(), ...defaults, ...item })),
  });
}

export const listStoredTicks = async account => (await account.api.get('/plans')).ticks;

export const listStoredItems = async account =>
  (await account.api.get('/plans')).weekPlans.flatMap(weekPlan => weekPlan.items);

/** Matches the button of an item or a rest day by the start of its label. */
export const getPlanRow = (phone, labelStart) =>
  phone.page.getByRole('button', { name: new RegExp(`^${labelStart}`) });

/** Holds `source` until it lifts and moves it over `target`, without releasing it. */
export async function dragRow({ page }, source, target) {
  // The grid ignores touches until it has measured its rows and positioned them absolutely.
  await page.waitForFunction(
    element => element.closest('[style*="position: absolute"][style*="z-index"][style*="top"]'),
    await source.elementHandle(),
  );
  await source.hover();
  const [from, to] = [await source.boundingBox(), await target.boundingBox()];
  await page.mouse.down();
  await page.waitForFunction(
    ([element, width]) => element.getBoundingClientRect().width > width,
    [await source.elementHandle(), from.width + 1],
  );
  const directionY = Math.sign(to.y - from.y);
  const targetY = to.y + to.height / 2 + (directionY * (to.height - from.height)) / 2;
  await page.mouse.move(from.x + from.width / 2, targetY, { steps: 20 });
}
