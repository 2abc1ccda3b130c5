const HEARTBEAT_INTERVAL_MS = 15_000;
const REPLY_TIMEOUT_MS = 10_000;
// Covers the TCP, TLS and WebSocket handshakes on a weak signal.
const CONNECT_TIMEOUT_MS = 20_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Opens one socket to /live, authenticates it, and keeps its heartbeat and token going.
 * `onLost` is called once if the socket fails, and no callback is called after `close`.
 */
export function openConnection({ services, tokenSource, onAuthenticated, onMessage, onLost }) {
  const { clock, config, transport } = services;
  const socket = transport.openSocket(`${config.apiUrl.replace(/^http/, 'ws')}/live`);
  let timer = clock.setTimeout(handleLoss, CONNECT_TIMEOUT_MS);
  let isAwaitingReply = true;
  let isClosed = false;
  let accessToken;

  const send = message => socket.send(JSON.stringify(message));

  function restartTimer(callback, delayMs) {
    clock.clearTimeout(timer);
    timer = clock.setTimeout(callback, delayMs);
  }

  function close() {
    isClosed = true;
    clock.clearTimeout(timer);
    socket.close();
  }

  // Without a network the close event can take minutes, so a loss is reported without it.
  function handleLoss() {
    close();
    onLost();
  }

  function sendPing() {
    if (!isAwaitingReply) {
      isAwaitingReply = true;
      restartTimer(handleLoss, REPLY_TIMEOUT_MS);
      send({ type: 'ping' });
    }
  }

  function sendAccessToken() {
    try {
      accessToken = tokenSource.getAccessToken();
    } catch {
      // The user has just signed out.
      handleLoss();
      return;
    }
    send({ type: 'authenticate', accessToken });
  }

  /** A failed refresh is retried when the server asks for, or refuses, the token again. */
  function renewAccessToken() {
    tokenSource.replaceAccessToken(accessToken).then(ignoreAfterClose(sendAccessToken), () => {});
  }

  function handleMessage({ data }) {
    const message = JSON.parse(data);
    if (message.type === 'authenticated' || message.type === 'pong') {
      isAwaitingReply = false;
      restartTimer(sendPing, HEARTBEAT_INTERVAL_MS);
    }
    if (message.type === 'authenticated') {
      onAuthenticated();
    } else if (message.type === 'tokenExpiring') {
      renewAccessToken();
    } else {
      onMessage(message);
    }
  }

  function handleClose({ code }) {
    handleLoss();
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      renewAccessToken();
    }
  }

  function ignoreAfterClose(listener) {
    return event => isClosed || listener(event);
  }

  socket.addEventListener('open', ignoreAfterClose(sendAccessToken));
  socket.addEventListener('message', ignoreAfterClose(handleMessage));
  socket.addEventListener('close', ignoreAfterClose(handleClose));

  return { send, sendPing, close };
}
