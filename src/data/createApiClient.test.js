import { AxiosError } from 'axios';

import { createTestServices } from '../../test/createTestServices';
import { createApiClient } from './createApiClient';

function createClientWithReply({ status, data }) {
  async function httpAdapter(config) {
    const response = { status, data, config };
    if (status >= 300) {
      throw new AxiosError('Request failed', null, config, null, response);
    }
    return response;
  }
  return createApiClient({ services: createTestServices({ fakeApi: { httpAdapter } }) });
}

test("rejects with the code and details of the API's error", async () => {
  const api = createClientWithReply({
    status: 422,
    data: '{"code":"validation_failed","message":"x","details":{"fields":{}}}',
  });

  await expect(api.get('/me')).rejects.toMatchObject({
    status: 422,
    code: 'validation_failed',
    details: { fields: {} },
  });
});

test.each([200, 403, 404])(
  "treats a captive portal's page with status %i as no network",
  async status => {
    const api = createClientWithReply({ status, data: '<html>Log in to the Wi-Fi</html>' });

    await expect(api.post('/sessions', {})).rejects.toMatchObject({ status: 0, code: 'network' });
  },
);

test('resolves to null for a reply without a body', async () => {
  const api = createClientWithReply({ status: 204, data: '' });

  expect(await api.delete('/me')).toBeNull();
});
