import membersIcon from '@iconify-icons/mdi/account-multiple-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { FormError } from '../../components/forms/FormError';
import { MemberRow } from '../../components/horses/MemberRow';
import { RowsSkeleton } from '../../components/LoadingSkeleton';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useConfirmation } from '../../components/overlays/ConfirmationDialog';
import { useToast } from '../../components/overlays/Toast';
import { QueryBoundary } from '../../components/QueryBoundary';
import { getShortHorseName } from '../../data/horses/horseNames';
import { useHorseMembers, useTransferHorse } from '../../data/horses/hooks';

export function TransferSheet({ horse, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showToast } = useToast();
  const membersQuery = useHorseMembers(horse.id);
  const transferHorse = useTransferHorse(horse.id);

  async function handleMemberPress({ user }) {
    const names = { horse: getShortHorseName(horse.name), name: user.displayName };
    const isConfirmed = await requestConfirmation({
      title: t('horses.transfer.title', names),
      message: t('horses.transfer.message', names),
      confirmLabel: t('horses.transfer.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      transferHorse.mutate(user.id, {
        onSuccess() {
          showToast(t('horses.transfer.done', names));
          onClose();
        },
      });
    }
  }

  function openMembers() {
    onClose();
    navigation.navigate('HorseMembers', { horseId: horse.id });
  }

  function renderCandidates(members) {
    const candidates = members.filter(member => member.role !== 'owner');
    if (candidates.length === 0) {
      return (
        <EmptyState
          icon={membersIcon}
          title={t('horses.transfer.emptyTitle')}
          message={t('horses.transfer.emptyMessage')}
          action={{ label: t('horses.members.manage'), onPress: openMembers }}
        />
      );
    }
    return candidates.map(member => (
      <MemberRow
        key={member.user.id}
        member={member}
        isDisabled={transferHorse.isPending}
        onPress={() => handleMemberPress(member)}
      />
    ));
  }

  return (
    <BottomSheet
      title={t('horses.transfer.action')}
      subtitle={t('horses.transfer.choose')}
      onClose={onClose}
    >
      <FormError error={transferHorse.error} />
      <QueryBoundary query={membersQuery} skeleton={<RowsSkeleton rowCount={2} />}>
        {renderCandidates}
      </QueryBoundary>
    </BottomSheet>
  );
}
