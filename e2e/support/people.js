import { randomUUID } from 'node:crypto';

/** Searches see every test's data, so a searched name gets a suffix of its own. */
export const buildUniqueName = name => `${name} ${randomUUID().slice(0, 8)}`;

export const followRider = (account, rider) => account.api.put(`/users/${rider.id}/follow`);

export const blockRider = (account, rider) => account.api.put(`/me/blocks/${rider.id}`);

/** Creates a stable that all `members` join, and resolves to it. */
export async function createStable(members, overrides) {
  const stable = await members[0].api.post('/stables', {
    name: buildUniqueName('Vindås'),
    region: 'Halland',
    ...overrides,
  });
  await Promise.all(members.map(({ api }) => api.put('/me/stable', { stableId: stable.id })));
  return stable;
}

/** Signs up through the app, which ends on the profile setup. */
export async function launchProfileSetup(phone) {
  const { t } = phone;
  await phone.launch();
  await phone.pressButton(t('account.continueWithEmail'));
  await phone.chooseOption(t('account.signUp.option'));
  await phone.fillField(t('account.email'), `tove.${randomUUID().slice(0, 8)}@example.com`);
  await phone.fillField(t('account.password'), randomUUID());
  await phone.pressButton(t('account.signUp.action'));
}

export const confirmDialog = (phone, name) =>
  phone.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
