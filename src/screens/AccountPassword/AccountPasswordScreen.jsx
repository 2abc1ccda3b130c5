import lockIcon from '@iconify-icons/mdi/lock-plus-outline';
import { useTranslation } from 'react-i18next';

import { AddressMessage } from '../../components/account/AddressMessage';
import { EmptyState } from '../../components/EmptyState';
import { useToast } from '../../components/overlays/Toast';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSendEmailLink } from '../../data/auth/hooks';
import { useMe } from '../../data/me/hooks';
import { PasswordForm } from './PasswordForm';

/** The param `reason` is `reset` or `revoked` after a sign-in that allows a new password. */
export function AccountPasswordScreen({ navigation, route }) {
  const reason = route.params?.reason;
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { email, hasPassword } = useMe().data;
  const sendLink = useSendEmailLink({
    onSuccess: (_, link) => navigation.navigate('LinkSent', link),
    onError: showErrorToast,
  });
  const resetAction = {
    isBusy: sendLink.isPending,
    onPress: () => sendLink.mutate({ email, purpose: 'passwordReset' }),
  };

  if (reason || hasPassword) {
    return <PasswordForm reason={reason} resetAction={resetAction} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('account.password')} />}>
      <EmptyState
        icon={lockIcon}
        title={t('settings.password.missingTitle')}
        message={<AddressMessage text={t('settings.password.missingMessage', { email })} />}
        action={{ label: t('settings.sendLink'), ...resetAction }}
      />
    </Screen>
  );
}
