import { AxiosError } from 'axios';

class FakeReply {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

/** A handler's result for an API error. */
export const buildErrorReply = (status, code, details = null) =>
  new FakeReply(status, { code, message: code, details });

/** A handler's result for a request that gets no response. */
export const NETWORK_FAILURE = new FakeReply(0, null);

/**
 * An axios adapter that answers from `handlers`, keyed like `'GET /horses'`. A handler is the body,
 * or a function from `{body, params, headers}` to it. Other requests get no response.
 */
export function createFakeApi(handlers = {}) {
  const requests = [];

  async function httpAdapter(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers };
    requests.push(request);

    const handler = route in handlers ? handlers[route] : NETWORK_FAILURE;
    const result = typeof handler === 'function' ? await handler(request) : handler;
    const reply = result instanceof FakeReply ? result : new FakeReply(200, result);
    const response = { status: reply.status, data: JSON.stringify(reply.body), config };
    if (reply.status !== 200) {
      throw new AxiosError(`${route} failed`, null, config, null, reply.status ? response : null);
    }
    return response;
  }

  return {
    httpAdapter,
    handlers,
    requests,
    getRequests: route => requests.filter(request => request.route === route),
  };
}
