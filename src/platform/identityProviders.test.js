import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import Config from 'react-native-config';

import { identityProviders } from './identityProviders';

jest.mock('react-native-config', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn() },
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { Error: { CANCELED: '1001' }, Operation: {}, Scope: {}, performRequest: jest.fn() },
}));

const COMPLETE_SETTINGS = {
  APPLE_SIGN_IN_ENABLED: 'true',
  GOOGLE_WEB_CLIENT_ID: 'web-client',
  GOOGLE_IOS_CLIENT_ID: 'ios-client',
  GOOGLE_IOS_URL_SCHEME: 'ios-scheme',
};

test.each([
  ['ios', {}, ['apple', 'google']],
  ['ios', { APPLE_SIGN_IN_ENABLED: 'false' }, ['google']],
  ['ios', { GOOGLE_IOS_URL_SCHEME: '' }, ['apple']],
  ['android', { GOOGLE_IOS_CLIENT_ID: '' }, ['google']],
  ['android', { GOOGLE_WEB_CLIENT_ID: '' }, []],
])('on %s with the overrides %j lists %j', (platform, overrides, expectedProviders) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(Config, COMPLETE_SETTINGS, overrides);

  expect(identityProviders.getAvailableProviders()).toEqual(expectedProviders);
});

test.each([
  [{ givenName: 'Åsa', familyName: 'Lind' }, 'Åsa Lind'],
  [{ givenName: null, familyName: null }, null],
])('converts the Apple name %j to %j', async (fullName, expectedName) => {
  appleAuth.performRequest.mockResolvedValue({ fullName });

  const { displayName } = await identityProviders.signInWithApple();

  expect(displayName).toBe(expectedName);
});

test('resolves to null when Apple sign-in is cancelled', async () => {
  appleAuth.performRequest.mockRejectedValue({ code: '1001' });

  expect(await identityProviders.signInWithApple()).toBeNull();
});

test('rejects when Apple sign-in fails', async () => {
  appleAuth.performRequest.mockRejectedValue({ code: '1004' });

  await expect(identityProviders.signInWithApple()).rejects.toEqual({ code: '1004' });
});

test('resolves to null when Google sign-in is cancelled', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await identityProviders.signInWithGoogle()).toBeNull();
});
