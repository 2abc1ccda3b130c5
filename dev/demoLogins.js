/** The accounts that `server/dev` seeds. */
export const getDemoLogin = (firstName = 'elin') => ({
  email: `${firstName}@example.com`,
  password: 'tolt-i-skogen',
});
