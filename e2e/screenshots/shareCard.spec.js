import { writeFile } from 'node:fs/promises';

import { createAccount, signInToDemoAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { createHorse, launchHorseProfile } from '../support/horses';
import { openUnsentRide, readSharedFile } from '../support/progress';
import { createGpsRide, createManualSession, VARIED_LEGS } from '../support/sessions';

const ROUTE_PATH = '/sessions/*/public-route';

async function openShareCard(phone, session) {
  await phone.openLink(`sessions/${session.id}`);
  await phone.pressButton(phone.t('shareCard.title'));
}

async function saveSharedPicture(phone, name) {
  const { buffer } = await readSharedFile(phone, () =>
    phone.pressButton(phone.t('shareCard.share')),
  );
  await writeFile(`${test.info().project.name.replace('-', '/')}/${name}.png`, buffer);
}

test('share card', async ({ phone, captureScreen }) => {
  const account = await signInToDemoAccount('elin');
  const { items } = await account.api.get(`/users/${account.id}/sessions`);
  await phone.launch(account);
  await openShareCard(
    phone,
    items.find(({ photos }) => photos.length > 0),
  );

  for (const template of ['route', 'photo']) {
    await phone.chooseOption(phone.t(`shareCard.templates.${template}`));
    await captureScreen(`share-card-${template}`);
    await saveSharedPicture(phone, `share-picture-${template}`);
  }
});

test('share card without a route', async ({ phone, captureScreen }) => {
  const { t } = phone;
  const account = await createAccount({ displayName: 'Þórhildur Aðalsteinsdóttir-Lindqvist' });
  const { id: horseId } = await createHorse(account, {
    name: 'Aðalbjörg-Hrafnhildur frá Syðri-Gegnishólum',
  });
  await phone.launch(account);

  await openShareCard(phone, await createManualSession(account, { horseId }));
  await captureScreen('share-card-manual');
  await phone.pressButton(t('common.close'));
  await openShareCard(
    phone,
    await createGpsRide(account, { horseId, legs: [{ durationS: 60, speedMs: 1.5 }] }),
  );
  await captureScreen('share-card-hidden-route');
  await phone.pressButton(t('common.close'));

  await phone.failRequests(ROUTE_PATH);
  const legs = [...VARIED_LEGS, { durationS: 60, speedMs: 9.5 }, ...VARIED_LEGS];
  await openShareCard(phone, await createGpsRide(account, { horseId, legs }));
  await captureScreen('share-card-error');
  await saveSharedPicture(phone, 'share-picture-long-names');
  await phone.pressButton(t('common.close'));

  await phone.stallRequests(ROUTE_PATH);
  await openShareCard(phone, await createGpsRide(account, { horseId }));
  await captureScreen('share-card-loading', { isLoading: true });
});

test('share card of an unsent ride', async ({ phone, captureScreen }) => {
  const account = await createAccount();
  await launchHorseProfile(phone, account, await createHorse(account));
  await openUnsentRide(phone);
  await phone.pressButton(phone.t('common.moreActions'));
  await captureScreen('gpx-export-menu');
  await phone.pressButton(phone.t('common.close'));
  await phone.pressButton(phone.t('shareCard.title'));
  await captureScreen('share-card-unsent');
});
