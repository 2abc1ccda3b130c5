import { randomUUID } from 'node:crypto';

import { createAccount, signInToDemoAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createHorse, launchHorseProfile, openOwnHorse } from '../support/horses';
import { pickPhotos } from '../support/photos';

const LONG_NAME = 'Aðalbjörg-Hrafnhildur frá Syðri-Gegnishólum í Gaulverjabæjarhreppi';

test('horse list and profile', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.launch(await signInToDemoAccount('elin'));
  await phone.openTab('Horses');
  await captureScreen('horses-list');

  await openOwnHorse(phone, 'Hrafna');
  await captureScreen('horses-overview');
  await phone.getByText(t('horses.members.manage')).scrollIntoViewIfNeeded();
  await captureScreen('horses-overview-end');
  await phone.pressButton(t('horses.diary.showAll'));
  await captureScreen('horses-diary');
  await phone.chooseOption(t('horses.tabs.pedigree'));
  await phone.getByText(t('horses.ancestors.damDam')).scrollIntoViewIfNeeded();
  await captureScreen('horses-pedigree');
});

test('shoeing', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.launch(await signInToDemoAccount('elin'));
  await openOwnHorse(phone, 'Stjarna');
  await captureScreen('horses-shoeing-overdue');

  await phone.pressButton(t('common.back'));
  await openOwnHorse(phone, 'Glói');
  await captureScreen('horses-shoeing-due');
  await phone.pressButton(t('horses.shoeing.edit'));
  await captureScreen('horses-shoeing-sheet');
});

test('team', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.launch(await signInToDemoAccount('elin'));
  await openOwnHorse(phone, 'Hrafna');
  await phone.pressButton(t('common.moreActions'));
  await captureScreen('horses-menu');
  await phone.pressButton(t('horses.delete.action'));
  await captureScreen('horses-delete');
  await phone.pressButton(t('common.cancel'));

  await phone.pressButton(t('common.moreActions'));
  await phone.pressButton(t('horses.transfer.action'));
  await captureScreen('horses-transfer');
  await phone.pressButton(t('common.close'));

  await phone.pressButton(t('common.moreActions'));
  await phone.pressButton(t('horses.members.title'));
  await captureScreen('horses-members');
  await phone.getByText('Maja Åkesson').click();
  await captureScreen('horses-member-role');
});

test('first horse', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.launch(await createAccount({ language: phone.language }));
  await phone.openTab('Horses');
  await captureScreen('horses-list-empty');
  await phone.pressButton(t('horses.addHorse'));
  await captureScreen('horses-form');
  await phone.pressButton(t('common.save'));
  await captureScreen('horses-form-errors');

  await phone.fillField(t('horses.form.registryId'), 'SE2016204417');
  await phone.pressButton(t('horses.import.action'));
  await phone.page.getByText(t('horses.import.reasons.not_found')).scrollIntoViewIfNeeded();
  await captureScreen('horses-import-unknown');
  await phone.fillField(t('horses.form.registryId'), 'IS2015187654');
  await phone.pressButton(t('horses.import.action'));
  await phone.getByText(t('horses.import.found')).scrollIntoViewIfNeeded();
  await captureScreen('horses-import-found');

  await pickPhotos(phone, 1, 'photos.addPhoto');
  await phone.getByRole('button', t('photos.changePhoto')).waitFor();
  await phone.pressButton(t('common.save'));
  await openOwnHorse(phone, 'Fálki');
  await phone.page.locator('img[src*="/media/"]').first().waitFor({ state: 'attached' });
  await captureScreen('horses-photo');
});

test('new horse with a long name', async ({ phone, captureScreen }) => {
  const { t } = phone;
  const account = await createAccount({ language: phone.language });
  await createHorse(account, { name: LONG_NAME, sire: LONG_NAME, sireDam: LONG_NAME });
  await phone.launch(account);
  await openOwnHorse(phone, LONG_NAME);
  await captureScreen('horses-overview-empty');
  await phone.chooseOption(t('horses.tabs.merits'));
  await captureScreen('merits-empty');
  await phone.chooseOption(t('horses.tabs.pedigree'));
  await captureScreen('horses-pedigree-long-names');

  await phone.setOnline(false);
  await phone.chooseOption(t('horses.tabs.diary'));
  await captureScreen('horses-diary-empty-offline');
});

test('horse of another rider', async ({ phone, captureScreen }) => {
  const owner = await signInToDemoAccount('johan');
  const [horse] = (await owner.api.get('/horses')).items;
  await launchHorseProfile(phone, await signInToDemoAccount('elin'), horse);
  await expect(phone.getByRole('heading', horse.name)).toBeVisible();
  await captureScreen('horses-non-member');

  await phone.openLink(`horses/${randomUUID()}`);
  await expect(phone.getByText(phone.t('common.errorStates.notFound.title'))).toBeVisible();
  await captureScreen('horses-removed');
});

test('horse list while loading', async ({ phone, captureScreen }) => {
  await phone.stallRequests('/horses');
  await phone.launch(await signInToDemoAccount('elin'));
  await phone.openTab('Horses');
  await captureScreen('horses-list-loading', { isLoading: true });
});

test('horse list after a failure', async ({ phone, captureScreen }) => {
  await phone.failRequests('/horses');
  await phone.launch(await signInToDemoAccount('elin'));
  await phone.openTab('Horses');
  await captureScreen('horses-list-error');
});
