import Config from 'react-native-config';

import { readConfig } from './config';

jest.mock('react-native-config', () => ({}));

test('removes a trailing slash from API_URL', () => {
  Config.API_URL = 'https://api.example/';

  expect(readConfig({ isDebugBuild: false }).apiUrl).toBe('https://api.example');
});

test('accepts a cleartext API_URL in a debug build', () => {
  Config.API_URL = 'http://localhost:8000';

  expect(readConfig({ isDebugBuild: true }).apiUrl).toBe('http://localhost:8000');
});

test('rejects a cleartext API_URL in a release build', () => {
  Config.API_URL = 'http://api.example';

  expect(() => readConfig({ isDebugBuild: false })).toThrow(
    'API_URL in .env must start with https://, got http://api.example',
  );
});

test('rejects a missing API_URL', () => {
  Config.API_URL = undefined;

  expect(() => readConfig({ isDebugBuild: true })).toThrow('got undefined');
});
