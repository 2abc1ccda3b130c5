import deleteIcon from '@iconify-icons/mdi/delete-outline';
import pencilIcon from '@iconify-icons/mdi/pencil-outline';
import { useTranslation } from 'react-i18next';

import { useCacheActions } from '../../data/treatCaches/hooks';
import { Button } from '../Button';
import { useConfirmation } from '../overlays/ConfirmationDialog';
import { useToast } from '../overlays/Toast';
import { RoundIconButton } from '../RoundIconButton';
import { Column, Row } from '../Stack';

export function CacheOwnerActions({ cache, onEdit, onDelete }) {
  const { t } = useTranslation();
  const { deleteCache } = useCacheActions();
  const { showErrorToast, showToast } = useToast();
  const requestConfirmation = useConfirmation();

  async function handleDeletePress() {
    const isConfirmed = await requestConfirmation({
      title: t('caches.delete.title'),
      message: t('caches.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete();
      await deleteCache(cache).then(() => showToast(t('caches.delete.done')), showErrorToast);
    }
  }

  return (
    <Row gap="sm">
      <RoundIconButton
        variant="muted"
        icon={deleteIcon}
        label={t('caches.delete.action')}
        onPress={handleDeletePress}
      />
      <Column isFlexible>
        <Button icon={pencilIcon} label={t('caches.editHint')} onPress={onEdit} />
      </Column>
    </Row>
  );
}
