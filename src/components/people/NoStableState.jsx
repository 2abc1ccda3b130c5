import stableIcon from '@iconify-icons/mdi/barn';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';

export function NoStableState({ action }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={stableIcon}
      title={t('people.stables.noMatch.title')}
      message={t('people.stables.noMatch.message')}
      action={action}
    />
  );
}
