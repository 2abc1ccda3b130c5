import { waitFor } from '@testing-library/react-native';

import { createFakeKeyValueStorage } from '../../dev/fakes/storage';
import { buildErrorReply, createFakeApi } from '../../test/createFakeApi';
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

async function startSignedIn(overrides) {
  const services = createTestServices(overrides);
  await services.secureStorage.write(JSON.stringify(buildTokens()));
  runtime = createAppRuntime(services);
  await runtime.start();
  return services;
}

test.each([
  ['unreadable', () => Promise.reject(new Error('read failure'))],
  ['corrupt', async () => '{"formatVersion'],
])('starts when every stored preference is %s', async (_description, getItem) => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();

  await startSignedIn({ keyValueStorage: { ...createFakeKeyValueStorage(), getItem } });

  expect(runtime.store.getState().status).toBe('signedIn');
});

test('closes the socket of a start that fails', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const socket = Object.assign(new EventTarget(), { close: jest.fn() });
  const watchConnectivity = {
    sendState() {},
    onCommand() {
      throw new Error('watch failure');
    },
  };

  await startSignedIn({ openSocket: () => socket, watchConnectivity });

  expect(socket.close).toHaveBeenCalledTimes(1);
});

async function startRideAndSignOut() {
  const services = await startSignedIn();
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

describe('a refresh that is rejected during a ride', () => {
  const waitForStatus = status =>
    waitFor(() => expect(runtime.store.getState().status).toBe(status));

  async function startRideAndRejectRefresh() {
    const fakeApi = createFakeApi({ 'POST /auth/refresh': buildErrorReply(401, 'invalid_token') });
    const services = await startSignedIn({ fakeApi });
    const { recorder, tokenSource } = runtime.store.getState().userRuntime;
    await recorder.start({});
    await tokenSource.replaceAccessToken(tokenSource.getAccessToken()).catch(() => {});
    await services.clock.advanceAsync(10_000);
    return { ...services, recorder };
  }

  test('leaves GPS on', async () => {
    const { geolocation } = await startRideAndRejectRefresh();

    expect(geolocation.isWatching()).toBe(true);
  });

  test('alerts the rider', async () => {
    const { localNotifications, vibration } = await startRideAndRejectRefresh();

    expect(localNotifications.getShown()).toMatchObject([{ title: 'Du har blivit utloggad' }]);
    expect(vibration.playedCues).toMatchObject([{ pulseCount: 8 }]);
  });

  test('signs out when the ride ends', async () => {
    const { recorder } = await startRideAndRejectRefresh();

    await recorder.end();
    await waitForStatus('signedOut');

    expect(runtime.store.getState().userRuntime).toBeNull();
  });

  test('keeps the whole ride for the next sign-in', async () => {
    const { recorder } = await startRideAndRejectRefresh();
    await recorder.end();
    await waitForStatus('signedOut');

    await runtime.auth.signIn(buildTokens());
    await waitForStatus('signedIn');

    expect(runtime.store.getState().userRuntime.recorder.getResult().durationS).toBe(10);
  });
});
