import { render, screen, userEvent } from '@testing-library/react-native';

import { createTestServices } from '../test/createTestServices';
import { renderApp } from '../test/renderApp';
import { App } from './App';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('offers a new sign-in when the keychain stays unreadable', async () => {
  const services = createTestServices();
  services.secureStorage.read = () => Promise.reject(new Error('Keystore key is invalid'));
  render(<App services={services} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Logga in på nytt' }));

  expect(await screen.findByRole('button', { name: 'Fortsätt med e-post' })).toBeOnTheScreen();
});

test('shows a retry instead of crashing when a component throws', async () => {
  function BlurView() {
    throw new Error('Native view is missing');
  }

  await renderApp({ views: { BlurView } });

  expect(screen.getByRole('button', { name: 'Försök igen' })).toBeOnTheScreen();
});
