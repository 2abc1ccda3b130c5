import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import Config from 'react-native-config';

function isAppleConfigured() {
  return Platform.OS === 'ios' && Config.APPLE_SIGN_IN_ENABLED === 'true';
}

function isGoogleConfigured() {
  const iosSettings =
    Platform.OS === 'ios' ? [Config.GOOGLE_IOS_CLIENT_ID, Config.GOOGLE_IOS_URL_SCHEME] : [];
  return [Config.GOOGLE_WEB_CLIENT_ID, ...iosSettings].every(Boolean);
}

export const identityProviders = {
  getAvailableProviders: () => [
    ...(isAppleConfigured() ? ['apple'] : []),
    ...(isGoogleConfigured() ? ['google'] : []),
  ],

  async signInWithApple() {
    try {
      // The library creates the nonce, gives Apple its SHA-256 hash and returns it unhashed.
      const { identityToken, authorizationCode, nonce, fullName } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      });
      // Apple sends the name only at the first sign-in.
      const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
      return { identityToken, authorizationCode, nonce, displayName: name || null };
    } catch (error) {
      if (error.code === appleAuth.Error.CANCELED) {
        return null;
      }
      throw error;
    }
  },

  async signInWithGoogle() {
    GoogleSignin.configure({
      webClientId: Config.GOOGLE_WEB_CLIENT_ID,
      iosClientId: Config.GOOGLE_IOS_CLIENT_ID,
    });
    await GoogleSignin.hasPlayServices();
    const { type, data } = await GoogleSignin.signIn();
    if (type === 'cancelled') {
      return null;
    }
    // Only the token is needed, and a kept Google session would skip the next account chooser.
    await GoogleSignin.signOut();
    return { identityToken: data.idToken };
  },
};
