import { getUserStoragePath } from '../../runtime/userStorage';
import { ApiError } from '../ApiError';

const ERROR_CODES_BY_STATUS = { 0: 'network', 429: 'export_rate_limited' };

async function downloadArchive({ config, fileStorage }, path, accessToken) {
  const headers = { Authorization: `Bearer ${accessToken}` };
  try {
    // The native download writes to disk, while the API client would hold the archive in memory.
    await fileStorage.download({ url: `${config.apiUrl}/me/export`, headers, path });
  } catch ({ status = 0, message }) {
    throw new ApiError({ status, code: ERROR_CODES_BY_STATUS[status] ?? 'server_error', message });
  }
}

/** Downloads the user's zip archive and opens the share sheet, which keeps a copy of its own. */
export async function shareDataExport({ services, tokenSource, userId }, fileName) {
  const { fileStorage, shareSheet } = services;
  const path = getUserStoragePath(userId, 'export.zip');
  const accessToken = tokenSource.getAccessToken();
  try {
    await downloadArchive(services, path, accessToken).catch(async error => {
      if (error.status !== 401) {
        throw error;
      }
      await downloadArchive(services, path, await tokenSource.replaceAccessToken(accessToken));
    });
    const uri = await fileStorage.getUri(path);
    // Throws if the user signed out meanwhile, so the next user of the phone gets no archive.
    tokenSource.getAccessToken();
    await shareSheet.shareFile({ uri, mimeType: 'application/zip', fileName });
  } finally {
    await fileStorage.remove(path);
  }
}
