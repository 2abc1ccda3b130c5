import { screen } from '@testing-library/react-native';

import { buildErrorReply, NETWORK_FAILURE } from '../../../test/createFakeApi';
import { buildTokens } from '../../../test/factories/users';
import { renderApp } from '../../../test/renderApp';
import { waitForRequestBody } from '../../../test/waitForRequestBody';

const REDEEM_ROUTE = 'POST /auth/email-link/redeem';

function openLink({ email = 'tove@example.com', isSignedIn, reply = buildTokens() } = {}) {
  return renderApp({
    isSignedIn,
    path: 'email-link?code=code-1',
    handlers: {
      'POST /auth/email-link/preview': { email, purpose: 'signIn' },
      [REDEEM_ROUTE]: reply,
    },
  });
}

test.each([
  ['signed out', false, 'Är det här du?'],
  ['signed in', true, 'Byta konto?'],
])('asks before using an unexpected link when %s', async (_state, isSignedIn, expectedTitle) => {
  const { fakeApi } = await openLink({ email: 'stranger@example.com', isSignedIn });

  await screen.findByRole('heading', { name: expectedTitle });

  expect(fakeApi.getRequests(REDEEM_ROUTE)).toEqual([]);
});

test("uses the current account's link once, with its token", async () => {
  const { fakeApi } = await openLink();

  await screen.findByText('Adressen är bekräftad');

  expect(fakeApi.getRequests(REDEEM_ROUTE).map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer access-1',
  ]);
});

test('shows a link as expired when it expires after the preview', async () => {
  await openLink({ reply: buildErrorReply(410, 'link_expired') });

  expect(await screen.findByText('Länken gäller inte längre')).toBeOnTheScreen();
});

test('retries a link after a lost connection', async () => {
  const { fakeApi, user } = await openLink({ reply: NETWORK_FAILURE });
  await waitForRequestBody(fakeApi, REDEEM_ROUTE);
  fakeApi.handlers[REDEEM_ROUTE] = buildTokens();

  await user.press(await screen.findByRole('button', { name: 'Försök igen' }));

  expect(await screen.findByText('Adressen är bekräftad')).toBeOnTheScreen();
});
