import switchIcon from '@iconify-icons/mdi/account-switch-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AddressMessage } from '../../components/account/AddressMessage';
import { useUnsavedWorkWarning } from '../../components/account/useUnsavedWorkWarning';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';

export function AccountSwitchPrompt({ currentEmail, email, onConfirm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const warning = useUnsavedWorkWarning();

  return (
    <>
      {warning ? <Banner message={warning} /> : null}
      <EmptyState
        icon={switchIcon}
        title={t('account.switch.title')}
        message={<AddressMessage text={t('account.switch.message', { currentEmail, email })} />}
        action={{ label: t('account.switch.confirm'), onPress: onConfirm }}
        secondaryAction={{ label: t('account.switch.cancel'), onPress: () => navigation.goBack() }}
      />
    </>
  );
}
