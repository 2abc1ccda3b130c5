import { useTranslation } from 'react-i18next';

import { useToggleSignup } from '../../data/events/hooks';
import { useServices } from '../../runtime/contexts';
import { Button } from '../Button';
import { useToast } from '../overlays/Toast';

export const isEventOpen = event => !event.isCancelled && !event.isPast;

/** Signs up for an `EventDetail` or withdraws from it. Other props go to the `Button`. */
export function SignupButton({ event, ...props }) {
  const { t } = useTranslation();
  const { vibration } = useServices();
  const { showToast, showErrorToast } = useToast();
  const toggleSignup = useToggleSignup({
    onSuccess(_, { isSignedUp: wasSignedUp }) {
      vibration.playHaptic('selection');
      showToast(t(wasSignedUp ? 'events.withdrawnToast' : 'events.signedUpToast'));
    },
    onError: showErrorToast,
  });
  return (
    <Button
      variant={event.isSignedUp ? 'muted' : 'primary'}
      label={t(event.isSignedUp ? 'events.withdraw' : 'events.signUp')}
      isBusy={toggleSignup.isPending}
      onPress={() => toggleSignup.mutate(event)}
      {...props}
    />
  );
}
