import { useTranslation } from 'react-i18next';

import { useRemoveFollower } from '../../data/people/hooks';
import { useConfirmation } from '../overlays/ConfirmationDialog';
import { useToast } from '../overlays/Toast';

/** `requestRemoval()` asks first, then ends the rider's follows of the user and their horses. */
export function useFollowerRemoval({ id, displayName: name }) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const requestConfirmation = useConfirmation();
  const removeFollower = useRemoveFollower({
    onSuccess: () => showToast(t('people.followers.remove.done', { name })),
    onError: showErrorToast,
  });

  async function requestRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('people.followers.remove.title', { name }),
      message: t('people.followers.remove.message'),
      confirmLabel: t('people.followers.remove.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeFollower.mutate(id);
    }
  }

  return { requestRemoval, isRemoving: removeFollower.isPending };
}
