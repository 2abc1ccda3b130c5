import { createTestServices } from '../../test/createTestServices';
import { buildTokens } from '../../test/factories/users';
import { createAppRuntime } from './createAppRuntime';

let runtime;

afterEach(async () => {
  await runtime.dispose();
  jest.restoreAllMocks();
});

test('an unreadable keychain is not a sign-out', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const read = () => Promise.reject(new Error('Keychain is locked'));
  runtime = createAppRuntime(createTestServices({ secureStorage: { read } }));

  await runtime.start();

  expect(runtime.store.getState().status).toBe('failed');
});

async function startRideAndSignOut() {
  const services = createTestServices();
  await services.secureStorage.write(JSON.stringify(buildTokens()));
  runtime = createAppRuntime(services);
  await runtime.start();
  await runtime.store.getState().userRuntime.recorder.start({});
  await runtime.auth.signOut();
  await runtime.start();
  return services;
}

test('signing out during a ride stops GPS', async () => {
  const services = await startRideAndSignOut();

  expect(services.geolocation.isWatching()).toBe(false);
});

test('a ride interrupted by a sign-out is there at the next sign-in', async () => {
  await startRideAndSignOut();

  await runtime.auth.signIn(buildTokens());
  await runtime.start();

  expect(runtime.store.getState().userRuntime.recorder.store.getState().status).toBe('ended');
});
