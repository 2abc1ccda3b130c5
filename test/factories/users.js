export const USER_ID = '11111111-1111-4111-8111-111111111111';

export const buildTokens = overrides => ({
  userId: USER_ID,
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
  ...overrides,
});

export const buildUser = overrides => ({
  id: USER_ID,
  displayName: 'Tove Ek',
  photo: null,
  ...overrides,
});

export const buildMe = overrides => ({
  ...buildUser(),
  email: 'tove@example.com',
  isEmailVerified: true,
  hasPassword: true,
  stable: null,
  language: 'sv',
  timeZone: 'Europe/Stockholm',
  defaultVisibility: 'followers',
  ...overrides,
});
