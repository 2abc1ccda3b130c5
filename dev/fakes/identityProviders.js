/** @param credentials What each provider's sheet returns; null stands for a cancelled sheet. */
export function createFakeIdentityProviders(credentials = {}) {
  return {
    getAvailableProviders: () => Object.keys(credentials),
    signInWithApple: async () => credentials.apple,
    signInWithGoogle: async () => credentials.google,
  };
}
