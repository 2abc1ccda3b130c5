import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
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

function SettingsSkeleton() {
  return (
    <LoadingSkeleton>
      {Object.entries(CATEGORIES_BY_SECTION).map(([section, categories]) => (
        <Fragment key={section}>
          <SkeletonBlock width={150} height={34} radius="sm" />
          <SkeletonBlock height={categories.length * 64} />
        </Fragment>
      ))}
    </LoadingSkeleton>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  return (
    <Screen header={<ScreenHeader title={t('notifications.settings.title')} />}>
      <OfflineBanner query={query} />
      <PermissionBanner />
      <QueryBoundary query={query} skeleton={<SettingsSkeleton />}>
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
