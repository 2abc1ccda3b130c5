import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './locales/en';
import { sv } from './locales/sv';

export const LANGUAGES = ['sv', 'en'];

/** Returns the first supported language among the phone's tags, or Swedish. */
export function selectLanguage(languageTags) {
  return languageTags.map(tag => tag.split('-')[0]).find(code => LANGUAGES.includes(code)) ?? 'sv';
}

/** "Stjarnas" and "Loftus" in Swedish, "Stjarna's" in English. */
function formatPossessive(name, language) {
  if (language === 'en') {
    return `${name}’s`;
  }
  return /[sxz]$/i.test(name) ? name : `${name}s`;
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'sv',
    resources: { sv: { translation: sv }, en: { translation: en } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  i18n.services.formatter.add('possessive', formatPossessive);
  return i18n;
}
