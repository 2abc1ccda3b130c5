import cameraIcon from '@iconify-icons/mdi/camera-outline';
import deleteIcon from '@iconify-icons/mdi/delete-outline';
import libraryIcon from '@iconify-icons/mdi/image-multiple-outline';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../overlays/ActionSheet';

export function PhotoSourceSheet({ title, onSourceSelect, onRemove, onClose }) {
  const { t } = useTranslation();
  const actions = [
    { label: t('photos.takePhoto'), icon: cameraIcon, onPress: () => onSourceSelect('camera') },
    {
      label: t('photos.chooseFromLibrary'),
      icon: libraryIcon,
      onPress: () => onSourceSelect('library'),
    },
    onRemove && {
      label: t('photos.removePhoto'),
      icon: deleteIcon,
      isDestructive: true,
      onPress: onRemove,
    },
  ];
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
