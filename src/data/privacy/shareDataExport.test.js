import { createFakeApi } from '../../../test/createFakeApi';
import { createTestServices } from '../../../test/createTestServices';
import { createAuth } from '../../auth/createAuth';
import { createApiClient } from '../createApiClient';
import { shareDataExport } from './shareDataExport';

const TOKENS = { userId: 'elin', accessToken: 'old', refreshToken: 'refresh' };

let services;
let auth;

beforeEach(async () => {
  const fakeApi = createFakeApi({ 'POST /auth/refresh': { ...TOKENS, accessToken: 'new' } });
  services = createTestServices({ fakeApi });
  auth = createAuth({ ...services, publicApi: createApiClient({ services }) });
  await auth.signIn(TOKENS);
});

/** `getStatus(authorization)` answers each download. Undefined stands for a lost connection. */
function exportData(getStatus = () => 200) {
  services.fileStorage.download = async ({ headers, path }) => {
    const status = await getStatus(headers.Authorization);
    await services.fileStorage.writeText(path, `body-${status}`);
    if (status !== 200) {
      throw Object.assign(new Error('Download failed'), { status });
    }
  };
  const tokenSource = auth.createTokenSource('elin');
  return shareDataExport({ services, tokenSource, userId: 'elin' }, 'hovtakt.zip');
}

test('shares the downloaded archive', async () => {
  await exportData();

  expect(services.shareSheet.sharedItems).toEqual([
    { uri: 'data:,body-200', mimeType: 'application/zip', fileName: 'hovtakt.zip' },
  ]);
});

test('repeats the download with a new token after a 401', async () => {
  await exportData(authorization => (authorization === 'Bearer new' ? 200 : 401));

  expect(services.shareSheet.sharedItems).toMatchObject([{ uri: 'data:,body-200' }]);
});

test.each([
  [undefined, 'network'],
  [429, 'export_rate_limited'],
  [500, 'server_error'],
])('reports status %s as %s', async (status, code) => {
  await expect(exportData(() => status)).rejects.toMatchObject({ code });
});

test('removes a partial download', async () => {
  await exportData(() => undefined).catch(() => {});

  expect([...services.fileStorage.files.keys()]).toEqual([]);
});

test('shares nothing after a sign-out during the download', async () => {
  await exportData(() => auth.signOut().then(() => 200)).catch(() => {});

  expect(services.shareSheet.sharedItems).toEqual([]);
});
