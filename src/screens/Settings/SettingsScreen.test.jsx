import { screen } from '@testing-library/react-native';

import { createFakeKeyValueStorage } from '../../../dev/fakes/storage';
import { buildMe } from '../../../test/factories/users';
import { renderApp } from '../../../test/renderApp';
import { waitForRequestBody } from '../../../test/waitForRequestBody';

const ENGLISH_LOCALE = { getLanguageTags: () => ['en-GB'], getTimeZone: () => 'Europe/Stockholm' };

const renderSettings = options => renderApp({ path: 'settings', ...options });

test("follows the phone's language without changing the account's", async () => {
  const { fakeApi } = await renderSettings({ locale: ENGLISH_LOCALE });

  await screen.findByRole('heading', { name: 'Settings' });

  expect(fakeApi.getRequests('PATCH /me')).toEqual([]);
});

test('ignores an unreadable stored language', async () => {
  const keyValueStorage = createFakeKeyValueStorage();
  await keyValueStorage.setItem('language', '{');

  await renderSettings({ keyValueStorage });

  expect(await screen.findByRole('heading', { name: 'Inställningar' })).toBeOnTheScreen();
});

test('saves the default visibility', async () => {
  const { fakeApi, user } = await renderSettings({ handlers: { 'PATCH /me': buildMe() } });

  await user.press(await screen.findByRole('radio', { name: 'Privat' }));

  expect(await waitForRequestBody(fakeApi, 'PATCH /me')).toEqual({ defaultVisibility: 'private' });
});

test('shows the stored visibility again when saving fails', async () => {
  const { user } = await renderSettings();

  await user.press(await screen.findByRole('radio', { name: 'Privat' }));
  await screen.findByText(/Det här kräver internet/);

  expect(screen.getByRole('radio', { name: 'Följare' })).toBeChecked();
});

test('opens a mail to the contact address', async () => {
  const { services, user } = await renderSettings();

  await user.press(await screen.findByRole('button', { name: /Kontakta oss/ }));

  expect(services.deepLinks.openedUrls).toEqual([`mailto:${services.config.contactEmail}`]);
});
