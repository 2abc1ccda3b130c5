import { screen } from '@testing-library/react-native';

import { createFakeIdentityProviders } from '../../../dev/fakes/identityProviders';
import { buildErrorReply } from '../../../test/createFakeApi';
import { buildTokens } from '../../../test/factories/users';
import { renderApp } from '../../../test/renderApp';

function renderSignIn({ credentials, providers = ['apple', 'google'], handlers }) {
  return renderApp({
    isSignedIn: false,
    identityProviders: createFakeIdentityProviders(credentials),
    handlers: { 'GET /auth/providers': { providers }, ...handlers },
  });
}

const findGoogleButton = () =>
  screen.findByRole('button', { name: 'Fortsätt med Google', disabled: false });

test.each([
  ['server', { credentials: { apple: null, google: null }, providers: ['google'] }],
  ['phone', { credentials: { google: null } }],
])('hides a provider that the %s lacks', async (_side, options) => {
  await renderSignIn(options);

  await findGoogleButton();

  expect(screen.queryByRole('button', { name: 'Fortsätt med Apple' })).toBeNull();
});

test('shows no error after a cancelled provider sheet', async () => {
  const { user } = await renderSignIn({ credentials: { google: null } });

  await user.press(await findGoogleButton());
  await findGoogleButton();

  expect(screen.queryByRole('alert')).toBeNull();
});

test('says that the provider is unavailable', async () => {
  const { user } = await renderSignIn({
    credentials: { google: { identityToken: 'token-1' } },
    handlers: { 'POST /auth/google': buildErrorReply(503, 'provider_unavailable') },
  });

  await user.press(await findGoogleButton());

  expect(await screen.findByText(/Inloggningstjänsten svarar inte/)).toBeOnTheScreen();
});

test('says that a provider sign-in has revoked the password', async () => {
  const signIn = buildTokens({ canResetPassword: true, isPasswordRevoked: true });
  const { user } = await renderSignIn({
    credentials: { google: { identityToken: 'token-1' } },
    handlers: { 'POST /auth/google': signIn },
  });

  await user.press(await findGoogleButton());

  expect(await screen.findByText(/tidigare lösenordet tagits bort/)).toBeOnTheScreen();
});
