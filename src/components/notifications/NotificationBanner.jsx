import closeIcon from '@iconify-icons/mdi/close';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { isUrgent } from '../../data/notifications/createNotificationReceiver';
import { useAppRuntime, useUserRuntime } from '../../runtime/contexts';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { useEntranceProgress } from '../overlays/useEntranceProgress';
import { RoundIconButton } from '../RoundIconButton';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';
import { getCategoryIcon } from './categoryIcons';

const DISPLAY_DURATION_MS = 6000;
const SLIDE_DISTANCE = 24;

function BannerCard({ notification: { id, category, title, body, url }, receiver }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { pendingLink, services } = useAppRuntime();
  const progress = useEntranceProgress();
  const entrance = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    if (isUrgent(category)) {
      return undefined;
    }
    const timer = services.clock.setTimeout(receiver.dismissBanner, DISPLAY_DURATION_MS);
    return () => services.clock.clearTimeout(timer);
  }, [category, receiver, services, title]);

  function handlePress() {
    receiver.dismissBanner();
    receiver.markRead(id);
    pendingLink.setState({ url });
  }

  return (
    <Animated.View style={[styles.banner, { top: insets.top }, entrance]}>
      <Touchable style={styles.content} onPress={handlePress}>
        <IconBadge icon={getCategoryIcon(category)} size={40} />
        <Column isFlexible>
          <AppText variant="bodyStrong" color="onFill" numberOfLines={4}>
            {title}
          </AppText>
          {body ? (
            <AppText variant="secondary" color="onFillSecondary" numberOfLines={2}>
              {body}
            </AppText>
          ) : null}
        </Column>
      </Touchable>
      <RoundIconButton
        icon={closeIcon}
        label={t('notifications.closeBanner')}
        variant="inverse"
        onPress={receiver.dismissBanner}
      />
    </Animated.View>
  );
}

/** Shows the notification that has just arrived above whichever screen is open. */
export function NotificationBanner() {
  const { notificationReceiver } = useUserRuntime();
  const notification = useStore(notificationReceiver.store, state => state.bannerNotification);
  return notification ? (
    <BannerCard key={notification.id} notification={notification} receiver={notificationReceiver} />
  ) : null;
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
}));
