import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createHorse, launchHorseProfile } from './support/horses';
import { buildRideFile, buildTextFile, pickGpxFiles, readSharedFile } from './support/progress';
import { chooseSessionAction, createGpsRide } from './support/sessions';

const RIDE_FILE = buildRideFile({ name: 'Sjörundan', startedAt: '2024-06-02T08:00:00Z' });

const listSessions = async account =>
  (await account.api.get(`/users/${account.id}/sessions`)).items;

async function openImport(phone) {
  const account = await createAccount();
  await launchHorseProfile(phone, account, await createHorse(account));
  await phone.pressButton('Importera GPX-filer');
  return account;
}

async function importOneRide(phone, account) {
  await phone.pressButton('Importera 1 ritt');
  await expect.poll(() => listSessions(account)).toHaveLength(1);
  return (await listSessions(account))[0];
}

test('a ride is imported as private although another file is refused', async ({ phone }) => {
  const account = await openImport(phone);

  await pickGpxFiles(phone, [buildTextFile('kvitto.txt', 'Hö, 12 balar'), RIDE_FILE]);

  await expect(phone.getByText('Det här är ingen GPX-fil, eller så är den skadad.')).toBeVisible();
  expect(await importOneRide(phone, account)).toMatchObject({
    localDate: '2024-06-02',
    durationS: 2100,
    notes: 'Sjörundan',
    visibility: 'private',
    isImported: true,
  });
});

test('a deleted ride can be imported again', async ({ phone }) => {
  const account = await openImport(phone);
  await pickGpxFiles(phone, [RIDE_FILE]);
  const deletedRide = await importOneRide(phone, account);
  await account.api.delete(`/sessions/${deletedRide.id}`);

  await pickGpxFiles(phone, [RIDE_FILE], 'gpx.pickMoreFiles');

  expect((await importOneRide(phone, account)).id).not.toBe(deletedRide.id);
});

test('an exported ride is recognized as already in the diary', async ({ phone }) => {
  const account = await createAccount();
  const ride = await createGpsRide(account, { horseId: (await createHorse(account)).id });
  await phone.launch(account);
  await phone.openLink(`sessions/${ride.id}`);
  const { fileName, buffer } = await readSharedFile(phone, () =>
    chooseSessionAction(phone, 'Exportera som GPX'),
  );

  await phone.openLink('import');
  await pickGpxFiles(phone, [buildTextFile(fileName, buffer)]);

  await expect(phone.getByText('Finns redan i din dagbok')).toBeVisible();
});
