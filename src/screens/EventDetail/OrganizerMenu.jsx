import cancelIcon from '@iconify-icons/mdi/calendar-remove-outline';
import editIcon from '@iconify-icons/mdi/pencil-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../components/overlays/ConfirmationDialog';
import { MenuButton } from '../../components/overlays/MenuButton';
import { useToast } from '../../components/overlays/Toast';
import { useCancelEvent } from '../../data/events/hooks';

export function OrganizerMenu({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const cancelEvent = useCancelEvent({ onError: useToast().showErrorToast });

  async function handleCancel() {
    const isConfirmed = await requestConfirmation({
      title: t('events.cancel.title'),
      message: t('events.cancel.message'),
      confirmLabel: t('events.cancel.confirm'),
      cancelLabel: t('events.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelEvent.mutate(event.id);
    }
  }

  const actions = [
    {
      label: t('common.edit'),
      icon: editIcon,
      onPress: () => navigation.navigate('EventForm', { eventId: event.id }),
    },
    {
      label: t('events.cancel.action'),
      icon: cancelIcon,
      isDestructive: true,
      onPress: handleCancel,
    },
  ];
  return <MenuButton title={event.title} actions={actions} />;
}
