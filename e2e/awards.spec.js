import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createHorse } from './support/horses';

test('shares the first award from its celebration', async ({ phone }) => {
  const account = await createAccount();
  await createHorse(account);
  await phone.launch(account);
  await phone.openLink('quick-log');
  await phone.fillField('Tid, min', '45');
  await phone.pressButton('Spara pass');

  await phone.pressButton('Visa utmärkelsen');
  await phone.pressButton('Dela i flödet');

  await expect
    .poll(async () => (await account.api.get('/feed')).items.map(item => item.kind))
    .toContain('award');
});
