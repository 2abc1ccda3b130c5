import { screen } from '@testing-library/react-native';

import { buildErrorReply } from '../../../test/createFakeApi';
import { buildTokens } from '../../../test/factories/users';
import { renderApp } from '../../../test/renderApp';

async function submitCredentials({ handlers, email = 'tove@example.com' }) {
  const { user } = await renderApp({ isSignedIn: false, handlers });
  await user.press(screen.getByRole('button', { name: 'Fortsätt med e-post' }));
  await user.paste(screen.getByLabelText('E-postadress'), email);
  await user.paste(screen.getByLabelText('Lösenord'), 'a long password');
  await user.press(screen.getByRole('button', { name: 'Logga in' }));
}

test('opens the feed after a sign-in', async () => {
  await submitCredentials({ handlers: { 'POST /auth/sign-in': buildTokens() } });

  expect(await screen.findByRole('heading', { name: 'Flöde' })).toBeOnTheScreen();
});

test('says that the credentials are wrong', async () => {
  await submitCredentials({
    handlers: { 'POST /auth/sign-in': buildErrorReply(401, 'invalid_credentials') },
  });

  expect(await screen.findByText('Fel e-postadress eller lösenord.')).toBeOnTheScreen();
});

test('shows an error at an incomplete address', async () => {
  await submitCredentials({ email: 'tove@' });

  expect(await screen.findByText(/Skriv en hel e-postadress/)).toBeOnTheScreen();
});
