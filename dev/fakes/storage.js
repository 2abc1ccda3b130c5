/** @param entries A Map, or an object with a Map's methods that may return promises. */
export function createFakeKeyValueStorage(entries = new Map()) {
  const getItem = async key => (await entries.get(key)) ?? null;
  const removeItem = async key => {
    await entries.delete(key);
  };
  return {
    getItem,
    removeItem,
    async setItem(key, value) {
      await entries.set(key, value);
    },
    getAllKeys: async () => [...(await entries.keys())],
    async removeMany(keys) {
      await Promise.all(keys.map(removeItem));
    },
  };
}

export function createFakeSecureStorage(storage = createFakeKeyValueStorage()) {
  return {
    read: async () => storage.getItem('keychain'),
    write: async value => storage.setItem('keychain', value),
    clear: async () => storage.removeItem('keychain'),
  };
}

/** Keeps text files as strings and imported files as their data URIs. */
export function createFakeFileStorage(files = new Map()) {
  const listPaths = async prefix => [...(await files.keys())].filter(key => key.startsWith(prefix));
  const readText = async path => (await files.get(path)) ?? null;
  const writeText = async (path, text) => {
    await files.set(path, text);
  };
  const getUri = async path => {
    const content = (await readText(path)) ?? '';
    return content.startsWith('data:') ? content : `data:,${encodeURIComponent(content)}`;
  };
  return {
    readText,
    writeText,
    getUri,
    appendText: async (path, text) => writeText(path, ((await readText(path)) ?? '') + text),
    listFiles: async directory =>
      (await listPaths(`${directory}/`))
        .map(path => path.slice(directory.length + 1))
        .filter(name => !name.includes('/')),
    async remove(path) {
      await Promise.all([path, ...(await listPaths(`${path}/`))].map(key => files.delete(key)));
    },
    importFile: (sourceUri, path) => writeText(path, sourceUri),
    download: ({ url, path }) => writeText(path, `Downloaded from ${url}`),
    getUploadPart: async path => (await fetch(await getUri(path))).blob(),

    files,
  };
}
