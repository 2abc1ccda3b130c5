import alertIcon from '@iconify-icons/mdi/alert-circle-outline';
import expiredIcon from '@iconify-icons/mdi/clock-alert-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { translateError } from '../../i18n/translateError';
import { useUserRuntime } from '../../runtime/contexts';

function ExpiredLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextRoute = useUserRuntime() ? 'Settings' : 'EmailSignIn';
  // Settings does not exist until the profile is set up.
  const action = navigation.getState().routeNames.includes(nextRoute)
    ? { label: t(`account.linkExpired.${nextRoute}`), onPress: () => navigation.popTo(nextRoute) }
    : { label: t('common.continue'), onPress: () => navigation.goBack() };

  return (
    <EmptyState
      icon={expiredIcon}
      tone="warning"
      title={t('account.linkExpired.title')}
      message={t('account.linkExpired.message')}
      action={action}
    />
  );
}

export function LinkFailure({ error, onRetry }) {
  const { t } = useTranslation();
  if (error.code === 'link_expired') {
    return <ExpiredLink />;
  }
  return (
    <EmptyState
      icon={alertIcon}
      tone="warning"
      title={t('account.link.failure')}
      message={translateError(t, error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
