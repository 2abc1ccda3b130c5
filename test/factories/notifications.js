import { buildUser } from './users';

const buildContent = () => ({
  id: '77777777-7777-4777-8777-777777777777',
  category: 'horses',
  title: 'Sara lade till dig som medryttare',
  body: 'Glói från Ekbacken',
  url: 'hovtakt://horses',
});

export const buildNotification = overrides => ({
  ...buildContent(),
  actor: buildUser({ displayName: 'Sara Nyberg' }),
  isRead: false,
  createdAt: '2027-01-14T07:00:00Z',
  ...overrides,
});

/** A notification as it arrives over /live. */
export const buildPushMessage = overrides => ({
  ...buildContent(),
  type: 'notification',
  key: 'horse:1:member',
  ...overrides,
});
