import bellOffIcon from '@iconify-icons/mdi/bell-off-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { useNotificationSettings } from '../../data/notifications/hooks';
import { PermissionBanner } from '../NotificationSettings/PermissionBanner';

/** Says when alerts reach the viewer, and what would keep them away. */
export function AlertLimits() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: settings } = useNotificationSettings();

  if (settings?.disabledCategories.includes('liveRides')) {
    return (
      <Banner
        icon={bellOffIcon}
        message={t('live.view.alertsOff')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    );
  }
  return (
    <>
      <PermissionBanner />
      <AppText variant="secondary">{t('live.view.alertLimit')}</AppText>
    </>
  );
}
