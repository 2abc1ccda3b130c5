import axios, { AxiosError } from 'axios';

import { createRandom } from '../../dev/simulation/random';

// Per request, except that an app kill is drawn before and after each request and file write.
const FAULT_PROBABILITIES = {
  droppedRequest: 0.12,
  lostResponse: 0.12,
  serverError: 0.1,
  expiredToken: 0.06,
  serverKill: 0.04,
  appKill: 0.02,
};

/** Draws faults from `seed` and counts them in `faultCounts`. */
export function createFaultInjector({ seed, server }) {
  const random = createRandom(seed);
  const sendRequest = axios.getAdapter('fetch');
  const faultCounts = Object.fromEntries(Object.keys(FAULT_PROBABILITIES).map(name => [name, 0]));

  function drawFault(name) {
    const isDrawn = random.getUniform() < FAULT_PROBABILITIES[name];
    faultCounts[name] += Number(isDrawn);
    return isDrawn;
  }

  async function sendUnreliableRequest(config) {
    const networkError = new AxiosError('Injected network error', AxiosError.ERR_NETWORK, config);
    if (drawFault('droppedRequest')) {
      throw networkError;
    }
    if (drawFault('serverError')) {
      throw new AxiosError('Injected 503', null, config, null, { status: 503, data: '' });
    }
    if (drawFault('expiredToken')) {
      await server.expireTokens();
    }
    const responsePromise = sendRequest(config);
    if (drawFault('serverKill')) {
      server.killWorker();
    }
    const response = await responsePromise;
    if (drawFault('lostResponse')) {
      throw networkError;
    }
    return response;
  }

  return { drawFault, faultCounts, httpAdapter: sendUnreliableRequest };
}
