import alertIcon from '@iconify-icons/mdi/alert-circle';
import checkIcon from '@iconify-icons/mdi/check-circle';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { translateError } from '../../i18n/translateError';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useOverlayStore } from './overlayStore';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

/** Returns `showToast(message, {isError})` and `showErrorToast(error)`, which suits `onError`. */
export function useToast() {
  const { t } = useTranslation();
  const { setToast } = useOverlayStore().getState();
  return useMemo(
    () => ({
      showToast: (message, { isError = false } = {}) => setToast({ message, isError }),
      showErrorToast: error => setToast({ message: translateError(t, error), isError: true }),
    }),
    [setToast, t],
  );
}

export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const store = useOverlayStore();
  const toast = useStore(store, state => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(() => store.getState().setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.container, { bottom: insets.bottom }]}>
      <View accessible role="status" style={[styles.toast, toast.isError && styles.errorToast]}>
        <Icon icon={toast.isError ? alertIcon : checkIcon} size={20} color="onFill" />
        <AppText variant="control" color="onFill" style={styles.message}>
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    // Clears both the tab bar and a footer button.
    marginBottom: 88,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  errorToast: { backgroundColor: colors.dangerFill },
  message: { flexShrink: 1 },
}));
