import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useNotificationSettings } from '../../data/notifications/hooks';
import { CategorySwitch } from './CategorySwitch';
import { PermissionBanner } from './PermissionBanner';

const CATEGORIES_BY_SECTION = {
  horses: ['plan', 'shoeing', 'horses'],
  friends: ['followers', 'engagement', 'events'],
  trail: ['liveRides', 'treatCaches'],
};

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  return (
    <Screen header={<ScreenHeader title={t('notifications.settings.title')} />}>
      <OfflineBanner query={query} />
      <PermissionBanner />
      <QueryBoundary query={query}>
        {({ disabledCategories }) => (
          <>
            {Object.entries(CATEGORIES_BY_SECTION).map(([section, categories]) => (
              <Fragment key={section}>
                <SectionTitle title={t(`notifications.settings.sections.${section}`)} />
                <Card padding="rows">
                  {categories.map(category => (
                    <CategorySwitch
                      key={category}
                      category={category}
                      isEnabled={!disabledCategories.includes(category)}
                    />
                  ))}
                </Card>
              </Fragment>
            ))}
            <Banner tone="accent" message={t('notifications.settings.deliveryNote')} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
