import { createAccount } from './support/accounts';
import { createEvent } from './support/events';
import { expect, test } from './support/fixtures';
import { launchConnected } from './support/notifications';

async function launchOwnEvent(phone) {
  const account = await createAccount();
  const eventId = await createEvent(account);
  await phone.launch(account);
  await phone.openLink(`events/${eventId}`);
}

test('opens a newly created event', async ({ phone }) => {
  await phone.launch(await createAccount());
  await phone.openLink('events');

  await phone.pressButton('Nytt event');
  await phone.fillField('Namn', 'Månskensritt');
  await phone.fillField('Plats', 'Sjöängen');
  await phone.pressButton('Skapa event');

  await expect(phone.getByRole('heading', 'Månskensritt')).toBeVisible();
});

test('lists a rider who signs up', async ({ phone }) => {
  const eventId = await createEvent(await createAccount());
  await phone.launch(await createAccount({ displayName: 'Ylva Strand' }));
  await phone.openLink(`events/${eventId}`);

  await phone.pressButton('Anmäl mig');

  await expect(phone.getByRole('button', /Ylva Strand/)).toBeVisible();
});

test('removes a rider who withdraws', async ({ phone }) => {
  await launchOwnEvent(phone);
  await phone.pressButton('Anmäl mig');

  await phone.pressButton('Avanmäl mig');

  await expect(phone.getByText('Ingen har anmält sig.')).toBeVisible();
});

test('shows an edited location', async ({ phone }) => {
  await launchOwnEvent(phone);

  await phone.pressButton('Fler val');
  await phone.pressButton('Redigera');
  await phone.fillField('Plats', 'Ovalbanan');
  await phone.pressButton('Spara');

  await expect(phone.getByText('Ovalbanan')).toBeVisible();
});

test('keeps the coordinates when an edit leaves the location unchanged', async ({ phone }) => {
  const account = await createAccount();
  const eventId = await createEvent(account, { lat: 59.86, lng: 17.64 });
  await phone.launch(account);
  await phone.openLink(`events/${eventId}`);

  await phone.pressButton('Fler val');
  await phone.pressButton('Redigera');
  await phone.fillField('Namn', 'Passträning');
  await phone.pressButton('Spara');
  await phone.getByRole('heading', 'Passträning').waitFor();

  expect(await account.api.get(`/events/${eventId}`)).toMatchObject({ lat: 59.86, lng: 17.64 });
});

test('leads a participant from a cancellation to the event', async ({ phone }) => {
  const [organizer, participant] = await Promise.all([createAccount(), createAccount()]);
  const eventId = await createEvent(organizer);
  await participant.api.put(`/events/${eventId}/signup`);
  await launchConnected(phone, participant);

  await organizer.api.post(`/events/${eventId}/cancel`);
  await phone.pressButton(/Gångartsträning/);

  await expect(phone.page.getByRole('alert')).toHaveText('Eventet är inställt.');
});
