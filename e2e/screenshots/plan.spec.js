import { createAccount, signInToDemoAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { addHorseMember, createHorse, launchHorseProfile } from '../support/horses';
import { createWeekPlan, dragRow, getPlanRow } from '../support/plan';
import { scrollToText } from '../support/progress';

async function openPlan(phone, account) {
  await phone.launch(account ?? (await signInToDemoAccount('elin')));
  await phone.openTab('Plan');
}

test('weeks', async ({ phone, captureScreen }) => {
  await openPlan(phone);
  await getPlanRow(phone, 'Töltpass').waitFor();
  await captureScreen('plan-week');

  await phone.chooseOption('Stjarna');
  await captureScreen('plan-fellow-rider');

  await phone.chooseOption('Hrafna');
  await phone.pressButton(phone.t('plan.previousWeek'));
  await captureScreen('plan-past-week');

  await phone.chooseOption('Glói');
  await captureScreen('plan-past-week-empty');

  await phone.pressButton(phone.t('plan.nextWeek'));
  await phone.setOnline(false);
  await captureScreen('plan-templates-offline');
});

test('sheets', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await openPlan(phone);
  await phone.pressButton(t('plan.replace.action'));
  await captureScreen('plan-template-sheet');

  await phone.pressButton(t('plan.clear.action'));
  await captureScreen('plan-clear-confirmation');

  await phone.pressButton(t('common.cancel'));
  await phone.pressButton(t('common.close'));
  await getPlanRow(phone, 'Töltpass').click();
  await captureScreen('plan-item-menu');

  await phone.pressButton(t('common.edit'));
  await phone.getByRole('radio', t('plan.editor.anyone')).waitFor();
  await captureScreen('plan-editor');

  await phone.fillField(t('plan.editor.duration'), '0');
  await phone.pressButton(t('common.save'));
  await captureScreen('plan-editor-invalid');

  await phone.fillField(t('plan.editor.duration'), '50');
  await phone.setOnline(false);
  await phone.pressButton(t('common.save'));
  await phone.getByText(t('errors.network')).waitFor();
  await captureScreen('plan-editor-offline');
});

test('tick offer', async ({ phone, captureScreen }) => {
  await openPlan(phone);
  await phone.chooseOption('Stjarna');
  await phone.pressButton(phone.t('plan.logSession'));
  await phone.page.getByRole('switch').scrollIntoViewIfNeeded();
  await captureScreen('plan-tick-offer');
});

test('long names and dragging', async ({ phone, captureScreen }) => {
  const account = await createAccount({ displayName: 'Sigurbjörg-Þórdís Guðmundsdóttir' });
  const horse = await createHorse(account, { name: 'Hrafnhildur-Aðalheiður frá Syðri-Völlum' });
  await createWeekPlan(account, horse, [
    { day: 0, title: 'Tempoväxlingar i tölt på ovalbanan inför distriktsmästerskapet' },
    { day: 0, title: 'Stretching', type: 'groundwork', durationMin: 120, assigneeId: account.id },
  ]);
  await openPlan(phone, account);
  await getPlanRow(phone, 'Stretching').waitFor();
  await captureScreen('plan-long-names');

  await dragRow(phone, getPlanRow(phone, 'Stretching'), getPlanRow(phone, 'Tempoväxlingar'));
  await captureScreen('plan-dragging');
});

test('today on the profile, and a refused tick', async ({ phone, captureScreen }) => {
  const { t } = phone;
  const [owner, member] = await Promise.all([createAccount(), createAccount()]);
  const horse = await createHorse(owner);
  await addHorseMember({ owner, member, horse, role: 'coowner' });
  await createWeekPlan(owner, horse);
  await launchHorseProfile(phone, member, horse);
  await scrollToText(phone, t('plan.rideNow'));
  await captureScreen('plan-today-on-profile');

  await getPlanRow(phone, 'Töltpass').click();
  await phone.getByRole('button', t('plan.nextWeek')).waitFor();
  await phone.setOnline(false);
  await phone.getByRole('checkbox', 'Töltpass').click();
  await addHorseMember({ owner, member, horse, role: 'rider' });
  await phone.setOnline(true);
  const banner = phone.getByText(t('plan.outbox.tickRejected', { title: 'Töltpass' }));
  await banner.scrollIntoViewIfNeeded();
  await captureScreen('plan-tick-refused');

  await banner.click();
  await captureScreen('plan-tick-refused-cause');
});

test('no horses', async ({ phone, captureScreen }) => {
  await openPlan(phone, await createAccount());
  await captureScreen('plan-no-horses');
});

test('fellow rider without a plan', async ({ phone, captureScreen }) => {
  const [owner, member] = await Promise.all([createAccount(), createAccount()]);
  await addHorseMember({ owner, member, horse: await createHorse(owner), role: 'rider' });
  await openPlan(phone, member);
  await captureScreen('plan-fellow-rider-empty');
});

test('loading', async ({ phone, captureScreen }) => {
  await phone.stallRequests('/plans');
  await openPlan(phone);
  await phone.getByRole('radio', 'Hrafna').waitFor();
  await captureScreen('plan-loading', { isLoading: true });
});

test('error', async ({ phone, captureScreen }) => {
  await phone.failRequests('/plans');
  await openPlan(phone);
  await captureScreen('plan-error');
});
