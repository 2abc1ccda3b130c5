import { useTranslation } from 'react-i18next';

import { useOutboxEntries } from '../../data/sync/hooks';
import { useRecorderState } from '../ride/useRecorderState';

/** Returns what to tell a rider who is about to leave the account, or '' when all is sent. */
export function useUnsavedWorkWarning() {
  const { t } = useTranslation();
  const count = useOutboxEntries().length;
  const hasUnsavedRide = useRecorderState(state => state.status !== 'idle');
  return [
    hasUnsavedRide && t('settings.signOut.unsavedRide'),
    count > 0 && t('settings.signOut.unsent', { count }),
  ]
    .filter(Boolean)
    .join('\n\n');
}
