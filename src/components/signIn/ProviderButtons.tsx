import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useProviderSignIn } from '../../hooks/useProviderSignIn';
import { ApiError } from '../../services/api/ApiError';
import { SIGN_IN_FAILURE } from '../../services/api/describeError';
import type { IdentityProvider } from '../../services/identity/Identity';
import { Banner } from '../Banner';
import { ErrorBanner } from '../ErrorState';
import { Text } from '../Text';
import { ProviderButton } from './ProviderButton';

const PROVIDERS: IdentityProvider[] = ['apple', 'google'];

interface ProviderButtonsProps {
  disabled: boolean;
  onStart: () => void;
}

export function ProviderButtons({ disabled, onStart }: ProviderButtonsProps): ReactElement {
  const signIn = useProviderSignIn();
  const { error, isPending } = signIn;
  const isNativeError = error !== null && !(error instanceof ApiError);
  return (
    <>
      {PROVIDERS.map(provider => (
        <ProviderButton
          key={provider}
          provider={provider}
          isLoading={isPending && provider === signIn.variables}
          disabled={disabled || isPending}
          onPress={() => {
            onStart();
            signIn.mutate(provider);
          }}
        />
      ))}
      {signIn.data === 'canceled' && (
        <Text
          role="status"
          aria-live="polite"
          preset="small"
          color="foregroundMuted"
          align="center"
        >
          Sign-in canceled.
        </Text>
      )}
      {isNativeError ? (
        <Banner icon={CircleAlert} tone="error" {...SIGN_IN_FAILURE} />
      ) : (
        <ErrorBanner error={error} />
      )}
    </>
  );
}
