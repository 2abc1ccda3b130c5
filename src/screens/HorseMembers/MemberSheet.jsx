import selectedIcon from '@iconify-icons/mdi/check-circle';
import unselectedIcon from '@iconify-icons/mdi/circle-outline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormError } from '../../components/forms/FormError';
import { Icon } from '../../components/Icon';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useConfirmation } from '../../components/overlays/ConfirmationDialog';
import { useRemoveHorseMember, useSetHorseMember } from '../../data/horses/hooks';
import { RoleRow } from './RoleRow';

const ASSIGNABLE_ROLES = ['rider', 'coowner'];

/** Changes or removes `member`, or adds them when their `role` is null. */
export function MemberSheet({ horseId, member, onClose }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const setMember = useSetHorseMember(horseId, { onSuccess: onClose });
  const removeMember = useRemoveHorseMember(horseId, { onSuccess: onClose });
  const [selectedRole, setSelectedRole] = useState(member.role ?? 'rider');
  const { id: userId, displayName } = member.user;

  async function handleRemove() {
    const isConfirmed = await requestConfirmation({
      title: t('horses.members.removeTitle', { name: displayName }),
      message: t('horses.members.removeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeMember.mutate(userId);
    }
  }

  return (
    <BottomSheet
      title={displayName}
      subtitle={t('horses.members.chooseRole')}
      onClose={onClose}
      footer={
        <>
          <FormError error={setMember.error ?? removeMember.error} />
          <Button
            label={t(member.role ? 'common.save' : 'common.add')}
            isBusy={setMember.isPending}
            isDisabled={removeMember.isPending}
            onPress={() => setMember.mutate({ userId, role: selectedRole })}
          />
        </>
      }
    >
      <Card padding="rows" role="radiogroup" aria-label={t('horses.members.chooseRole')}>
        {ASSIGNABLE_ROLES.map(role => (
          <RoleRow
            key={role}
            role="radio"
            aria-checked={role === selectedRole}
            horseRole={role}
            trailing={
              <Icon
                icon={role === selectedRole ? selectedIcon : unselectedIcon}
                color="accentText"
              />
            }
            onPress={() => setSelectedRole(role)}
          />
        ))}
      </Card>
      {member.role ? (
        <Button
          variant="plainDanger"
          size="small"
          label={t('horses.members.remove')}
          isBusy={removeMember.isPending}
          onPress={handleRemove}
        />
      ) : null}
    </BottomSheet>
  );
}
