import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SignOutButton } from '../components/account/SignOutButton';
import { Column } from '../components/Column';
import { ErrorState } from '../components/ErrorState';
import { Logo } from '../components/Logo';
import { Screen } from '../components/Screen';
import { spacing } from '../constants/theme';

interface LaunchScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown until the profile has loaded from the cache or the server, and after a render error. */
export function LaunchScreen({ error, onRetry }: LaunchScreenProps): ReactElement {
  return (
    <Screen>
      <Column fill align={error ? 'stretch' : 'center'} style={styles.content}>
        {error ? <ErrorState error={error} onRetry={onRetry} /> : <Logo size={88} />}
        {Boolean(error) && <SignOutButton variant="plain" />}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', padding: spacing.screen },
});
