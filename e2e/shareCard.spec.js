import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createHorse, launchHorseProfile } from './support/horses';
import { openUnsentRide, readSharedFile } from './support/progress';
import { createGpsRide } from './support/sessions';

const readPngSize = buffer => ({ width: buffer.readUInt32BE(16), height: buffer.readUInt32BE(20) });

for (const template of ['Rutt', 'Foto']) {
  test(`the template ${template} is shared as a 1080 × 1920 PNG`, async ({ phone }) => {
    const account = await createAccount();
    const ride = await createGpsRide(account, { horseId: (await createHorse(account)).id });
    await phone.launch(account);
    await phone.openLink(`sessions/${ride.id}`);
    await phone.pressButton('Dela som bild');
    await phone.chooseOption(template);

    const { buffer } = await readSharedFile(phone, () => phone.pressButton('Dela bilden'));

    expect(readPngSize(buffer)).toEqual({ width: 1080, height: 1920 });
  });
}

test('the card of an unsent ride has no route', async ({ phone }) => {
  const account = await createAccount();
  await launchHorseProfile(phone, account, await createHorse(account));
  await openUnsentRide(phone);

  await phone.pressButton('Dela som bild');

  await expect(phone.getByText('Rutten kan vara med när ritten har skickats.')).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /^Bild med rutt/ })).toHaveCount(0);
});
