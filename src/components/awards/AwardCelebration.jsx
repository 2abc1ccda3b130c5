import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAwards, useMarkAwardsCelebrated } from '../../data/awards/hooks';
import { useAppRuntime, useUserRuntime } from '../../runtime/contexts';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { useEntranceProgress } from '../overlays/useEntranceProgress';
import { useRecorderState } from '../ride/useRecorderState';
import { RoundIconButton } from '../RoundIconButton';
import { Column, Row } from '../Stack';
import { formatAwardDescription, formatAwardTitle } from './awardMetrics';
import { Confetti } from './Confetti';
import { Medal } from './Medal';

const DISPLAY_DURATION_MS = 6000;

function CelebrationCard({ awards, onFinish }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { pendingLink, services } = useAppRuntime();
  const progress = useEntranceProgress();
  const entrance = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const handleTimeout = useEffectEvent(onFinish);
  const [award, ...otherAwards] = awards;
  const overline = t('awards.celebration.title', { count: awards.length });
  const title = formatAwardTitle(t, award);
  const otherTitles = otherAwards.map(other => formatAwardTitle(t, other)).join(', ');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${overline}: ${title}`);
    services.vibration.playHaptic('success');
    const timer = services.clock.setTimeout(() => handleTimeout(), DISPLAY_DURATION_MS);
    return () => services.clock.clearTimeout(timer);
  }, [overline, services, title]);

  function handleOpen() {
    onFinish();
    pendingLink.setState({ url: `hovtakt://awards?kind=${award.kind}` });
  }

  return (
    <View style={[styles.container, { bottom: insets.bottom }]}>
      <View style={styles.content}>
        <Animated.View style={[styles.card, entrance]}>
          <Row gap="xs">
            <View style={styles.medal}>
              <Confetti />
              <Medal milestone={award} size={52} />
            </View>
            <Column isFlexible>
              <AppText variant="label" color="onFillSecondary">
                {overline}
              </AppText>
              <AppText variant="subheading" color="onFill">
                {title}
              </AppText>
              <AppText variant="secondary" color="onFillSecondary" numberOfLines={2}>
                {otherAwards.length > 0
                  ? t('awards.celebration.others', { titles: otherTitles })
                  : formatAwardDescription(t, award)}
              </AppText>
            </Column>
          </Row>
        </Animated.View>
      </View>
      <RoundIconButton
        icon={chevronRightIcon}
        variant="accent"
        label={t('awards.celebration.open')}
        onPress={handleOpen}
        style={styles.openButton}
      />
    </View>
  );
}

/** Presents all new awards once, when the app is in the foreground and no ride is under way. */
export function AwardCelebration() {
  const awardsQuery = useAwards(useUserRuntime().userId);
  const markCelebrated = useMarkAwardsCelebrated();
  const hasRide = useRecorderState(state => state.status !== 'idle');
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [presentedIds, setPresentedIds] = useState([]);
  const { reached = [], uncelebratedIds = [] } = awardsQuery.data ?? {};
  const newIds = uncelebratedIds.filter(id => !presentedIds.includes(id));

  function handleFinish() {
    setPresentedIds(uncelebratedIds);
    markCelebrated.mutate(uncelebratedIds);
  }

  if (newIds.length === 0 || hasRide || !isForeground) {
    return null;
  }
  return (
    <CelebrationCard
      awards={reached.filter(award => newIds.includes(award.id))}
      onFinish={handleFinish}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  // It appears unasked, so only its button takes touches. The margin clears the toast.
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    marginBottom: 148,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  content: { pointerEvents: 'none' },
  card: {
    padding: spacing.xs,
    paddingRight: sizes.target + spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  medal: { width: 88, height: 88, alignItems: 'center', justifyContent: 'center' },
  openButton: { position: 'absolute', right: spacing.md },
}));
