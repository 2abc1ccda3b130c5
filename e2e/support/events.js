import { randomUUID } from 'node:crypto';

import { dayjs } from '../../src/i18n/dates';

/** Creates a training session after all demo events, and resolves to its id. */
export async function createEvent(organizer, fields) {
  const id = randomUUID();
  await organizer.api.put(`/events/${id}`, {
    kind: 'training',
    title: 'Gångartsträning',
    location: 'Ridhuset',
    startAt: dayjs().add(60, 'day').startOf('hour').toISOString(),
    ...fields,
  });
  return id;
}
