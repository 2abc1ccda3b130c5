import { createAccount, signInToDemoAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { createHorse } from '../support/horses';
import { createManualSession } from '../support/sessions';

test('awards', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.launch(await signInToDemoAccount('elin'));
  await phone.openLink('awards');
  await captureScreen('awards-list');
  await phone.pressButton(t('awards.reachedLabel', { title: t('awards.titles.sessions_25') }));
  await captureScreen('awards-reached');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('awards.lockedLabel', { title: t('awards.titles.tolt_hours_100') }));
  await captureScreen('awards-locked');
  await phone.pressButton(t('common.close'));
  await phone.openLink(`awards?userId=${(await signInToDemoAccount('sara')).id}`);
  await captureScreen('awards-other-rider');
  await phone.openLink(`awards?userId=${(await createAccount()).id}`);
  await captureScreen('awards-none-shared');
});

test('first awards', async ({ phone, captureScreen }) => {
  const account = await createAccount({ language: phone.language });
  await phone.launch(account);
  await phone.openLink('awards');
  await phone.getByText(phone.t('awards.firstStep')).waitFor();
  await phone.setOnline(false);
  await captureScreen('awards-empty-offline');
  await phone.setOnline(true);

  const horse = await createHorse(account);
  await createManualSession(account, { horseId: horse.id, distanceM: 50_000, durationS: 21_600 });
  await phone.restart();
  await phone.getByRole('button', phone.t('awards.celebration.open')).waitFor();
  await phone.configureSimulation({ clockRate: 0 });
  await captureScreen('awards-celebration');
});
