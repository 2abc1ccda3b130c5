import alertIcon from '@iconify-icons/mdi/alert-circle-outline';
import cloudOffIcon from '@iconify-icons/mdi/cloud-off-outline';
import eyeOffIcon from '@iconify-icons/mdi/eye-off-outline';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

const APPEARANCES = {
  offline: { icon: cloudOffIcon, tone: 'warning' },
  notFound: { icon: eyeOffIcon, tone: 'accent' },
  failure: { icon: alertIcon, tone: 'danger' },
};

function classifyError(error) {
  if (error?.code === 'network') {
    return 'offline';
  }
  return error?.status === 404 || error?.status === 403 ? 'notFound' : 'failure';
}

/** The offline, removed-or-private or general failure state for `error`. */
export function ErrorState({ error, onRetry, secondaryAction }) {
  const { t } = useTranslation();
  const kind = classifyError(error);
  return (
    <EmptyState
      {...APPEARANCES[kind]}
      title={t(`common.errorStates.${kind}.title`)}
      message={t(`common.errorStates.${kind}.message`)}
      secondaryAction={secondaryAction}
      action={kind === 'notFound' ? null : { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
