import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../src/App';
import { getAppRuntime } from '../src/runtime/getAppRuntime';
import { createFakeApi } from './createFakeApi';
import { createTestServices } from './createTestServices';
import { buildMe, buildTokens } from './factories/users';

// Queries, lists and the tab bar set state from real timers, which can fire between `act` scopes.
const scheduleTimer = global.setTimeout;
global.setTimeout = (callback, delayMs, ...args) =>
  scheduleTimer(() => {
    act(() => {
      callback(...args);
    });
  }, delayMs);

const startedRuntimes = [];

afterEach(() =>
  act(() => Promise.all(startedRuntimes.splice(0).map(runtime => runtime.dispose()))),
);

/**
 * Renders the whole app in Swedish on fake services, signed in unless `isSignedIn` is false.
 * `handlers` are those of `createFakeApi`, `path` is a deep link, and other options replace services.
 */
export async function renderApp({ handlers, path, isSignedIn = true, ...overrides } = {}) {
  const fakeApi = createFakeApi({ 'GET /me': buildMe(), ...handlers });
  const services = createTestServices({ fakeApi, ...overrides });
  if (isSignedIn) {
    await services.secureStorage.write(JSON.stringify({ formatVersion: 1, ...buildTokens() }));
  }

  render(<App services={services} />);
  const runtime = getAppRuntime(services);
  startedRuntimes.push(runtime);
  await screen.findAllByRole('heading');
  if (path) {
    await act(async () => services.deepLinks.emitUrl(`hovtakt://${path}`));
  }

  const { userRuntime } = runtime.store.getState();
  return { fakeApi, services, userRuntime, user: userEvent.setup() };
}
