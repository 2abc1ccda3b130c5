import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import { fileStorage } from './fileStorage';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const files = new Map();
  return {
    DocumentDirectoryPath: '/documents',
    copyFile: async (from, to) => files.set(to, files.get(from)),
    downloadFile: jest.fn(),
    exists: async path => files.has(path),
    mkdir: jest.fn(),
    moveFile: async (from, to) => files.set(to, files.get(from)).delete(from),
    readFile: async path => files.get(path),
    writeFile: jest.fn(async (path, text) => files.set(path, text)),
  };
});

test.each(['android', 'ios'])('replaces the text of a file on %s', async platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  await fileStorage.writeText('tracks/1.json', 'old');

  await fileStorage.writeText('tracks/1.json', 'new');

  expect(await fileStorage.readText('tracks/1.json')).toBe('new');
});

test('keeps the old text when a write is interrupted on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await fileStorage.writeText('tracks/2.json', 'old');
  fs.writeFile.mockImplementationOnce(async path => {
    await fs.writeFile(path, 'ne');
    throw new Error('ENOSPC');
  });

  await expect(fileStorage.writeText('tracks/2.json', 'new')).rejects.toThrow('ENOSPC');

  expect(await fileStorage.readText('tracks/2.json')).toBe('old');
});

test('reads a missing file as null', async () => {
  expect(await fileStorage.readText('missing.json')).toBeNull();
});

test('lists a missing directory as empty', async () => {
  expect(await fileStorage.listFiles('missing')).toEqual([]);
});

test('imports from a percent-encoded URI', async () => {
  await fs.writeFile('/cache/Blesi på bete.jpg', 'image');

  await fileStorage.importFile('file:///cache/Blesi%20p%C3%A5%20bete.jpg', 'photos/1.jpg');

  expect(await fileStorage.readText('photos/1.jpg')).toBe('image');
});

test('percent-encodes the URI of a file', async () => {
  expect(await fileStorage.getUri('Þór #2.gpx')).toBe('file:///documents/%C3%9E%C3%B3r%20%232.gpx');
});

test('rejects a download with its HTTP error status', async () => {
  fs.downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 401 }) });

  const download = fileStorage.download({ url: 'https://api.example/export', path: 'export.zip' });

  await expect(download).rejects.toMatchObject({ status: 401 });
});
