import blockIcon from '@iconify-icons/mdi/account-cancel-outline';
import { useTranslation } from 'react-i18next';

import { UserAvatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/forms/Field';
import { ListRow } from '../../components/ListRow';
import { useConfirmation } from '../../components/overlays/ConfirmationDialog';
import { useToast } from '../../components/overlays/Toast';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBlockedUsers, useUnblockUser } from '../../data/safety/hooks';

function BlockedUserRow({ user }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const requestConfirmation = useConfirmation();
  const unblockUser = useUnblockUser({ onError: showErrorToast });
  const name = user.displayName;

  async function handleUnblock() {
    const isConfirmed = await requestConfirmation({
      title: t('people.unblock.title', { name }),
      message: t('people.unblock.message'),
      confirmLabel: t('people.unblock.confirm'),
    });
    if (isConfirmed) {
      unblockUser.mutate(user.id);
    }
  }

  return (
    <Card padding="rows">
      <ListRow
        leading={<UserAvatar user={user} size={44} />}
        title={name}
        action={
          <Button
            variant="muted"
            size="small"
            label={t('people.unblock.label')}
            aria-label={t('people.unblock.namedLabel', { name })}
            isDisabled={unblockUser.isPending}
            onPress={handleUnblock}
          />
        }
      />
    </Card>
  );
}

const renderBlockedUser = ({ item }) => <BlockedUserRow user={item} />;

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  return (
    <Screen layout="fill" header={<ScreenHeader title={t('people.blocked.title')} />}>
      <QueryList
        query={query}
        gap="sm"
        header={query.data?.length > 0 ? <Field hint={t('people.blocked.hint')} /> : null}
        renderItem={renderBlockedUser}
        emptyState={
          <EmptyState
            icon={blockIcon}
            title={t('people.blocked.emptyTitle')}
            message={t('people.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
