import addMemberIcon from '@iconify-icons/mdi/account-plus-outline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MemberRow } from '../../components/horses/MemberRow';
import { RecordBoundary } from '../../components/RecordBoundary';
import { QueryList } from '../../components/QueryList';
import { RiderSearchSheet } from '../../components/riders/RiderSearchSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useHorse, useHorseMembers } from '../../data/horses/hooks';
import { hasPermission } from '../../data/horses/permissions';
import { useUserRuntime } from '../../runtime/contexts';
import { MemberSheet } from './MemberSheet';
import { RoleLegend } from './RoleRow';

function HorseMembers({ horse }) {
  const { t } = useTranslation();
  const { userId } = useUserRuntime();
  const membersQuery = useHorseMembers(horse.id);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [editedMember, setEditedMember] = useState(null);
  const canManage = hasPermission(horse, 'manage_members');

  const isEditable = ({ user, role }) => canManage && role !== 'owner' && user.id !== userId;

  function handleRiderSelect(user) {
    setIsSearchOpen(false);
    setEditedMember({ user, role: null });
  }

  const addButton = (
    <Button
      icon={addMemberIcon}
      label={t('horses.members.add')}
      onPress={() => setIsSearchOpen(true)}
    />
  );

  return (
    <Screen
      layout="fill"
      header={<ScreenHeader overline={horse.name} title={t('horses.members.title')} />}
      footer={canManage && membersQuery.data ? addButton : null}
    >
      <QueryList
        query={membersQuery}
        gap="sm"
        header={<AppText color="secondaryText">{t('horses.members.introduction')}</AppText>}
        ListFooterComponent={RoleLegend}
        keyExtractor={member => member.user.id}
        renderItem={({ item }) => (
          <Card padding="rows">
            <MemberRow
              member={item}
              onPress={isEditable(item) ? () => setEditedMember(item) : null}
            />
          </Card>
        )}
      />
      {canManage && isSearchOpen ? (
        <RiderSearchSheet
          title={t('horses.members.add')}
          excludedIds={membersQuery.data.map(member => member.user.id)}
          onSelect={handleRiderSelect}
          onClose={() => setIsSearchOpen(false)}
        />
      ) : null}
      {editedMember ? (
        <MemberSheet
          horseId={horse.id}
          member={editedMember}
          onClose={() => setEditedMember(null)}
        />
      ) : null}
    </Screen>
  );
}

export function HorseMembersScreen({ route }) {
  return (
    <RecordBoundary query={useHorse(route.params.horseId)}>
      {horse => <HorseMembers horse={horse} />}
    </RecordBoundary>
  );
}
