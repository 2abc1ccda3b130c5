import { act, screen } from '@testing-library/react-native';

import { buildHorse, HORSE_ID } from '../../../test/factories/horses';
import { renderApp } from '../../../test/renderApp';
import { waitForRequestBody } from '../../../test/waitForRequestBody';

async function openEndedRide({ horses = [buildHorse()], setup, endRide } = {}) {
  const app = await renderApp({ handlers: { 'GET /horses': { items: horses } } });
  const { services } = app;
  const { recorder } = app.userRuntime;
  await act(async () => {
    await recorder.start({ horseId: HORSE_ID, ...setup });
    services.clock.advance(60_000);
    await (endRide ? endRide(services) : recorder.end());
  });
  await act(async () => services.deepLinks.emitUrl('hovtakt://save-ride'));
  const pressButton = async name =>
    app.user.press(await screen.findByRole('button', { name, disabled: false }));
  return { ...app, recorder, pressButton };
}

test('clears the recorder once the ride is in the outbox', async () => {
  const { recorder, pressButton } = await openEndedRide();

  await pressButton('Spara ritt');

  await screen.findByRole('heading', { name: 'Morgonritt med Hrafna' });
  expect(recorder.store.getState().status).toBe('idle');
});

test('keeps the ride when the outbox cannot be written', async () => {
  const { recorder, services, pressButton } = await openEndedRide();
  services.fileStorage.writeText = () => Promise.reject(new Error('ENOSPC'));

  await pressButton('Spara ritt');

  await screen.findByRole('alert');
  expect(recorder.store.getState().status).toBe('ended');
});

test('sends the class program of the setup', async () => {
  const setup = {
    classProgramId: 'V1',
    programRuns: [{ programId: 'V1', isCompleted: true, phases: [] }],
  };
  const { fakeApi, pressButton } = await openEndedRide({ setup });

  await pressButton('Spara ritt');

  expect(await waitForRequestBody(fakeApi, 'POST /sessions')).toMatchObject(setup);
});

test('writes typed notes to the recorder', async () => {
  const { recorder, user } = await openEndedRide();

  await user.paste(screen.getByLabelText('Anteckning'), 'Pigg');

  expect(recorder.store.getState().setup.notes).toBe('Pigg');
});

test('saves the riding that a watch added while the form was open', async () => {
  const { fakeApi, recorder, services, pressButton } = await openEndedRide();
  await act(async () => {
    await recorder.resume();
    services.clock.advance(30_000);
    await recorder.end();
  });

  await pressButton('Spara ritt');

  expect(await waitForRequestBody(fakeApi, 'POST /sessions')).toMatchObject({ durationS: 90 });
});

test.each([
  ['Släng', 'idle'],
  ['Avbryt', 'ended'],
])(
  'answering %s to the discard question leaves the recorder %s',
  async (answer, expectedStatus) => {
    const { recorder, pressButton } = await openEndedRide();

    await pressButton('Släng ritten');
    await pressButton(answer);

    expect(recorder.store.getState().status).toBe(expectedStatus);
  },
);

test('says why a ride ended by itself', async () => {
  await openEndedRide({ endRide: ({ geolocation }) => geolocation.emitError({ code: 'denied' }) });

  expect(await screen.findByText(/inte längre fick läsa din plats/)).toBeOnTheScreen();
});

test('offers to add a horse to a rider without one', async () => {
  await openEndedRide({ horses: [] });

  expect(await screen.findByRole('button', { name: 'Lägg till häst' })).toBeOnTheScreen();
});
