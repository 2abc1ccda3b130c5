import membersIcon from '@iconify-icons/mdi/account-multiple-outline';
import leaveIcon from '@iconify-icons/mdi/exit-to-app';
import importIcon from '@iconify-icons/mdi/file-import-outline';
import pencilIcon from '@iconify-icons/mdi/pencil-outline';
import transferIcon from '@iconify-icons/mdi/swap-horizontal';
import deleteIcon from '@iconify-icons/mdi/trash-can-outline';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../components/overlays/ConfirmationDialog';
import { MenuButton } from '../../components/overlays/MenuButton';
import { useToast } from '../../components/overlays/Toast';
import { RoundIconButton } from '../../components/RoundIconButton';
import { getShortHorseName } from '../../data/horses/horseNames';
import { useDeleteHorse, useRemoveHorseMember } from '../../data/horses/hooks';
import { hasPermission } from '../../data/horses/permissions';
import { useUserRuntime } from '../../runtime/contexts';
import { TransferSheet } from './TransferSheet';

/** The edit button and the menu of a member, with only what the server permits. */
export function HorseActions({ horse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useUserRuntime();
  const requestConfirmation = useConfirmation();
  const { showErrorToast } = useToast();
  const [isTransferSheetOpen, setIsTransferSheetOpen] = useState(false);
  const exitOptions = {
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
    onError: showErrorToast,
  };
  const deleteHorse = useDeleteHorse(horse.id, exitOptions);
  const removeMember = useRemoveHorseMember(horse.id, exitOptions);
  const canEdit = hasPermission(horse, 'edit');

  /** `permission` also names the action's strings. */
  function buildDestructiveAction(permission, icon, runAction) {
    async function handlePress() {
      const isConfirmed = await requestConfirmation({
        title: t(`horses.${permission}.title`, { horse: getShortHorseName(horse.name) }),
        message: t(`horses.${permission}.message`),
        confirmLabel: t(`horses.${permission}.confirm`),
        isDestructive: true,
      });
      if (isConfirmed) {
        runAction();
      }
    }
    const label = t(`horses.${permission}.action`);
    return (
      hasPermission(horse, permission) && { label, icon, isDestructive: true, onPress: handlePress }
    );
  }

  const actions = [
    {
      label: t('horses.members.title'),
      icon: membersIcon,
      onPress: () => navigation.navigate('HorseMembers', { horseId: horse.id }),
    },
    hasPermission(horse, 'log_session') && {
      label: t('gpx.importAction'),
      icon: importIcon,
      onPress: () => navigation.navigate('GpxImport', { horseId: horse.id }),
    },
    hasPermission(horse, 'transfer') && {
      label: t('horses.transfer.action'),
      icon: transferIcon,
      onPress: () => setIsTransferSheetOpen(true),
    },
    buildDestructiveAction('leave', leaveIcon, () => removeMember.mutate(userId)),
    buildDestructiveAction('delete', deleteIcon, () => deleteHorse.mutate()),
  ];

  return (
    <>
      {canEdit ? (
        <RoundIconButton
          icon={pencilIcon}
          variant="overlay"
          label={t('horses.editHorse')}
          onPress={() => navigation.navigate('HorseForm', { horseId: horse.id })}
        />
      ) : null}
      <MenuButton
        title={horse.name}
        actions={actions}
        variant="overlay"
        isDisabled={deleteHorse.isPending || removeMember.isPending}
      />
      {isTransferSheetOpen ? (
        <TransferSheet horse={horse} onClose={() => setIsTransferSheetOpen(false)} />
      ) : null}
    </>
  );
}
