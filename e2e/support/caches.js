import { randomUUID } from 'node:crypto';

import { createAccount } from './accounts';
import { createHorse } from './horses';

// The preview's simulated rider passes this point at the end of LEG_TO_CACHE.
export const TRAIL_POINT = { lat: 59.921, lng: 17.5458 };
export const LEG_TO_CACHE = { durationS: 300, speedMs: 3.5 };
export const HINT = 'Morötter i den gamla mjölkpallen.';

export const createTreatCache = (account, overrides) =>
  account.api.post('/caches', { id: randomUUID(), ...TRAIL_POINT, hint: HINT, ...overrides });

/** Creates an `owner`, and a `follower` of theirs who has a horse. */
export async function createOwnerAndFollower({ language, ownerName = 'Sara Nyberg' } = {}) {
  const [owner, follower] = await Promise.all([
    createAccount({ displayName: ownerName }),
    createAccount({ language }),
  ]);
  await createHorse(follower);
  await follower.api.put(`/users/${owner.id}/follow`);
  return { owner, follower };
}

export async function launchWithStoppedClock(phone, account) {
  await phone.launch(account);
  await phone.configureSimulation({ clockRate: 0 });
}
