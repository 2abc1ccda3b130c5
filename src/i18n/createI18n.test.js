import { createI18n, selectLanguage } from './createI18n';
import { en } from './locales/en';
import { sv } from './locales/sv';

const listKeys = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : listKeys(value, `${prefix}${key}.`),
  );

test('English has the same strings as Swedish', () => {
  expect(listKeys(en).sort()).toEqual(listKeys(sv).sort());
});

test.each([
  [['is-IS', 'en-US', 'sv-SE'], 'en'],
  [['de-DE'], 'sv'],
])('selects the language for %j as %s', (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});

test.each([
  ['Stjarna', 'Stjarnas'],
  ['Foss', 'Foss'],
])('writes the Swedish possessive of %s as %s', (name, expected) => {
  expect(createI18n('sv').t('{{name, possessive}}', { name })).toBe(expected);
});
