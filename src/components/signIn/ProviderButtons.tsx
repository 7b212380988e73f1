import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useProviderSignIn } from '../../hooks/useProviderSignIn';
import { ApiError } from '../../services/api/ApiError';
import { SIGN_IN_FAILURE } from '../../services/api/describeError';
import type { IdentityProvider } from '../../services/identity/Identity';
import { Banner } from '../Banner';
import { ErrorBanner } from '../ErrorState';
import { ProviderButton } from './ProviderButton';

const PROVIDERS: IdentityProvider[] = ['apple', 'google'];

interface ProviderButtonsProps {
  disabled: boolean;
  onStart: () => void;
}

export function ProviderButtons({ disabled, onStart }: ProviderButtonsProps): ReactElement {
  const { error, isPending, variables: selectedProvider, mutate: signIn } = useProviderSignIn();
  const isNativeError = error !== null && !(error instanceof ApiError);
  return (
    <>
      {PROVIDERS.map(provider => (
        <ProviderButton
          key={provider}
          provider={provider}
          isLoading={isPending && provider === selectedProvider}
          disabled={disabled || isPending}
          onPress={() => {
            onStart();
            signIn(provider);
          }}
        />
      ))}
      {isNativeError ? (
        <Banner icon={CircleAlert} tone="error" {...SIGN_IN_FAILURE} />
      ) : (
        <ErrorBanner error={error} />
      )}
    </>
  );
}
