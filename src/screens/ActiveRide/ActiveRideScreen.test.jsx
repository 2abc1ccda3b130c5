import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderRideApp } from '../../../test/recording/renderRideApp';

async function startRide(buttonName = 'Starta') {
  const app = await renderRideApp();
  await app.pressButton(buttonName);
  await screen.findByRole('timer');
  return app;
}

afterEach(() => {
  AppState.currentState = 'active';
});

test('shows the gait, time, distance and speed', async () => {
  const { simulateRiding } = await startRide();

  await simulateRiding({ durationS: 61, speedMs: 3 });

  expect(screen.getByRole('heading', { name: 'Tölt' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('1:01');
  expect(screen.getByLabelText('Sträcka 0,18 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fart 10,8 km/h')).toBeOnTheScreen();
});

test('stops the timer during a pause', async () => {
  const { pressButton, simulateRiding } = await startRide();
  await simulateRiding({ durationS: 10 });

  await pressButton('Pausa');
  await simulateRiding({ durationS: 30 });
  await pressButton('Fortsätt');
  await simulateRiding({ durationS: 5 });

  expect(screen.getByRole('timer')).toHaveTextContent('0:15');
});

test('renders no update while the app is in the background', async () => {
  const { simulateRiding } = await startRide();
  await simulateRiding({ durationS: 10 });

  AppState.currentState = 'background';
  await simulateRiding({ durationS: 10 });

  expect(screen.getByRole('timer')).toHaveTextContent('0:10');
});

test('reports weak GPS at an accuracy of 20 m', async () => {
  const { simulateRiding } = await startRide();

  await simulateRiding({ durationS: 5, accuracyM: 20 });

  expect(screen.getByLabelText('Svag GPS')).toBeOnTheScreen();
});

test('warns after 30 s without a fix', async () => {
  const { services } = await startRide();

  await act(async () => services.clock.advance(30_000));

  expect(screen.getByText(/Ingen GPS-signal/)).toBeOnTheScreen();
});

test('warns when the journal cannot be written', async () => {
  const { services, simulateRiding } = await startRide();
  services.fileStorage.appendText = () => Promise.reject(new Error('ENOSPC'));

  await simulateRiding({ durationS: 5 });

  expect(await screen.findByText(/Ritten kan inte lagras/)).toBeOnTheScreen();
});

test('returns to the set-up when a waiting ride is cancelled', async () => {
  const { pressButton } = await startRide('Starta från klockan');

  await pressButton('Avbryt');

  expect(await screen.findByRole('button', { name: 'Logga pass' })).toBeOnTheScreen();
});
