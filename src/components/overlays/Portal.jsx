import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';

import { ThemeProvider, useTheme } from '../../theme';
import { useOverlayStore } from './overlayStore';

/** Renders `children` in the `OverlayHost`, with the theme and navigation of the calling screen. */
export function Portal({ children }) {
  const id = useId();
  const { showLayer, removeLayer } = useOverlayStore().getState();
  const { scheme } = useTheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    const element = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ThemeProvider scheme={scheme}>{children}</ThemeProvider>
        </NavigationRouteContext>
      </NavigationContext>
    );
    showLayer({ id, element });
  }, [children, id, navigation, route, scheme, showLayer]);
  useLayoutEffect(() => () => removeLayer(id), [id, removeLayer]);

  return null;
}
