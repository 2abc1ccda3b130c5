import signOutIcon from '@iconify-icons/mdi/logout';
import deleteIcon from '@iconify-icons/mdi/trash-can-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnsavedWorkWarning } from '../../components/account/useUnsavedWorkWarning';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useConfirmation } from '../../components/overlays/ConfirmationDialog';
import { useAppRuntime } from '../../runtime/contexts';

export function SignOutCard({ me }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { auth } = useAppRuntime();
  const requestConfirmation = useConfirmation();
  const warning = useUnsavedWorkWarning();

  async function handleSignOutPress() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: warning || t('settings.signOut.message', { email: me.email }),
      confirmLabel: t(warning ? 'settings.signOut.confirmAnyway' : 'settings.signOut.confirm'),
      isDestructive: Boolean(warning),
    });
    if (isConfirmed) {
      await auth.signOut();
    }
  }

  return (
    <Card padding="rows">
      <ListRow
        icon={signOutIcon}
        title={t('settings.signOut.action')}
        trailing={null}
        onPress={handleSignOutPress}
      />
      <ListRow
        icon={deleteIcon}
        title={t('settings.deleteAccount')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
