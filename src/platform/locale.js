import { getLocales, getTimeZone } from 'react-native-localize';

export const locale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getTimeZone,
};
