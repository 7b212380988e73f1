import type { ReactElement } from 'react';
import { SignOutButton } from '../components/account/SignOutButton';
import { WelcomeScreen } from '../components/signIn/WelcomeScreen';
import { Text } from '../components/Text';
import { ZipForm } from '../components/ZipForm';

export function OnboardingScreen(): ReactElement {
  return (
    <WelcomeScreen
      shape="pickup"
      title={'Where are you\nshopping?'}
      message="Prices, taxes and insurance change from town to town. Your ZIP code makes them local."
    >
      <ZipForm submitLabel="Continue" />
      <Text preset="small" color="foregroundMuted" align="center">
        You can change it any time. We never track your location.
      </Text>
      <SignOutButton variant="plain" />
    </WelcomeScreen>
  );
}
