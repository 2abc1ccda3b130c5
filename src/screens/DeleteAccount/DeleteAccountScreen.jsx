import downloadIcon from '@iconify-icons/mdi/download-outline';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { hasVisibleData, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDeletionPreview } from '../../data/privacy/hooks';
import { ConfirmDeletionSheet } from './ConfirmDeletionSheet';
import { DeletionEffects } from './DeletionEffects';

const SKELETON = (
  <LoadingSkeleton>
    <SkeletonBlock height={56} radius="sm" />
    <SkeletonBlock height={226} />
    <SkeletonBlock width={200} height={34} radius="sm" />
    <SkeletonBlock height={84} />
  </LoadingSkeleton>
);

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDeletionPreview();
  const [isConfirming, setIsConfirming] = useState(false);

  const footer = hasVisibleData(query) ? (
    <Button
      label={t('privacy.deletion.start')}
      variant="danger"
      onPress={() => setIsConfirming(true)}
    />
  ) : null;

  return (
    <Screen header={<ScreenHeader title={t('privacy.deletion.title')} />} footer={footer}>
      <QueryBoundary query={query} skeleton={SKELETON}>
        {({ horses, statusToken }) => (
          <>
            <Banner
              tone="accent"
              icon={downloadIcon}
              message={t('privacy.deletion.exportFirst')}
              onPress={() => navigation.navigate('DataExport')}
            />
            <DeletionEffects horses={horses} />
            {isConfirming ? (
              <ConfirmDeletionSheet
                statusToken={statusToken}
                onClose={() => setIsConfirming(false)}
              />
            ) : null}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
