import carrotIcon from '@iconify-icons/mdi/carrot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsCompact } from '../../hooks/useIsCompact';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { formatCacheTitle } from './cacheAppearance';
import { FoundButton } from './FoundButton';
import { NearbyCachesSheet } from './NearbyCachesSheet';
import { useNearbyCaches } from './useNearbyCaches';

function BannerContent({ items, onHideRequest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [{ cache, disabledReason }] = items;
  const hasSeveral = items.length > 1;
  const openSheet = () => setIsSheetOpen(true);
  const buttonProps = { variant: 'light', size: 'saddle', style: styles.button };

  return (
    <Row role="alert" aria-live="polite" gap="sm" style={styles.banner}>
      <Touchable style={styles.summary} onPress={openSheet}>
        {isCompact ? null : <Icon icon={carrotIcon} size={28} color="warningText" />}
        <Column isFlexible>
          <AppText variant="subheading" color="warningText" maxFontSizeMultiplier={1.15}>
            {t('caches.alert.title', { count: items.length })}
          </AppText>
          <AppText variant="secondary" color="text" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {hasSeveral
              ? t('caches.ride.several')
              : (disabledReason ?? (cache.hint || formatCacheTitle(t, cache)))}
          </AppText>
        </Column>
      </Touchable>
      {hasSeveral ? (
        <Button label={t('caches.ride.show')} onPress={openSheet} {...buttonProps} />
      ) : (
        <FoundButton cache={cache} isDisabled={Boolean(disabledReason)} {...buttonProps} />
      )}
      {isSheetOpen ? (
        <NearbyCachesSheet
          items={items}
          onHideRequest={onHideRequest}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </Row>
  );
}

/** Shows while the ride is in or just outside an unfound cache's circle, and `fallback` otherwise. */
export function NearbyCacheBanner({ fallback = null, onHideRequest }) {
  const items = useNearbyCaches();
  return items.length > 0 ? (
    <BannerContent items={items} onHideRequest={onHideRequest} />
  ) : (
    fallback
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  banner: {
    padding: spacing.sm,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.warningText,
    backgroundColor: colors.warningTint,
  },
  summary: {
    flex: 1,
    minHeight: sizes.saddleTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  button: { minWidth: 96 },
}));
