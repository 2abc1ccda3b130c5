import { createFakeClock } from '../../dev/fakes/clock';
import { createFakeAppState } from '../../test/createFakeAppState';
import { createFakeSocketServer } from '../../test/createFakeSocketServer';
import { createTestServices } from '../../test/createTestServices';
import { createRealtimeClient } from './createRealtimeClient';

const POSITION = { type: 'position', lat: 59.3, lng: 18.1 };

function createFakeTokenSource() {
  let accessToken = 'access-1';
  return {
    getAccessToken: () => accessToken,
    async replaceAccessToken() {
      accessToken = 'access-2';
    },
  };
}

async function startClient({ rejectedTokens, tokenSource = createFakeTokenSource() } = {}) {
  const clock = createFakeClock();
  const server = createFakeSocketServer({ clock, rejectedTokens });
  const services = createTestServices({ clock, openSocket: server.openSocket });
  const appState = createFakeAppState();
  const client = createRealtimeClient({ services, tokenSource, appState });
  await clock.advanceAsync(10);
  const getStatus = () => client.store.getState().status;
  const getSentTokens = () => server.getMessages('authenticate').map(item => item.accessToken);
  return { ...services, appState, client, server, getStatus, getSentTokens };
}

afterEach(() => jest.restoreAllMocks());

describe('messages', () => {
  test('sends the token in the first message and not in the URL', async () => {
    const { server, getSentTokens } = await startClient();

    expect(server.connectionUrls).toEqual(['ws://localhost/live']);
    expect(getSentTokens()).toEqual(['access-1']);
  });

  test('passes a subscriber only messages of its type', async () => {
    const { client, server } = await startClient();
    const listener = jest.fn();
    client.subscribe('position', listener);

    await server.replayEvents([{ message: { type: 'ended' } }, { message: POSITION }]);

    expect(listener.mock.calls).toEqual([[POSITION]]);
  });

  test('passes a message to later subscribers when one throws', async () => {
    const { client, server } = await startClient();
    const listener = jest.fn();
    jest.spyOn(console, 'error').mockImplementation();
    client.subscribe('position', () => {
      throw new Error('listener failure');
    });
    client.subscribe('position', listener);

    await server.replayEvents([{ message: POSITION }]);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('passes nothing after unsubscribing', async () => {
    const { client, server } = await startClient();
    const listener = jest.fn();
    const unsubscribe = client.subscribe('position', listener);

    unsubscribe();
    await server.replayEvents([{ message: POSITION }]);

    expect(listener).not.toHaveBeenCalled();
  });

  test('sends a message while connected', async () => {
    const { client, server } = await startClient();

    expect(client.send(POSITION)).toBe(true);
    expect(server.getMessages('position')).toEqual([POSITION]);
  });

  test('refuses a message while disconnected', async () => {
    const { client, server } = await startClient();

    await server.replayEvents([{ isDropped: true }]);

    expect(client.send(POSITION)).toBe(false);
  });
});

describe('heartbeat', () => {
  test('keeps one connection while pings are answered', async () => {
    const { clock, server } = await startClient();

    await clock.advanceAsync(61_000);

    expect(server.getMessages('ping')).toHaveLength(4);
    expect(server.connectionUrls).toHaveLength(1);
  });

  test('detects a silent loss of signal within 25 s', async () => {
    const { server, getStatus } = await startClient();

    await server.replayEvents([{ isReachable: false }, { afterMs: 25_000 }]);

    expect(getStatus()).toBe('disconnected');
  });

  test('pings at once when the app returns to the foreground', async () => {
    const { appState, server } = await startClient();

    appState.setState('active');

    expect(server.getMessages('ping')).toHaveLength(1);
  });
});

describe('reconnecting', () => {
  test('calls onConnect after a dropped connection is replaced', async () => {
    const { client, server } = await startClient();
    const listener = jest.fn();
    client.onConnect(listener);

    await server.replayEvents([{ isDropped: true }, { afterMs: 1010 }]);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('backs off to between 15 and 30 s after each 20 s connect timeout', async () => {
    const { clock, server } = await startClient();
    await server.replayEvents([{ isReachable: false }, { afterMs: 600_000 }]);
    const earlierAttemptCount = server.connectionUrls.length;

    await clock.advanceAsync(350_000);

    expect([7, 8, 9, 10]).toContain(server.connectionUrls.length - earlierAttemptCount);
  });

  test('skips the backoff when the network returns', async () => {
    const { networkStatus, server } = await startClient();
    await server.replayEvents([{ isDropped: true }]);

    networkStatus.setOnline(true);

    expect(server.connectionUrls).toHaveLength(2);
  });

  test('keeps a working socket when the phone wrongly reports no network', async () => {
    const { clock, networkStatus, server } = await startClient();

    networkStatus.setOnline(false);
    await clock.advanceAsync(60_000);

    expect(server.connectionUrls).toHaveLength(1);
  });

  test.each([
    ['connected', []],
    ['waiting to reconnect', [{ isDropped: true }]],
  ])('leaves no socket when disposed while %s', async (_state, steps) => {
    const { client, clock, server } = await startClient();
    await server.replayEvents(steps);

    client.dispose();
    await clock.advanceAsync(60_000);

    expect(server.getOpenSocketCount()).toBe(0);
  });
});

describe('tokens', () => {
  test('renews an expiring token on the same socket', async () => {
    const { server, getSentTokens } = await startClient();

    await server.replayEvents([{ message: { type: 'tokenExpiring' } }, { afterMs: 10 }]);

    expect(getSentTokens()).toEqual(['access-1', 'access-2']);
    expect(server.connectionUrls).toHaveLength(1);
  });

  test('stays connected when a renewal fails', async () => {
    const replaceAccessToken = () => Promise.reject(new Error('Network Error'));
    const tokenSource = { ...createFakeTokenSource(), replaceAccessToken };
    const { server, getStatus } = await startClient({ tokenSource });

    await server.replayEvents([{ message: { type: 'tokenExpiring' } }, { afterMs: 10 }]);

    expect(getStatus()).toBe('connected');
  });

  test('reconnects with a refreshed token after a rejection', async () => {
    const { clock, getSentTokens } = await startClient({ rejectedTokens: ['access-1'] });

    await clock.advanceAsync(1010);

    expect(getSentTokens()).toEqual(['access-1', 'access-2']);
  });

  test('closes a socket that opens after sign-out', async () => {
    const tokenSource = {
      getAccessToken() {
        throw new Error('User is not signed in');
      },
    };

    const { server } = await startClient({ tokenSource });

    expect(server.getOpenSocketCount()).toBe(0);
  });
});
