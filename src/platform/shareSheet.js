import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { convertPathToUri, convertUriToPath } from './fileUris';

/**
 * Android shares only from the cache directory, and recipients see the name that the file has on
 * disk. A recipient may read the copy after the sheet closes, so it stays until the next share.
 */
async function copyToShareDirectory(uri, fileName) {
  const directory = `${fs.CachesDirectoryPath}/share`;
  if (await fs.exists(directory)) {
    await fs.unlink(directory);
  }
  await fs.mkdir(directory);
  const path = `${directory}/${fileName.replaceAll('/', '-')}`;
  await fs.copyFile(convertUriToPath(uri), path);
  return convertPathToUri(path);
}

export const shareSheet = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareFile({ uri, mimeType, fileName }) {
    const url = await copyToShareDirectory(uri, fileName);
    await Share.open({ url, type: mimeType, failOnCancel: false });
  },
};
