import { useTranslation } from 'react-i18next';

import { NotificationBell } from '../../components/notifications/NotificationBell';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function FeedScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader title={t('common.tabs.Feed')} dismissal="none">
          <NotificationBell />
        </ScreenHeader>
      }
    />
  );
}
