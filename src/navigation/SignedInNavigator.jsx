import { getQueryError } from '../components/QueryBoundary';
import { useMe } from '../data/me/hooks';
import { StartupFailureScreen, StartupScreen } from '../screens/Startup/StartupScreen';
import { signedInRoutes } from './routes';
import { profileSetupRoutes } from './routes/account';
import { RouteStack } from './RouteStack';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const ROOT_ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  ...signedInRoutes.filter(route => !route.isTabRoot),
];

export function SignedInNavigator() {
  const meQuery = useMe();

  if (!meQuery.data) {
    const error = getQueryError(meQuery);
    return error ? (
      <StartupFailureScreen error={error} onRetry={meQuery.refetch} />
    ) : (
      <StartupScreen />
    );
  }
  if (!meQuery.data.displayName) {
    return (
      <ThemedNavigationContainer key="profileSetup" routes={profileSetupRoutes}>
        <RouteStack routes={profileSetupRoutes} />
      </ThemedNavigationContainer>
    );
  }
  return (
    <ThemedNavigationContainer routes={signedInRoutes}>
      <RouteStack routes={ROOT_ROUTES} />
    </ThemedNavigationContainer>
  );
}
