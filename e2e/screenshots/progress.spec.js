import { createAccount, signInToDemoAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { createHorse, launchHorseProfile, openOwnHorse } from '../support/horses';
import { scrollToText } from '../support/progress';

const PROGRESS_PATH = '/horses/*/progress?*';

async function openDemoHorse(phone) {
  await phone.launch(await signInToDemoAccount('elin'));
  await openOwnHorse(phone, 'Hrafna');
}

test('progress', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await openDemoHorse(phone);
  await phone.chooseOption(t('horses.tabs.progress'));
  await captureScreen('progress-week');
  await scrollToText(phone, t('progress.comparison.mean'));
  await captureScreen('progress-week-comparison');

  await phone.chooseOption(t('progress.units.month'));
  await phone.pressButton(t('progress.previous.month'));
  await scrollToText(phone, t('progress.calendar.title'));
  await captureScreen('progress-month');
  await scrollToText(phone, t('progress.tolt.mean'));
  await captureScreen('progress-month-gaits');

  await phone.chooseOption(t('progress.units.year'));
  await scrollToText(phone, t('progress.calendar.title'));
  await captureScreen('progress-year');
});

test('progress without content', async ({ phone, captureScreen }) => {
  const { t } = phone;
  const account = await createAccount();
  await launchHorseProfile(phone, account, await createHorse(account));
  await scrollToText(phone, t('common.gaits.trot'));
  await captureScreen('calibration-default');

  await phone.stallRequests(PROGRESS_PATH);
  await phone.chooseOption(t('horses.tabs.progress'));
  await captureScreen('progress-loading', { isLoading: true });
  await phone.failRequests(PROGRESS_PATH);
  await phone.chooseOption(t('progress.units.month'));
  await scrollToText(phone, t('common.retry'));
  await captureScreen('progress-error');

  await phone.page.unrouteAll();
  await phone.setOnline(false);
  await phone.chooseOption(t('progress.units.year'));
  await scrollToText(phone, t('common.errorStates.offline.title'));
  await captureScreen('progress-offline');
  await phone.setOnline(true);
  await scrollToText(phone, t('progress.empty.title'));
  await captureScreen('progress-empty');
});

test('gait calibration and diary filters', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await openDemoHorse(phone);
  await scrollToText(phone, t('common.gaits.tolt'));
  await captureScreen('calibration-learned');
  await phone.pressButton(t('progress.calibration.reset.action'));
  await captureScreen('calibration-reset');
  await phone.pressButton(t('common.cancel'));

  await phone.pressButton(t('horses.diary.showAll'));
  await phone.pressButton(t('horses.filters.allRiders'));
  await captureScreen('diary-rider-sheet');
  await phone.chooseOption('Elin Lindqvist');
  await phone.pressButton(t('horses.filters.allTypes'));
  await captureScreen('diary-type-sheet');
  await phone.chooseOption(t('common.sessionTypes.ride'));
  await captureScreen('diary-filtered');
  await Promise.all([
    phone.page.waitForResponse(/q=tolt/),
    phone.fillField(t('horses.filters.search'), 'tolt'),
  ]);
  await captureScreen('diary-search');
  await phone.fillField(t('horses.filters.search'), 'hoppning');
  await scrollToText(phone, t('horses.filters.emptyTitle'));
  await captureScreen('diary-no-matches');
});
