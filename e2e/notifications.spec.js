import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { launchConnected, shareHorseWith } from './support/notifications';

const SHARED_HORSE = { ownerName: 'Ylva Strand', horseName: 'Blesi' };

async function launchNewAccount(phone) {
  const account = await createAccount();
  await launchConnected(phone, account);
  return account;
}

test('an arriving notification opens its subject', async ({ phone }) => {
  await shareHorseWith(await launchNewAccount(phone), SHARED_HORSE);

  await phone.pressButton(/Ylva Strand/);

  await expect(phone.getByRole('heading', 'Blesi')).toBeVisible();
});

test('reading the list clears the badge', async ({ phone }) => {
  const account = await createAccount();
  await shareHorseWith(account, SHARED_HORSE);
  await phone.launch(account);

  await phone.pressButton('Notiser, 1 oläst');
  await expect(phone.getByRole('button', /^Oläst, Ylva Strand/)).toBeVisible();
  await phone.pressButton('Tillbaka');

  await expect(phone.getByRole('button', 'Notiser')).toBeVisible();
});

test('a notification sent while offline is counted after reconnecting', async ({ phone }) => {
  const account = await launchNewAccount(phone);
  await phone.setOnline(false);
  await shareHorseWith(account, SHARED_HORSE);

  await phone.setOnline(true);

  await expect(phone.getByRole('button', 'Notiser, 1 oläst')).toBeVisible();
});

test('a toggle that is turned off is stored on the server', async ({ phone }) => {
  const account = await launchNewAccount(phone);
  await phone.pressButton('Notiser');
  await phone.pressButton('Notisinställningar');

  await phone.getByRole('switch', /Delade hästar/).click();

  await expect
    .poll(() => account.api.get('/me/notification-settings'))
    .toEqual({ disabledCategories: ['horses'] });
});
