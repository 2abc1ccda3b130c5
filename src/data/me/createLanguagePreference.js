import { LANGUAGES } from '../../i18n/createI18n';

const STORAGE_KEY = 'language';
const FORMAT_VERSION = 1;

/** The language chosen in Settings. It belongs to the phone, so it also holds when signed out. */
export function createLanguagePreference({ keyValueStorage, i18n }) {
  let chosenLanguage = null;

  async function readLanguage() {
    const record = JSON.parse(await keyValueStorage.getItem(STORAGE_KEY));
    return record?.formatVersion === FORMAT_VERSION ? record.language : null;
  }

  async function applyLanguage(language) {
    chosenLanguage = language;
    await i18n.changeLanguage(language);
  }

  return {
    /** Returns null until a language is chosen; the app then follows the phone's. */
    getLanguage: () => chosenLanguage,

    /** An unreadable record must not fail the start. */
    async restore() {
      const language = await readLanguage().catch(() => null);
      if (LANGUAGES.includes(language)) {
        await applyLanguage(language);
      }
    },

    async saveLanguage(language) {
      const record = { formatVersion: FORMAT_VERSION, language };
      await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(record));
      await applyLanguage(language);
    },
  };
}
