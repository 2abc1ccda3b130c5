import { createAccount } from './accounts';
import { addHorseMember, createHorse } from './horses';

/** Launches the app as `account` and waits until its /live socket is authenticated. */
export async function launchConnected(phone, account) {
  const authentication = new Promise(resolve =>
    phone.page.on('websocket', socket =>
      socket.on('framereceived', ({ payload }) => payload.includes('"authenticated"') && resolve()),
    ),
  );
  await phone.launch(account);
  await authentication;
}

/** Causes a notification: a new account named `ownerName` makes `member` a rider of its horse. */
export async function shareHorseWith(member, { ownerName, horseName }) {
  const owner = await createAccount({ displayName: ownerName });
  const horse = await createHorse(owner, { name: horseName });
  await addHorseMember({ owner, horse, member, role: 'rider' });
}
