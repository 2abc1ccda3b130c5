import { randomUUID } from 'node:crypto';

import { addDays } from '../../src/i18n/dates';
import { createAccount } from './accounts';
import { createHorse } from './horses';
import { createManualSession } from './sessions';

/** Creates a running challenge that `participants` have joined, and resolves to its id. */
export async function createChallenge(organizer, { participants = [], ...fields } = {}) {
  const id = randomUUID();
  await organizer.api.put(`/challenges/${id}`, {
    title: 'Skogsmilen',
    startDate: addDays(Date.now(), -2),
    endDate: addDays(Date.now(), 200),
    ...fields,
  });
  await Promise.all(participants.map(({ api }) => api.put(`/challenges/${id}/participation`)));
  return id;
}

/** A new account named `riderName` logs a private ride of 7.2 km with `companion`. */
export async function tagCompanion(companion, riderName = 'Ylva Strand') {
  const rider = await createAccount({ displayName: riderName });
  const horse = await createHorse(rider);
  await createManualSession(rider, {
    horseId: horse.id,
    distanceM: 7200,
    visibility: 'private',
    companionIds: [companion.id],
  });
}
