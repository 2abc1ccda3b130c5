import searchIcon from '@iconify-icons/mdi/account-search-outline';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';

/** Says that `searchText` matched no rider or, when it is empty, that the user has no contacts. */
export function NoRiderState({ searchText }) {
  const { t } = useTranslation();
  const key = searchText ? 'sessions.riders.noMatch' : 'people.search.riders.prompt';
  return <EmptyState icon={searchIcon} title={t(`${key}.title`)} message={t(`${key}.message`)} />;
}
