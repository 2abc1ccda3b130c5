import sentIcon from '@iconify-icons/mdi/email-fast-outline';
import { useTranslation } from 'react-i18next';

import { AddressMessage } from '../../components/account/AddressMessage';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormError } from '../../components/forms/FormError';
import { useToast } from '../../components/overlays/Toast';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSendEmailLink } from '../../data/auth/hooks';

export function LinkSentScreen({ route }) {
  const { email, purpose } = route.params;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const sendLink = useSendEmailLink({ onSuccess: () => showToast(t('account.linkSent.resent')) });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          <FormError error={sendLink.error} />
          <Button
            variant="muted"
            label={t('account.linkSent.resend')}
            isBusy={sendLink.isPending}
            onPress={() => sendLink.mutate({ email, purpose })}
          />
        </>
      }
    >
      <EmptyState
        icon={sentIcon}
        title={t('account.linkSent.title')}
        message={
          <AddressMessage
            text={t('account.linkSent.message', { email, goal: t(`account.linkSent.${purpose}`) })}
          />
        }
      />
    </Screen>
  );
}
