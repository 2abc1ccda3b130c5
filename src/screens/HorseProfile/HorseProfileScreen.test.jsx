import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorReply } from '../../../test/createFakeApi';
import { buildHorse, buildWeekTotals, HORSE_ID } from '../../../test/factories/horses';
import { renderHorseProfile } from '../../../test/renderHorseProfile';

const UPDATE_ROUTE = `PATCH /horses/${HORSE_ID}`;
const SHOEING = {
  shoeingIntervalDays: 49,
  lastShoeingDate: '2026-12-08',
  shoeingDueDate: '2027-01-26',
};

test('offers a non-member no action', async () => {
  await renderHorseProfile({ horse: buildHorse({ role: null }) });

  await screen.findByText('Inga av Hrafnas pass delas med dig.');
  expect(screen.queryByRole('button', { name: /Redigera|Fler val|Logga pass/ })).toBeNull();
});

test('removes an action after a 403', async () => {
  const { fakeApi, pressButton } = await renderHorseProfile({ horse: buildHorse(SHOEING) });
  fakeApi.handlers[UPDATE_ROUTE] = buildErrorReply(403, 'forbidden');
  fakeApi.handlers['GET /horses'] = { items: [buildHorse({ ...SHOEING, role: 'rider' })] };

  await pressButton('Skodd i dag');

  await waitFor(() => expect(screen.queryByText('Skodd i dag')).not.toBeOnTheScreen());
});

test('restores the previous shoeing date on undo', async () => {
  const horse = buildHorse(SHOEING);
  const { fakeApi, pressButton } = await renderHorseProfile({
    horse,
    handlers: { [UPDATE_ROUTE]: ({ body }) => Object.assign(horse, body) },
  });
  await pressButton('Skodd i dag');
  await screen.findByRole('button', { name: 'Ångra skoningen', busy: false });

  await pressButton('Ångra skoningen');

  await screen.findByRole('button', { name: 'Skodd i dag', busy: false });
  expect(fakeApi.getRequests(UPDATE_ROUTE).map(({ body }) => body.lastShoeingDate)).toEqual([
    '2027-01-14',
    '2026-12-08',
  ]);
});

test('shows the totals of a pressed week', async () => {
  const weeks = [
    buildWeekTotals({ weekStart: '2027-01-04', isoWeek: 1, sessionCount: 3 }),
    buildWeekTotals(),
  ];
  const { user } = await renderHorseProfile({
    handlers: { [`GET /horses/${HORSE_ID}/weekly-statistics`]: { weeks } },
  });

  await user.press(await screen.findByRole('radio', { name: /^Vecka 1,/ }));

  expect(screen.getByRole('radio', { name: 'Pass 3' })).toBeOnTheScreen();
});

test('shows tagged kilometres of a horse with an empty diary', async () => {
  const weeks = [buildWeekTotals({ sessionCount: 0, distanceM: 7200 })];
  await renderHorseProfile({
    handlers: { [`GET /horses/${HORSE_ID}/weekly-statistics`]: { weeks } },
  });

  await screen.findByText('Inga pass än');

  expect(await screen.findByRole('radio', { name: 'Sträcka 7,2 km' })).toBeOnTheScreen();
});
