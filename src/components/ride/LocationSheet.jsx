import cogIcon from '@iconify-icons/mdi/cog-outline';
import locationOffIcon from '@iconify-icons/mdi/map-marker-off-outline';
import pencilIcon from '@iconify-icons/mdi/pencil-outline';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../runtime/contexts';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconBadge } from '../IconBadge';
import { BottomSheet } from '../overlays/BottomSheet';
import { Column, Row } from '../Stack';

/** Explains a `permission` of `denied`, `imprecise` or `disabled`. `onQuickLog` is optional. */
export function LocationSheet({ permission, onQuickLog, onClose }) {
  const { t } = useTranslation();
  const { deepLinks } = useServices();

  function handleSettingsPress() {
    onClose();
    return deepLinks.openSystemSettings();
  }

  const footer = (
    <>
      <Button
        icon={cogIcon}
        label={t('record.location.openSettings')}
        onPress={handleSettingsPress}
      />
      {onQuickLog ? (
        <Button
          variant="muted"
          icon={pencilIcon}
          label={t('record.location.quickLog')}
          onPress={onQuickLog}
        />
      ) : null}
    </>
  );
  return (
    <BottomSheet title={t(`record.location.${permission}.title`)} footer={footer} onClose={onClose}>
      <Row gap="md" align="flex-start">
        <IconBadge icon={locationOffIcon} tone="warning" />
        <Column isFlexible>
          <AppText color="secondaryText">{t(`record.location.${permission}.message`)}</AppText>
        </Column>
      </Row>
    </BottomSheet>
  );
}
