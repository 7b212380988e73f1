import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScreenScroll } from '../components/ScreenScroll';

function ScreenFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      {navigation.canGoBack() && <ScreenHeader />}
      <ScreenScroll>
        <ErrorState error={error} onRetry={resetErrorBoundary} />
      </ScreenScroll>
    </Screen>
  );
}

/** A navigator's `screenLayout`. It contains a render error within the screen that threw it. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenFallback}>{children}</ErrorBoundary>;
}
