import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../hooks/useBottomInset';
import { createThemedStyles, useTheme } from '../theme';
import { useRefreshControl } from './useRefreshControl';

/**
 * The frame of every screen: insets, status bar and keyboard. `header` and `footer` stay in place.
 * `layout` is `scroll` (padded, spaced, scrolling content) or `fill` (the children, such as a
 * `QueryList` or a map, get the whole area). `isUnderStatusBar` lets a picture reach the top edge.
 */
export function Screen({
  header,
  footer,
  layout = 'scroll',
  isUnderStatusBar = false,
  onRefresh,
  contentStyle,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const { scheme, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const refreshControl = useRefreshControl(onRefresh);
  const barStyle = scheme === 'dark' || isUnderStatusBar ? 'light-content' : 'dark-content';
  const contentInset = { paddingBottom: (footer ? 0 : bottomInset) + spacing.lg };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, !isUnderStatusBar && { paddingTop: insets.top }]}
    >
      {isFocused ? <StatusBar barStyle={barStyle} /> : null}
      {header}
      {layout === 'scroll' ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, contentInset, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
