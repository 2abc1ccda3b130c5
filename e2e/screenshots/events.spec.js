import { createAccount, signInToDemoAccount } from '../support/accounts';
import { createEvent } from '../support/events';
import { test } from '../support/fixtures';

test('events', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.launch(await signInToDemoAccount('elin'));
  await phone.openLink('events');
  await captureScreen('events-list');
  await phone.pressButton(/Töltträning på ovalbanan/);
  await captureScreen('events-detail');
  await phone.setOnline(false);
  await phone.getByText('Sara Nyberg').scrollIntoViewIfNeeded();
  await captureScreen('events-participants-offline');
  await phone.pressButton(t('common.moreActions'));
  await phone.pressButton(t('events.cancel.action'));
  await captureScreen('events-cancel');
  await phone.pressButton(t('events.cancel.keep'));
  await phone.pressButton(t('common.moreActions'));
  await phone.pressButton(t('common.edit'));
  await captureScreen('events-form');
});

test('first event', async ({ phone, captureScreen }) => {
  const { t, language } = phone;
  const displayName = 'Aðalheiður Sigurbjörnsdóttir Hammarskiöld';
  const account = await createAccount({ displayName, language });
  await phone.launch(account);
  await phone.openLink('events');
  await phone.chooseOption(t('events.scopes.own.label'));
  await captureScreen('events-empty');
  await phone.pressButton(t('events.form.newTitle'));
  await phone.getByRole('heading', t('events.form.newTitle')).waitFor();
  await phone.pressButton(t('events.create'));
  await captureScreen('events-form-errors');

  const eventId = await createEvent(account, {
    kind: 'competition',
    title: 'Distriktsmästerskap för islandshästar i tölt, fyrgång och femgång',
    location: 'Hestamannafélagið Sleipnirs tävlingsanläggning vid Syðri-Gegnishólar',
  });
  await account.api.post(`/events/${eventId}/cancel`);
  await phone.openLink(`events/${eventId}`);
  await captureScreen('events-cancelled-long-names');
});
