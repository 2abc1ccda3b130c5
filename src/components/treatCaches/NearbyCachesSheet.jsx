import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { UserAvatar } from '../Avatar';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { BottomSheet } from '../overlays/BottomSheet';
import { Column, Row } from '../Stack';
import { formatCacheTitle } from './cacheAppearance';
import { FoundButton } from './FoundButton';

/** The full hints of the `items` from `useNearbyCaches`. */
export function NearbyCachesSheet({ items, onHideRequest, onClose }) {
  const { t } = useTranslation();

  function handleHidePress() {
    onClose();
    onHideRequest();
  }

  return (
    <BottomSheet title={t('caches.alert.title', { count: items.length })} onClose={onClose}>
      {items.map(({ cache, disabledReason }) => (
        <Card key={cache.id} variant="muted">
          <Row gap="sm">
            <UserAvatar user={cache.owner} size={32} />
            <Column isFlexible>
              <AppText variant="bodyStrong">{formatCacheTitle(t, cache)}</AppText>
            </Column>
          </Row>
          <AppText variant="lead">{cache.hint || t('caches.noHint')}</AppText>
          {disabledReason ? (
            <Banner message={disabledReason} />
          ) : (
            <FoundButton cache={cache} onFind={onClose} />
          )}
        </Card>
      ))}
      {onHideRequest ? (
        <Button
          variant="plain"
          size="saddle"
          label={t('caches.ride.hideOwn')}
          onPress={handleHidePress}
        />
      ) : null}
    </BottomSheet>
  );
}
