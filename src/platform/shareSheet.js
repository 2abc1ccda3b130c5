import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { convertPathToUri, convertUriToPath } from './fileUris';

const SHARE_DIRECTORY = `${fs.CachesDirectoryPath}/share`;

async function removeSharedFiles() {
  if (await fs.exists(SHARE_DIRECTORY)) {
    await fs.unlink(SHARE_DIRECTORY);
  }
}

/**
 * Android shares only from the cache directory, and recipients see the name that the file has on
 * disk. A recipient may read the copy after the sheet closes, so it stays until the next share.
 */
async function copyToShareDirectory(uri, fileName) {
  await removeSharedFiles();
  await fs.mkdir(SHARE_DIRECTORY);
  const path = `${SHARE_DIRECTORY}/${fileName.replaceAll('/', '-')}`;
  await fs.copyFile(convertUriToPath(uri), path);
  return convertPathToUri(path);
}

export const shareSheet = {
  removeSharedFiles,
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareFile({ uri, mimeType, fileName }) {
    const url = await copyToShareDirectory(uri, fileName);
    await Share.open({ url, type: mimeType, failOnCancel: false });
  },
};
