import bellIcon from '@iconify-icons/mdi/bell-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadNotificationCount } from '../../data/notifications/hooks';
import { RoundIconButton } from '../RoundIconButton';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <RoundIconButton
      icon={bellIcon}
      label={count > 0 ? t('notifications.bellLabel', { count }) : t('notifications.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
