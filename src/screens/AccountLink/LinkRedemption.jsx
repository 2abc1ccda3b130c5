import emailIcon from '@iconify-icons/mdi/email-check-outline';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { offerPasswordReset } from '../../auth/offerPasswordReset';
import { AddressMessage } from '../../components/account/AddressMessage';
import { EmptyState } from '../../components/EmptyState';
import { useToast } from '../../components/overlays/Toast';
import { useRedeemEmailLink } from '../../data/auth/hooks';
import { queryKeys } from '../../data/queryKeys';
import { useAppRuntime, useUserRuntime } from '../../runtime/contexts';
import { AccountSwitchPrompt } from './AccountSwitchPrompt';
import { LinkFailure } from './LinkFailure';
import { LinkSkeleton } from './LinkSkeleton';

const findRoute = (navigation, name) =>
  navigation.getState().routes.find(route => route.name === name);

/**
 * Uses a link at once if it is for the current account or the address that was just entered.
 * Any other link is confirmed first, since a stranger's link would put rides in their account.
 */
export function LinkRedemption({ code, link: { email, purpose } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingLink } = useAppRuntime();
  const { showToast } = useToast();
  const currentEmail = useUserRuntime()?.queryClient.getQueryData(queryKeys.me)?.email;
  const [isExpected] = useState(
    () => email === (currentEmail ?? findRoute(navigation, 'LinkSent')?.params.email),
  );
  const { mutate, error, isIdle } = useRedeemEmailLink({ onSuccess: handleRedeemed });

  useEffect(() => {
    if (isExpected) {
      mutate(code);
    }
  }, [code, isExpected, mutate]);

  function leaveScreen() {
    if (findRoute(navigation, 'Settings')) {
      navigation.popTo('Settings');
    } else {
      navigation.goBack();
    }
  }

  function handleRedeemed(signIn) {
    // A change of account replaces the whole navigator instead.
    if (email === currentEmail && navigation.isFocused()) {
      leaveScreen();
      showToast(t('account.link.verified'));
    }
    offerPasswordReset(pendingLink, signIn);
  }

  const redeemLink = () => mutate(code);

  if (error) {
    return <LinkFailure error={error} onRetry={redeemLink} />;
  }
  if (isExpected || !isIdle) {
    return <LinkSkeleton />;
  }
  if (currentEmail) {
    return <AccountSwitchPrompt currentEmail={currentEmail} email={email} onConfirm={redeemLink} />;
  }
  return (
    <EmptyState
      icon={emailIcon}
      title={t('account.link.title')}
      message={<AddressMessage text={t('account.link.message', { email, context: purpose })} />}
      action={{ label: t('account.link.confirm'), onPress: redeemLink }}
      secondaryAction={{ label: t('account.link.cancel'), onPress: () => navigation.goBack() }}
    />
  );
}
