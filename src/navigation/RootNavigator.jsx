import { QueryClientProvider } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { AwardCelebration } from '../components/awards/AwardCelebration';
import { NotificationBanner } from '../components/notifications/NotificationBanner';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { useAppRuntime, UserRuntimeContext } from '../runtime/contexts';
import { AccountDeletedSheet } from '../screens/DeleteAccount/AccountDeletedSheet';
import { StartupFailureScreen, StartupScreen } from '../screens/Startup/StartupScreen';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator() {
  const runtime = useAppRuntime();
  const { status, userRuntime } = useStore(runtime.store);

  if (status === 'starting') {
    return <StartupScreen />;
  }
  if (status === 'failed') {
    return (
      <StartupFailureScreen onRetry={runtime.start} onSignIn={runtime.auth.expireCredentials} />
    );
  }
  if (status === 'signedOut') {
    return (
      <QueryClientProvider client={runtime.publicQueryClient}>
        <OverlayHost>
          <SignedOutNavigator />
          <AccountDeletedSheet />
        </OverlayHost>
      </QueryClientProvider>
    );
  }
  return (
    <UserRuntimeContext key={userRuntime.userId} value={userRuntime}>
      <QueryClientProvider client={userRuntime.queryClient}>
        <OverlayHost>
          <SignedInNavigator />
          <AwardCelebration />
          <NotificationBanner />
        </OverlayHost>
      </QueryClientProvider>
    </UserRuntimeContext>
  );
}
