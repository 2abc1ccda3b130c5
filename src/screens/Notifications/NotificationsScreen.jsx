import bellIcon from '@iconify-icons/mdi/bell-outline';
import settingsIcon from '@iconify-icons/mdi/tune-variant';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { QueryList } from '../../components/QueryList';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Column } from '../../components/Stack';
import { useNotifications } from '../../data/notifications/hooks';
import { useToday } from '../../hooks/useClockValue';
import { useAppRuntime } from '../../runtime/contexts';
import { getPeriod } from './getPeriod';
import { NotificationRow } from './NotificationRow';
import { useUnreadIds } from './useUnreadIds';

const PERIOD_TITLE_KEYS = {
  today: 'common.today',
  yesterday: 'common.yesterday',
  earlier: 'notifications.earlier',
};

function NotificationsSkeleton() {
  return (
    <LoadingSkeleton>
      <SkeletonBlock width={110} height={34} radius="sm" />
      {Array.from({ length: 5 }, (_, index) => (
        <SkeletonBlock key={index} height={76} />
      ))}
    </LoadingSkeleton>
  );
}

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const { pendingLink } = useAppRuntime();
  const today = useToday();
  const query = useNotifications();
  const unreadIds = useUnreadIds(query.data);

  const openSettings = () => navigation.navigate('NotificationSettings');

  function renderItem({ item, index }) {
    const period = getPeriod(item.createdAt, today);
    const isFirstInPeriod =
      index === 0 || period !== getPeriod(query.data[index - 1].createdAt, today);
    return (
      <Column gap="sm">
        {isFirstInPeriod ? <SectionTitle title={t(PERIOD_TITLE_KEYS[period])} /> : null}
        <NotificationRow
          notification={item}
          isUnread={unreadIds.includes(item.id)}
          isDateShown={period === 'earlier'}
          onPress={() => pendingLink.setState({ url: item.url })}
        />
      </Column>
    );
  }

  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader title={t('notifications.title')}>
          <RoundIconButton
            icon={settingsIcon}
            label={t('notifications.settings.title')}
            onPress={openSettings}
          />
        </ScreenHeader>
      }
    >
      <QueryList
        query={query}
        gap="sm"
        renderItem={renderItem}
        skeleton={<NotificationsSkeleton />}
        emptyState={
          <EmptyState
            icon={bellIcon}
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            action={{ label: t('notifications.empty.action'), onPress: openSettings }}
          />
        }
      />
    </Screen>
  );
}
