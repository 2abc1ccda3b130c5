import { randomUUID } from 'node:crypto';

import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';

test('a new rider signs up, sets up a profile and reaches the feed', async ({ phone }) => {
  await phone.launch();

  await phone.pressButton('Fortsätt med e-post');
  await phone.chooseOption('Jag är ny');
  await phone.fillField('E-postadress', `${randomUUID()}@example.com`);
  await phone.fillField('Lösenord', randomUUID());
  await phone.pressButton('Skapa konto');
  await phone.fillField('Namn', 'Tove Ek');
  await phone.pressButton('Kom igång');

  await expect(phone.getByRole('heading', 'Flöde')).toBeVisible();
});

test('a cold start without a network opens signed in', async ({ phone }) => {
  await phone.launch(await createAccount());
  await phone.waitUntilCached('Tove Ek');
  await phone.setOnline(false);

  await phone.restart();
  await phone.openTab('Horses');

  await expect(phone.getByRole('heading', 'Hästar')).toBeVisible();
});

test('the name from Apple is suggested in the profile set-up', async ({ phone }) => {
  await phone.launch();

  await phone.pressButton('Fortsätt med Apple');

  await expect(phone.getByRole('textbox', 'Namn')).toHaveValue('Åsa Lind');
});

test('the privacy page opens before sign-in', async ({ phone }) => {
  await phone.launch();

  await phone.pressButton('Så hanterar vi dina uppgifter');

  await expect(phone.getByRole('heading', 'Integritet')).toBeVisible();
});
