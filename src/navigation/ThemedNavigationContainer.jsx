import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useAppRuntime } from '../runtime/contexts';
import { useTheme } from '../theme';
import { resolveDeepLink } from './resolveDeepLink';

/** A navigation container that opens the pending deep link if it leads to one of `routes`. */
export function ThemedNavigationContainer({ routes, children }) {
  const { pendingLink } = useAppRuntime();
  const { colors, scheme } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const url = useStore(pendingLink, state => state.url);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, primary: colors.accent },
    }),
    [colors, scheme],
  );

  useEffect(() => {
    const action = isReady && url ? resolveDeepLink(url, routes) : null;
    if (action) {
      pendingLink.setState({ url: null });
      navigationRef.dispatch(action);
    }
  }, [isReady, navigationRef, pendingLink, routes, url]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      {children}
    </NavigationContainer>
  );
}
