/**
 * Opens the password form if the sign-in allows a new password. It goes through `pendingLink`,
 * because the signed-in navigator may not exist yet.
 *
 * @param {import('../data/schema').VerifiedSignIn} signIn
 */
export function offerPasswordReset(pendingLink, signIn) {
  if (signIn.canResetPassword) {
    const reason = signIn.isPasswordRevoked ? 'revoked' : 'reset';
    pendingLink.setState({ url: `hovtakt://settings/password?reason=${reason}` });
  }
}
