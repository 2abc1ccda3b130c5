import cameraOffIcon from '@iconify-icons/mdi/camera-off-outline';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../runtime/contexts';
import { Banner } from '../Banner';

/** Explains the `errorCode` of `usePhotoPicker`. A denial leads to the system settings. */
export function PhotoPickerError({ errorCode }) {
  const { t } = useTranslation();
  const { deepLinks } = useServices();
  if (!errorCode) {
    return null;
  }
  return (
    <Banner
      icon={cameraOffIcon}
      message={t(`photos.pickerErrors.${errorCode}`)}
      onPress={errorCode === 'denied' ? () => deepLinks.openSystemSettings() : undefined}
    />
  );
}
