import editIcon from '@iconify-icons/mdi/pencil-outline';
import deleteIcon from '@iconify-icons/mdi/trash-can-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeletePost } from '../../data/posts/hooks';
import { useUserRuntime } from '../../runtime/contexts';
import { useConfirmation } from '../overlays/ConfirmationDialog';
import { MenuButton } from '../overlays/MenuButton';
import { useToast } from '../overlays/Toast';
import { useSafetyActions } from '../people/useSafetyActions';

function OwnPostMenu({ item, onDelete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showToast, showErrorToast } = useToast();
  const deletion = useDeletePost(item);

  function handleDeleted() {
    showToast(t('feed.post.delete.done'));
    onDelete?.();
  }

  async function handleDeletePress() {
    const isConfirmed = await requestConfirmation({
      title: t('feed.post.delete.title'),
      message: t('feed.post.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // The deletion unmounts the card, after which the callbacks of `mutate` are not called.
      await deletion.mutateAsync().then(handleDeleted, showErrorToast);
    }
  }

  const actions = [
    {
      label: t('common.edit'),
      icon: editIcon,
      onPress: () => navigation.navigate('Compose', { postId: item.id }),
    },
    {
      label: t('feed.post.delete.action'),
      icon: deleteIcon,
      isDestructive: true,
      onPress: handleDeletePress,
    },
  ];
  return <MenuButton variant="plain" title={t('feed.kinds.post')} actions={actions} />;
}

/** Report and block, for an item that is not the user's own. Other props go to the button. */
export function SafetyMenu({ itemId, author, ...props }) {
  const { safetyActions, reportSheet } = useSafetyActions({
    targetType: 'item',
    targetId: itemId,
    author,
  });
  return (
    <>
      <MenuButton variant="plain" actions={safetyActions} {...props} />
      {reportSheet}
    </>
  );
}

export function ItemMenu({ item, onDelete }) {
  const { t } = useTranslation();
  const { userId } = useUserRuntime();
  if (item.post && item.author.id === userId) {
    return <OwnPostMenu item={item} onDelete={onDelete} />;
  }
  return <SafetyMenu title={t(`feed.kinds.${item.kind}`)} itemId={item.id} author={item.author} />;
}
