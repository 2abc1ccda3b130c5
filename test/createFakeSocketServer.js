const ABNORMAL_CLOSE_CODE = 1006;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Stands in for /live: pass `openSocket` as a service, and the services' fake `clock` here.
 * It accepts sockets, and answers `authenticate` and `ping`, when the clock next advances.
 * `replies` maps other message types to a function that returns the answer, if there is one.
 */
export function createFakeSocketServer({ clock, rejectedTokens = [], replies = {} }) {
  const openSockets = new Set();
  const connectionUrls = [];
  const receivedMessages = [];
  let isReachable = true;

  const emitEvent = (socket, type, fields) =>
    socket.dispatchEvent(Object.assign(new Event(type), fields));
  const emitMessage = (socket, message) =>
    emitEvent(socket, 'message', { data: JSON.stringify(message) });

  function closeSocket(socket, code) {
    openSockets.delete(socket);
    emitEvent(socket, 'close', { code });
  }

  function scheduleReply(socket, sendReply) {
    clock.setTimeout(() => isReachable && openSockets.has(socket) && sendReply(), 0);
  }

  function answerMessage(socket, message) {
    const { type, accessToken } = message;
    const reply = replies[type]?.(message);
    if (reply) {
      emitMessage(socket, reply);
    } else if (type === 'ping') {
      emitMessage(socket, { type: 'pong' });
    } else if (rejectedTokens.includes(accessToken)) {
      closeSocket(socket, UNAUTHORIZED_CLOSE_CODE);
    } else if (type === 'authenticate') {
      emitMessage(socket, { type: 'authenticated' });
    }
  }

  function openSocket(url) {
    const socket = Object.assign(new EventTarget(), {
      send(text) {
        const message = JSON.parse(text);
        if (isReachable) {
          receivedMessages.push(message);
          scheduleReply(socket, () => answerMessage(socket, message));
        }
      },
      close: () => openSockets.delete(socket),
    });
    connectionUrls.push(url);
    openSockets.add(socket);
    scheduleReply(socket, () => emitEvent(socket, 'open'));
    return socket;
  }

  /**
   * Plays a script. Each step advances the clock by `afterMs`, and then sends `message`, closes
   * with `closeCode`, drops the connection (`isDropped`), or loses or regains the signal silently
   * (`isReachable`).
   */
  async function replayEvents(steps) {
    for (const { afterMs = 0, message, closeCode, isDropped, ...step } of steps) {
      await clock.advanceAsync(afterMs);
      isReachable = step.isReachable ?? isReachable;
      for (const socket of [...openSockets]) {
        if (message && isReachable) {
          emitMessage(socket, message);
        } else if (closeCode || isDropped) {
          closeSocket(socket, closeCode ?? ABNORMAL_CLOSE_CODE);
        }
      }
    }
  }

  return {
    openSocket,
    replayEvents,
    connectionUrls,
    getMessages: type => receivedMessages.filter(message => message.type === type),
    getOpenSocketCount: () => openSockets.size,
  };
}
