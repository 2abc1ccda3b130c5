import { signedOutRoutes } from './routes/account';
import { RouteStack } from './RouteStack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function SignedOutNavigator() {
  return (
    <ThemedNavigationContainer routes={signedOutRoutes}>
      <RouteStack routes={signedOutRoutes} />
    </ThemedNavigationContainer>
  );
}
