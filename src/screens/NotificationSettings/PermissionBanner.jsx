import bellOffIcon from '@iconify-icons/mdi/bell-off-outline';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useServices } from '../../runtime/contexts';

/** Asks for the system's permission, and leads to the system settings if it is denied. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const { deepLinks, localNotifications } = useServices();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    localNotifications.requestPermission().then(isPermitted => setIsVisible(!isPermitted));
  }, [localNotifications]);

  function handlePress() {
    setIsVisible(false);
    deepLinks.openSystemSettings();
  }

  return isVisible ? (
    <Banner icon={bellOffIcon} message={t('notifications.settings.denied')} onPress={handlePress} />
  ) : null;
}
