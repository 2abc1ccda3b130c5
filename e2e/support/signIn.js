import { randomUUID } from 'node:crypto';

import { fetchSentMails } from '../../dev/preview/sentMails';
import { API_URL } from './addresses';
import { expect } from './fixtures';

export const generateEmail = (name = 'tove') => `${name}.${randomUUID().slice(0, 8)}@example.com`;

async function waitForLatestMail(email) {
  const findMail = async () =>
    (await fetchSentMails(API_URL)).find(mail => mail.recipient === email);
  await expect.poll(findMail).toBeDefined();
  return findMail();
}

/** Follows the latest mail to `email` as a phone does: through the server's page into the app. */
export async function openMailLink(phone, email) {
  const { url } = await waitForLatestMail(email);
  const html = await (await fetch(url)).text();
  await phone.openLink(html.match(/href="hovtakt:\/\/([^"]+)"/)[1]);
}

/** Starts on the first sign-in screen. */
export async function enterEmail(phone, email) {
  await phone.pressButton(phone.t('account.continueWithEmail'));
  await phone.fillField(phone.t('account.email'), email);
}

/** Presses the button whose label has the key `labelKey`, and waits until the link is sent. */
export async function requestLink(phone, labelKey) {
  await phone.pressButton(phone.t(labelKey));
  await phone.getByRole('heading', phone.t('account.linkSent.title')).waitFor();
}

export async function signInWithPassword(phone, { email, password }) {
  await enterEmail(phone, email);
  await phone.fillField(phone.t('account.password'), password);
  await phone.pressButton(phone.t('account.signIn.action'));
}

export async function launchSettings(phone, account) {
  await phone.launch(account);
  await phone.openLink('settings');
  await phone.getByRole('heading', phone.t('settings.title')).waitFor();
}
