import axios from 'axios';

import { ApiError } from './ApiError';

// Android's HTTP client has no timeout of its own.
const REQUEST_TIMEOUT_MS = 20_000;

function convertError({ response, message }) {
  if (response?.data?.code) {
    return new ApiError({ ...response.data, status: response.status });
  }
  if (response?.status >= 500) {
    return new ApiError({ status: response.status, code: 'server_error', message });
  }
  // Any other answer without the API's error body comes from a captive portal or a proxy.
  return new ApiError({ status: 0, code: 'network', message });
}

/**
 * Returns a client whose methods resolve to the response body and reject with an `ApiError`.
 * With a `tokenSource`, requests carry its token and are repeated once after a 401.
 */
export function createApiClient({ services, tokenSource }) {
  const http = axios.create({
    baseURL: services.config.apiUrl,
    allowAbsoluteUrls: false,
    adapter: services.transport.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    // A captive portal's HTML page with status 200 must not count as a stored ride.
    responseType: 'text',
    transformResponse: text => (text ? JSON.parse(text) : null),
  });

  async function sendRequest(config, accessToken) {
    const authorization = accessToken && { Authorization: `Bearer ${accessToken}` };
    try {
      const headers = { ...config.headers, ...authorization };
      return (await http.request({ ...config, headers })).data;
    } catch (error) {
      throw convertError(error);
    }
  }

  async function sendAuthorizedRequest(config) {
    const accessToken = tokenSource.getAccessToken();
    try {
      return await sendRequest(config, accessToken);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      return sendRequest(config, await tokenSource.replaceAccessToken(accessToken));
    }
  }

  const send = tokenSource ? sendAuthorizedRequest : sendRequest;
  return {
    get: (url, config) => send({ ...config, method: 'get', url }),
    delete: (url, config) => send({ ...config, method: 'delete', url }),
    post: (url, data, config) => send({ ...config, method: 'post', url, data }),
    put: (url, data, config) => send({ ...config, method: 'put', url, data }),
    patch: (url, data, config) => send({ ...config, method: 'patch', url, data }),
  };
}
