import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Column } from '../components/Column';
import { ErrorBanner } from '../components/ErrorState';
import { LegalLinks } from '../components/LegalLinks';
import { CodeForm } from '../components/signIn/CodeForm';
import { EmailDivider } from '../components/signIn/EmailDivider';
import { EmailForm } from '../components/signIn/EmailForm';
import { ProviderButtons } from '../components/signIn/ProviderButtons';
import { WelcomeScreen } from '../components/signIn/WelcomeScreen';
import { Text } from '../components/Text';
import { colors } from '../constants/theme';
import type { MagicLinkVerification } from '../hooks/useMagicLink';

interface SignInScreenProps {
  verification: MagicLinkVerification;
}

export function SignInScreen({ verification }: SignInScreenProps): ReactElement {
  const [form, setForm] = useState({ email: '', isSent: false });

  function changeStep(email: string, isSent: boolean): void {
    verification.reset();
    setForm({ email, isSent });
  }

  if (form.isSent) {
    return (
      <WelcomeScreen
        shape="suv"
        title="Check your email"
        message={`We sent a link to ${form.email}. Open it on this phone, or enter its code.`}
      >
        <CodeForm
          email={form.email}
          verification={verification}
          onChangeEmail={() => changeStep(form.email, false)}
        />
      </WelcomeScreen>
    );
  }
  return (
    <WelcomeScreen
      shape="suv"
      title={'Know the car\nbefore you pay.'}
      message="Its value near you, its recalls and what it will cost to own, from one VIN."
    >
      {verification.isPending && (
        <ActivityIndicator aria-label="Signing in" color={colors.accent} />
      )}
      <ErrorBanner error={verification.error} />
      <ProviderButtons disabled={verification.isPending} onStart={verification.reset} />
      <EmailDivider />
      <EmailForm initialEmail={form.email} onSent={email => changeStep(email, true)} />
      <Column gap={0}>
        <Text preset="small" color="foregroundMuted" align="center">
          No password. We never share your data.
        </Text>
        <LegalLinks />
      </Column>
    </WelcomeScreen>
  );
}
