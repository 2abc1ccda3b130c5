import leaveIcon from '@iconify-icons/mdi/exit-to-app';
import editIcon from '@iconify-icons/mdi/pencil-outline';
import deleteIcon from '@iconify-icons/mdi/trash-can-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../components/overlays/ConfirmationDialog';
import { MenuButton } from '../../components/overlays/MenuButton';
import { useToast } from '../../components/overlays/Toast';
import { useDeleteChallenge, useLeaveChallenge } from '../../data/challenges/hooks';

export function ChallengeMenu({ challenge: { id, title, isJoined, isOrganizer } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showErrorToast } = useToast();
  const leaveChallenge = useLeaveChallenge({ onError: showErrorToast });
  const deleteChallenge = useDeleteChallenge({
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
    onError: showErrorToast,
  });

  const buildDestructiveAction = (name, icon, mutation) => ({
    label: t(`challenges.${name}.action`),
    icon,
    isDestructive: true,
    async onPress() {
      const isConfirmed = await requestConfirmation({
        title: t(`challenges.${name}.title`),
        message: t(`challenges.${name}.message`),
        confirmLabel: t(`challenges.${name}.confirm`),
        isDestructive: true,
      });
      if (isConfirmed) {
        mutation.mutate(id);
      }
    },
  });

  const actions = [
    isOrganizer && {
      label: t('common.edit'),
      icon: editIcon,
      onPress: () => navigation.navigate('ChallengeForm', { challengeId: id }),
    },
    isJoined && buildDestructiveAction('leave', leaveIcon, leaveChallenge),
    isOrganizer && buildDestructiveAction('delete', deleteIcon, deleteChallenge),
  ];
  return <MenuButton title={title} actions={actions} />;
}
