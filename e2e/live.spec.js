import { expect, test } from './support/fixtures';
import { createRiderWithContacts, toggleContact } from './support/live';
import { launchConnected } from './support/notifications';
import { endRide, startRide } from './support/record';

const getCoordinates = phone => phone.getByText(/^\d+\.\d{5}, \d+\.\d{5}$/);

/** Starts a shared ride on `phone`, and opens it from the notification on a second phone. */
async function startWatchedRide({ phone, openPhone }) {
  const { rider, contacts } = await createRiderWithContacts({
    riderName: 'Tove Ek',
    contactNames: ['Maja Lund', 'Sara Berg'],
  });
  const viewerPhone = await openPhone();
  await launchConnected(viewerPhone, contacts[0]);
  await phone.launch(rider);
  await phone.openTab('Record');
  await phone.page.getByRole('switch', { name: 'Dela live' }).click();
  await toggleContact(phone, 'Maja Lund');
  await toggleContact(phone, 'Sara Berg');
  await phone.pressButton('Dela ritten');
  await startRide(phone);
  await viewerPhone.getByText('Tove Ek delar sin ritt med dig').click();
  await getCoordinates(viewerPhone).waitFor();
  return viewerPhone;
}

async function expectMovement(viewerPhone) {
  const coordinates = await getCoordinates(viewerPhone).textContent();
  await expect(getCoordinates(viewerPhone)).not.toHaveText(coordinates);
}

test('a viewer follows a ride through dropped connections to its end', async ({
  phone,
  openPhone,
}) => {
  const viewerPhone = await startWatchedRide({ phone, openPhone });
  await expect(phone.getByText('Live · 1 följer')).toBeVisible();

  await viewerPhone.setOnline(false);
  await expect(viewerPhone.getByText('Anslutningen bröts')).toBeVisible();
  await viewerPhone.setOnline(true);
  await expectMovement(viewerPhone);

  await phone.setOnline(false);
  await expect(phone.getByText('Når inte fram')).toBeVisible();
  await phone.setOnline(true);
  await expectMovement(viewerPhone);

  await phone.setOnline(false);
  await endRide(phone);
  await phone.setOnline(true);
  await expect(viewerPhone.getByText('Ritten är avslutad')).toBeVisible();
});

test('a removed viewer loses the ride at once', async ({ phone, openPhone }) => {
  const viewerPhone = await startWatchedRide({ phone, openPhone });

  await phone.pressButton('Live · 1 följer');
  await toggleContact(phone, 'Maja Lund');

  await expect(viewerPhone.getByText('Ritten delas inte med dig')).toBeVisible();
});

test('a viewer is alerted when the rider stands still', async ({ phone, openPhone }) => {
  const viewerPhone = await startWatchedRide({ phone, openPhone });

  await phone.advanceRide({ durationS: 360, speedMs: 0 });

  await expect(viewerPhone.getByText(/^Tove Ek har inte rört sig på \d minuter$/)).toBeVisible();
});

test('the shared link leads to a page that opens the ride', async ({ phone, openPhone }) => {
  const viewerPhone = await startWatchedRide({ phone, openPhone });
  await phone.pressButton('Live · 1 följer');
  await phone.pressButton('Skicka länk');
  const [{ message }] = await phone.page.evaluate(
    () => window.preview.services.shareSheet.sharedItems,
  );
  const url = message.split(' ').at(-1);

  await viewerPhone.page.goto(url);

  await expect(viewerPhone.getByRole('link', 'Öppna Hovtakt')).toHaveAttribute(
    'href',
    `hovtakt://live/${url.split('/').at(-1)}`,
  );
});
