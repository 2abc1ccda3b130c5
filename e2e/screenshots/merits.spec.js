import { signInToDemoAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { openOwnHorse } from '../support/horses';

test.beforeEach(async ({ phone }) => {
  await phone.launch(await signInToDemoAccount('elin'));
  await openOwnHorse(phone, 'Hrafna');
  await phone.chooseOption(phone.t('horses.tabs.merits'));
});

test('results', async ({ phone, captureScreen }) => {
  await captureScreen('merits-tab');
  await phone.getByText('T3').click();
  await captureScreen('merits-result-history');
  await phone.pressButton(phone.t('merits.result.add'));
  await captureScreen('merits-result-form');
  await phone.pressButton(phone.t('common.save'));
  await captureScreen('merits-result-form-errors');
});

test('assessment', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.page.getByRole('button', { name: 'Strömsholm' }).click();
  await captureScreen('merits-assessment');
  await phone.pressButton(t('common.edit'));
  await captureScreen('merits-assessment-form');
  await phone.getByText(t('merits.assessment.delete')).scrollIntoViewIfNeeded();
  await captureScreen('merits-assessment-form-end');
  await phone.pressButton(t('merits.assessment.enterMarks'));
  await captureScreen('merits-assessment-keypad');
});
