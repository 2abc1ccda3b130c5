import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { BottomSheet } from '../overlays/BottomSheet';

/**
 * Covers the form's save button until the picked photos are in the form, which takes seconds for
 * photos in a cloud library. It can be closed, because without a signal they may never arrive.
 */
export function PhotoLoadingSheet() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(true);
  if (!isOpen) {
    return null;
  }
  return (
    <BottomSheet title={t('photos.loading.title')} onClose={() => setIsOpen(false)}>
      <ActivityIndicator aria-hidden size="large" color={colors.accentText} />
      <AppText color="secondaryText" align="center">
        {t('photos.loading.message')}
      </AppText>
    </BottomSheet>
  );
}
