import { screen } from '@testing-library/react-native';

import { buildHorse } from '../../../test/factories/horses';
import { renderApp } from '../../../test/renderApp';
import { waitForRequestBody } from '../../../test/waitForRequestBody';

async function openQuickLog(horses = [buildHorse()]) {
  return renderApp({ path: 'quick-log', handlers: { 'GET /horses': { items: horses } } });
}

async function saveDistance(text) {
  const app = await openQuickLog();
  await app.user.paste(await screen.findByLabelText('Sträcka, km'), text);
  await app.user.press(screen.getByRole('button', { name: 'Spara pass' }));
  return app;
}

test.each([
  ['6,5', 6500],
  [' 6.5 ', 6500],
  ['', 0],
])('saves the distance "%s" as %i m', async (text, distanceM) => {
  const { fakeApi } = await saveDistance(text);

  expect(await waitForRequestBody(fakeApi, 'POST /sessions')).toMatchObject({ distanceM });
});

test('refuses a distance that is impossible in the time', async () => {
  await saveDistance('250');

  expect(await screen.findByText('Sträckan är för lång för den tiden.')).toBeOnTheScreen();
});

test('asks before typed notes are discarded', async () => {
  const { user } = await openQuickLog();
  await user.paste(await screen.findByLabelText('Anteckning'), 'Lugn och fin');

  await user.press(screen.getByRole('button', { name: 'Stäng' }));

  expect(await screen.findByText('Släng ändringarna?')).toBeOnTheScreen();
});

test('offers to add a horse to a rider without one', async () => {
  await openQuickLog([]);

  expect(await screen.findByRole('button', { name: 'Lägg till häst' })).toBeOnTheScreen();
});

test('covers the save button while picked photos are loading', async () => {
  const { services, user } = await openQuickLog();
  services.imagePicker.pickImages = () => new Promise(() => {});
  await user.press(await screen.findByRole('button', { name: 'Lägg till bilder' }));

  await user.press(screen.getByRole('button', { name: 'Välj bland dina bilder' }));

  expect(screen.queryByRole('button', { name: 'Spara pass' })).toBeNull();
});
