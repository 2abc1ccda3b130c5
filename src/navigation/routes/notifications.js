import { NotificationsScreen } from '../../screens/Notifications/NotificationsScreen';
import { NotificationSettingsScreen } from '../../screens/NotificationSettings/NotificationSettingsScreen';

export const notificationRoutes = [
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications', hasTabBar: true },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    path: 'settings/notifications',
  },
];
