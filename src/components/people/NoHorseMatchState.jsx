import horseIcon from '@iconify-icons/mdi/horse-variant';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';

/** Says that `searchText` matched no horse or, when it is empty, how to search. */
export function NoHorseMatchState({ searchText }) {
  const { t } = useTranslation();
  const key = `people.search.horses.${searchText ? 'noMatch' : 'prompt'}`;
  return <EmptyState icon={horseIcon} title={t(`${key}.title`)} message={t(`${key}.message`)} />;
}
