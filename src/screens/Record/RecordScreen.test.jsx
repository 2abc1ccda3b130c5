import { screen } from '@testing-library/react-native';

import { createFakeGeolocation } from '../../../dev/fakes/geolocation';
import { createFakeFileStorage } from '../../../dev/fakes/storage';
import { buildHorse, HORSE_ID } from '../../../test/factories/horses';
import { buildPlanCalendar, PLAN_ITEM_ID } from '../../../test/factories/plan';
import { buildUser, USER_ID } from '../../../test/factories/users';
import { createRecorderHarness } from '../../../test/recording/createRecorderHarness';
import { renderRideApp } from '../../../test/recording/renderRideApp';

const SECOND_HORSE_ID = '33333333-3333-4333-8333-333333333333';
const PLANNED_RIDE_PATH = `record?horseId=${SECOND_HORSE_ID}&planItemId=${PLAN_ITEM_ID}&planWeekStart=2027-01-11`;
const horses = [buildHorse(), buildHorse({ id: SECOND_HORSE_ID, name: 'Glói' })];

async function startWithPermission(permission) {
  const app = await renderRideApp();
  app.services.geolocation.setPermission(permission);
  await app.pressButton('Starta');
  return app;
}

async function launchAfterAppKill() {
  const harness = createRecorderHarness({ userId: USER_ID });
  await harness.recorder.start({ horseId: HORSE_ID, companions: [], visibility: 'private' });
  await harness.simulateRiding({ durationS: 20 });
  return renderRideApp({
    path: null,
    fileStorage: createFakeFileStorage(harness.fileStorage.files),
  });
}

test('does not ask for location before Start', async () => {
  const geolocation = { ...createFakeGeolocation(), requestPermission: jest.fn() };

  await renderRideApp({ geolocation });
  await screen.findByRole('button', { name: 'Starta' });

  expect(geolocation.requestPermission).not.toHaveBeenCalled();
  expect(geolocation.isWatching()).toBe(false);
});

test('starts a ride with the selected horse and visibility', async () => {
  const { user, pressButton, getRideState } = await renderRideApp({ horses });
  await user.press(await screen.findByRole('radio', { name: 'Glói' }));
  await pressButton(/Synlighet/);
  await user.press(screen.getByRole('radio', { name: 'Privat' }));
  await pressButton('Klar');

  await pressButton('Starta');

  expect(getRideState().setup).toMatchObject({ horseId: SECOND_HORSE_ID, visibility: 'private' });
});

test('presets the horse and the plan item from the params', async () => {
  const { pressButton, getRideState } = await renderRideApp({ horses, path: PLANNED_RIDE_PATH });

  await pressButton('Starta');

  expect(getRideState().setup).toMatchObject({
    horseId: SECOND_HORSE_ID,
    planItemId: PLAN_ITEM_ID,
    planWeekStart: '2027-01-11',
  });
});

test('names the plan item', async () => {
  await renderRideApp({
    path: `record?horseId=${HORSE_ID}&planItemId=${PLAN_ITEM_ID}&planWeekStart=2027-01-11`,
    handlers: { 'GET /plans': buildPlanCalendar() },
  });

  expect(await screen.findByText('Töltpass · 40 min')).toBeOnTheScreen();
});

test('starts with a companion found by search', async () => {
  const companion = buildUser({ id: 'user-2', displayName: 'Maja Lind' });
  const { user, pressButton, getRideState } = await renderRideApp({
    handlers: {
      'GET /users': ({ params }) => ({ items: params.q ? [companion] : [], nextCursor: null }),
    },
  });
  await pressButton(/Ridsällskap/);
  await user.paste(screen.getByRole('searchbox'), 'Maja');
  await user.press(await screen.findByRole('checkbox', { name: /Maja Lind/ }));
  await pressButton('Klar');

  await pressButton('Starta');

  expect(getRideState().setup.companions).toEqual([companion]);
});

test('starts without a plan item that the rider removed', async () => {
  const { pressButton, getRideState } = await renderRideApp({ horses, path: PLANNED_RIDE_PATH });
  await pressButton('Rid utan det planerade passet');

  await pressButton('Starta');

  expect(getRideState().setup.planItemId).toBeNull();
});

test('starts paused for the watch', async () => {
  const { pressButton, getRideState } = await renderRideApp();

  await pressButton('Starta från klockan');

  expect(getRideState().status).toBe('paused');
});

test('offers the horse form to a rider without a horse', async () => {
  await renderRideApp({ horses: [] });

  expect(await screen.findByRole('button', { name: 'Lägg till häst' })).toBeOnTheScreen();
});

test.each([
  ['denied', 'Hovtakt behöver din plats'],
  ['imprecise', 'Slå på exakt plats'],
  ['disabled', 'Platstjänster är avstängda'],
])('explains the permission %s', async (permission, expectedTitle) => {
  await startWithPermission(permission);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('opens the system settings after a denial', async () => {
  const { pressButton, services } = await startWithPermission('denied');

  await pressButton('Öppna Inställningar');

  expect(services.deepLinks.openedUrls).toEqual(['app-settings:']);
});

test('offers a recovered ride at launch', async () => {
  await launchAfterAppKill();

  expect(await screen.findByText(/Appen stängdes under ritten/)).toBeOnTheScreen();
});

test('continues a recovered ride', async () => {
  const { pressButton } = await launchAfterAppKill();

  await pressButton('Fortsätt ritten');

  expect(await screen.findByRole('timer')).toHaveTextContent('0:20');
});
