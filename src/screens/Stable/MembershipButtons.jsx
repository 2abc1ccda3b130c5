import leaveIcon from '@iconify-icons/mdi/logout';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/overlays/ConfirmationDialog';
import { useToast } from '../../components/overlays/Toast';
import { useMe } from '../../data/me/hooks';
import { useSetStable } from '../../data/stables/hooks';

export function JoinStableButton({ stable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const requestConfirmation = useConfirmation();
  const currentStable = useMe().data.stable;
  const setStable = useSetStable({ onSuccess: handleJoined, onError: showErrorToast });

  function handleJoined() {
    showToast(t('people.stables.joined', { name: stable.name }));
    // The stable search below this screen turns into the same stable.
    const previousRoute = navigation.getState().routes.at(-2);
    const isAboveSearch = previousRoute?.name === 'Stable' && !previousRoute.params?.stableId;
    if (isAboveSearch && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const confirmSwitch = () =>
    requestConfirmation({
      title: t('people.stables.switch.title'),
      message: t('people.stables.switch.message', { from: currentStable.name, to: stable.name }),
      confirmLabel: t('people.stables.switch.confirm'),
    });

  async function handlePress() {
    if (!currentStable || (await confirmSwitch())) {
      setStable.mutate(stable.id);
    }
  }

  return (
    <Button
      variant={currentStable ? 'secondary' : 'primary'}
      label={t('people.stables.join')}
      isBusy={setStable.isPending}
      onPress={handlePress}
    />
  );
}

export function LeaveStableButton({ stable }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const requestConfirmation = useConfirmation();
  const setStable = useSetStable({ onError: showErrorToast });

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: t('people.stables.leave.title', { name: stable.name }),
      message: t('people.stables.leave.message'),
      confirmLabel: t('people.stables.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setStable.mutate(null);
    }
  }

  return (
    <Button
      variant="muted"
      size="small"
      icon={leaveIcon}
      label={t('people.stables.leave.action')}
      isBusy={setStable.isPending}
      onPress={handlePress}
    />
  );
}
