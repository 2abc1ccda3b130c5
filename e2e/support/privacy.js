/** Opens the confirmation sheet of the Delete account screen and types `text`. */
export async function typeDeletionWord(phone, text) {
  const { t } = phone;
  await phone.pressButton(t('privacy.deletion.start'));
  await phone.fillField(
    t('privacy.deletion.wordLabel', { word: t('privacy.deletion.word') }),
    text,
  );
}
