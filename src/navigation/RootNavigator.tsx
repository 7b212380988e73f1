import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { BackgroundSync } from '../components/saved/BackgroundSync';
import { useSession } from '../context/SessionContext';
import { useMagicLinkVerification } from '../hooks/useMagicLink';
import { useProfile } from '../hooks/useProfile';
import { LaunchScreen } from '../screens/LaunchScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StackNavigator } from './StackNavigator';

function SignedInNavigator(): ReactElement {
  const zipQuery = useProfile(profile => profile.zip);
  if (zipQuery.data === undefined) {
    return <LaunchScreen error={zipQuery.error} onRetry={() => zipQuery.refetch()} />;
  }
  if (zipQuery.data === null) return <OnboardingScreen />;
  return (
    <>
      <BackgroundSync zip={zipQuery.data} />
      <StackNavigator />
    </>
  );
}

function SignedInFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return <LaunchScreen error={error} onRetry={resetErrorBoundary} />;
}

/** Chooses between sign-in, onboarding and the signed-in app. */
export function RootNavigator(): ReactElement {
  const { account } = useSession();
  // Mounted for the app's lifetime, so that the launch link is not used again after a sign-out.
  const verification = useMagicLinkVerification();

  if (!account) return <SignInScreen verification={verification} />;
  return (
    <QueryClientProvider key={account.userId} client={account.queryClient}>
      <ErrorBoundary FallbackComponent={SignedInFallback}>
        <SignedInNavigator />
      </ErrorBoundary>
    </QueryClientProvider>
  );
}
