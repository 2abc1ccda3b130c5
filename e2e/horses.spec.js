import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createHorse, launchHorseProfile, openOwnHorse } from './support/horses';
import { pickPhotos } from './support/photos';
import { createManualSession } from './support/sessions';

test('an imported horse has its pedigree', async ({ phone }) => {
  await phone.launch(await createAccount());
  await phone.openTab('Horses');

  await phone.pressButton('Lägg till häst');
  await phone.fillField('FEIF-ID', 'is 2015.1.87-654');
  await phone.pressButton('Hämta från stamboken');
  await phone.page.getByText('Uppgifterna är hämtade').waitFor();
  await phone.pressButton('Spara');

  await openOwnHorse(phone, 'Fálki frá Litla-Hvammi');
  await phone.chooseOption('Stamtavla');
  await expect(phone.getByText('Örn')).toBeVisible();
});

test('shoeing is due after the chosen number of weeks', async ({ phone }) => {
  const account = await createAccount();
  await launchHorseProfile(phone, account, await createHorse(account));

  await phone.getByText('Håll koll på skoningen').click();
  await phone.pressButton('En vecka kortare');
  await phone.pressButton('Spara');

  await phone.openTab('Horses');
  await expect(phone.getByText('Skoning om 42 dagar')).toBeVisible();
});

test('a profile opens with its statistics after a cold start offline', async ({ phone }) => {
  const account = await createAccount();
  const horse = await createHorse(account);
  await createManualSession(account, { horseId: horse.id });
  await launchHorseProfile(phone, account, horse);
  await phone.waitUntilCached('weeklyStatistics');
  await phone.setOnline(false);

  await phone.restart();
  await openOwnHorse(phone, horse.name);

  await expect(phone.getByRole('radio', 'Sträcka 6,0 km')).toBeVisible();
});

test.describe('a photo whose upload is stalled', () => {
  test.beforeEach(async ({ phone }) => {
    const account = await createAccount();
    await launchHorseProfile(phone, account, await createHorse(account));
    await phone.stallRequests('/media');
    await phone.pressButton('Redigera häst');
    await pickPhotos(phone, 1, 'photos.addPhoto');
    await phone.getByRole('button', phone.t('photos.changePhoto')).waitFor();
    await phone.pressButton('Spara');
    await phone.getByRole('button', 'Redigera häst').waitFor();
  });

  test('is on the cover at once', async ({ phone }) => {
    await expect(phone.page.locator('img:visible')).toHaveCount(1);
  });

  test('is in the list after a restart', async ({ phone }) => {
    await phone.restart();

    await phone.openTab('Horses');

    await expect(phone.getByRole('button', /Hrafna/).locator('img')).toHaveCount(1);
  });

  test('leaves the upload queue when it is removed', async ({ phone }) => {
    await phone.pressButton('Redigera häst');

    await phone.pressButton(phone.t('photos.changePhoto'));
    await phone.pressButton(phone.t('photos.removePhoto'));
    await phone.pressButton('Spara');

    await phone.getByRole('button', 'Redigera häst').waitFor();
    await expect(phone.getByText(phone.t('sync.banner.sending'))).toBeHidden();
  });
});
