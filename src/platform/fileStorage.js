import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { convertPathToUri, convertUriToPath } from './fileUris';

const TEMPORARY_DIRECTORY = 'temporary';
const DOWNLOAD_TIMEOUT_MS = 60_000;

// Callers store relative paths, since the iOS container moves when the app is updated.
const resolvePath = path => `${fs.DocumentDirectoryPath}/${path}`;

/** Creates the parent directories of `path` and returns its absolute form. */
async function prepareDestination(path) {
  const absolutePath = resolvePath(path);
  await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  return absolutePath;
}

async function remove(path) {
  if (await fs.exists(resolvePath(path))) {
    await fs.unlink(resolvePath(path));
  }
}

export const fileStorage = {
  remove,

  async readText(path) {
    return (await fs.exists(resolvePath(path))) ? fs.readFile(resolvePath(path)) : null;
  },

  async writeText(path, text) {
    const destinationPath = await prepareDestination(path);
    if (Platform.OS === 'ios') {
      // On iOS writeFile is atomic, and moveFile refuses an existing destination.
      await fs.writeFile(destinationPath, text);
      return;
    }
    const temporaryPath = await prepareDestination(`${TEMPORARY_DIRECTORY}/${createUuid()}`);
    await fs.writeFile(temporaryPath, text);
    await fs.moveFile(temporaryPath, destinationPath);
  },

  async appendText(path, text) {
    await fs.appendFile(await prepareDestination(path), text);
  },

  async listFiles(directory) {
    if (!(await fs.exists(resolvePath(directory)))) {
      return [];
    }
    const entries = await fs.readDir(resolvePath(directory));
    return entries.filter(entry => entry.isFile()).map(entry => entry.name);
  },

  async importFile(sourceUri, path) {
    // On iOS copyFile refuses an existing destination, which a retried save can leave.
    await remove(path);
    await fs.copyFile(convertUriToPath(sourceUri), await prepareDestination(path));
  },

  async download({ url, headers, path }) {
    const { statusCode } = await fs.downloadFile({
      fromUrl: url,
      toFile: await prepareDestination(path),
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
    }).promise;
    if (statusCode !== 200) {
      const error = new Error(`Download to ${path} failed with HTTP status ${statusCode}`);
      throw Object.assign(error, { status: statusCode });
    }
  },

  getUri: async path => convertPathToUri(resolvePath(path)),

  getUploadPart: async (path, mimeType) => ({
    uri: convertPathToUri(resolvePath(path)),
    name: path.split('/').at(-1),
    type: mimeType,
  }),
};
