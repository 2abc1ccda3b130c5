import closeIcon from '@iconify-icons/mdi/close';
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { RoundIconButton } from '../RoundIconButton';
import { Column, Row } from '../Stack';
import { Backdrop } from './Backdrop';
import { Portal } from './Portal';
import { useEntranceProgress } from './useEntranceProgress';

const SLIDE_DISTANCE = 320;

function SheetPanel({ title, subtitle, footer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  const safeArea = {
    marginTop: insets.top + spacing.md,
    paddingBottom: insets.bottom + spacing.sm,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Backdrop onDismiss={onClose} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, safeArea, slide]}
      >
        <Row gap="sm" style={styles.header}>
          <Column isFlexible>
            <AppText role="heading" variant="heading" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
          </Column>
          <RoundIconButton
            icon={closeIcon}
            variant="muted"
            label={t('common.close')}
            onPress={() => onClose()}
          />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** Like `useIsFocused`, and true for a sheet that belongs to no screen. */
function useIsOwnerFocused() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    listener => {
      const subscriptions = ['focus', 'blur'].map(event =>
        navigation?.addListener(event, listener),
      );
      return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** A sheet that is open while it is mounted and its screen is focused. Its content scrolls. */
export function BottomSheet(props) {
  if (!useIsOwnerFocused()) {
    return null;
  }
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors, scheme, spacing }) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
    backgroundColor: scheme === 'dark' ? colors.surface : colors.background,
  },
  header: { padding: spacing.lg, paddingLeft: spacing.xl, paddingBottom: spacing.sm },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
