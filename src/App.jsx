import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { AppRuntimeContext } from './runtime/contexts';
import { getAppRuntime } from './runtime/getAppRuntime';
import { StartupFailureScreen } from './screens/Startup/StartupScreen';
import { ThemeProvider } from './theme';

/** @param props.services The device services that docs/services.md lists. */
export function App({ services }) {
  const runtime = getAppRuntime(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppRuntimeContext value={runtime}>
          <I18nextProvider i18n={runtime.i18n}>
            <ThemeProvider>
              <ErrorBoundary renderFallback={reset => <StartupFailureScreen onRetry={reset} />}>
                <RootNavigator />
              </ErrorBoundary>
            </ThemeProvider>
          </I18nextProvider>
        </AppRuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
