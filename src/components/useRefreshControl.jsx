import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { useTheme } from '../theme';

/** Returns a pull-to-refresh control that spins until the promise from `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Offline, a refetch stays paused until the network returns.
  const isSpinning = isRefreshing && isOnline;

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isSpinning}
      onRefresh={handleRefresh}
      tintColor={colors.secondaryText}
      colors={[colors.accent]}
    />
  );
}
