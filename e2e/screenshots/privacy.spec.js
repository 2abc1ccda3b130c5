import { createAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { addHorseMember, createHorse } from '../support/horses';
import { typeDeletionWord } from '../support/privacy';

test('privacy page and export', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.launch(await createAccount({ language: phone.language }));
  await phone.openLink('settings/privacy');
  await captureScreen('privacy-policy');
  await phone.page.getByText('(IMY)').scrollIntoViewIfNeeded();
  await captureScreen('privacy-policy-end');

  await phone.openLink('settings/export');
  await captureScreen('privacy-export');

  await phone.page.evaluate(() => {
    window.preview.services.fileStorage.download = () =>
      new Promise((_resolve, reject) => {
        window.failDownload = reject;
      });
  });
  await phone.pressButton(t('privacy.export.download'));
  await captureScreen('privacy-export-downloading');
  await phone.page.evaluate(() => window.failDownload(new Error('Connection lost')));
  await captureScreen('privacy-export-offline');
});

test('account deletion', async ({ phone, captureScreen }) => {
  const { t } = phone;
  const owner = await createAccount({ language: phone.language });
  const member = await createAccount({ displayName: 'Aðalheiður Sigurbjörnsdóttir Hammarskiöld' });
  const horse = await createHorse(owner, { name: 'Hrafnfaxi frá Syðri-Gegnishólum' });
  await addHorseMember({ owner, horse, member, role: 'coowner' });
  await createHorse(owner, { name: 'Glói' });
  await phone.launch(owner);
  await phone.openLink('settings/delete-account');
  await captureScreen('privacy-delete');
  await phone.getByText(t('privacy.deletion.horseDeleted')).scrollIntoViewIfNeeded();
  await captureScreen('privacy-delete-horses');

  await typeDeletionWord(phone, t('privacy.deletion.word'));
  await captureScreen('privacy-delete-confirm');

  await phone.setOnline(false);
  await phone.pressButton(t('privacy.deletion.confirm'));
  await phone.getByText(t('errors.network')).waitFor();
  await captureScreen('privacy-delete-offline');

  await phone.setOnline(true);
  await phone.pressButton(t('privacy.deletion.confirm'));
  await phone.getByRole('dialog', t('privacy.deletion.doneTitle')).waitFor();
  await captureScreen('privacy-delete-done');
});

test('account deletion loading', async ({ phone, captureScreen }) => {
  await phone.stallRequests('/me/deletion-preview');
  await phone.launch(await createAccount({ language: phone.language }));
  await phone.openLink('settings/delete-account');
  await captureScreen('privacy-delete-loading', { isLoading: true });
});

test('account deletion error', async ({ phone, captureScreen }) => {
  await phone.failRequests('/me/deletion-preview');
  await phone.launch(await createAccount({ language: phone.language }));
  await phone.openLink('settings/delete-account');
  await captureScreen('privacy-delete-error');
});
