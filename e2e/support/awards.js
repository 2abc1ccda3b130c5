/** Marks the awards that arranging a test has earned as presented, so that no celebration shows. */
export async function skipCelebrations(account) {
  const { uncelebratedIds } = await account.api.get(`/users/${account.id}/awards`);
  if (uncelebratedIds.length > 0) {
    await account.api.post('/awards/celebrated', { awardIds: uncelebratedIds });
  }
}
