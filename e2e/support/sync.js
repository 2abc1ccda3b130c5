import { createAccount } from './accounts';
import { createHorse } from './horses';
import { pickPhotos, waitForPickedPhoto } from './photos';

/** Starts the app for a new rider whose horses are stored on the phone. */
export async function launchWithHorses(phone, horseNames = ['Hrafna']) {
  const account = await createAccount({ language: phone.language });
  for (const name of horseNames) {
    await createHorse(account, { name });
  }
  await phone.launch(account);
  await phone.openTab('Record');
  await phone.waitUntilCached(horseNames[0]);
  return account;
}

export async function logSession(phone, { photoCount = 0 } = {}) {
  await phone.openLink('quick-log');
  if (photoCount > 0) {
    await pickPhotos(phone, photoCount);
    await waitForPickedPhoto(phone, photoCount);
  }
  const saveButton = phone.getByRole('button', phone.t('sessions.quickLog.save'));
  await saveButton.click();
  await saveButton.waitFor({ state: 'hidden' });
}
