/** Creates a horse that `account` owns, and resolves to its `HorseDetail`. */
export const createHorse = (account, overrides) =>
  account.api.post('/horses', { name: 'Hrafna från Åsgården', sex: 'mare', ...overrides });

/** Gives the account `member` the `role` `coowner` or `rider` on `owner`'s horse. */
export const addHorseMember = ({ owner, horse, member, role }) =>
  owner.api.put(`/horses/${horse.id}/members/${member.id}`, { role });

/** Starts the app as `account` on the profile of `horse`. */
export async function launchHorseProfile(phone, account, horse) {
  await phone.launch(account);
  await phone.openLink(`horses/${horse.id}`);
}

/** Opens an own horse from the Horses tab. */
export async function openOwnHorse(phone, name) {
  await phone.openTab('Horses');
  await phone.page.getByRole('button', { name }).click();
}
