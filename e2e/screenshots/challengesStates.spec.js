import { signInToDemoAccount } from '../support/accounts';
import { test } from '../support/fixtures';

const API_PATHS_BY_LINK = {
  events: '/events*',
  challenges: '/challenges*',
  awards: '/users/*/awards',
};

for (const state of ['loading', 'error']) {
  test(`events, challenges and awards: ${state}`, async ({ phone, captureScreen }) => {
    const isLoading = state === 'loading';
    for (const apiPath of Object.values(API_PATHS_BY_LINK)) {
      await (isLoading ? phone.stallRequests(apiPath) : phone.failRequests(apiPath));
    }
    await phone.launch(await signInToDemoAccount('maja'));
    for (const link of Object.keys(API_PATHS_BY_LINK)) {
      await phone.openLink(link);
      await phone.getByRole('heading', phone.t(`${link}.title`)).waitFor();
      await captureScreen(`${link}-${state}`, { isLoading });
    }
  });
}
