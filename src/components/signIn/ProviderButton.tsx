import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { IdentityProvider } from '../../services/identity/Identity';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AppleMark, GoogleMark } from './providerMarks';

const PROVIDERS = {
  apple: { label: 'Continue with Apple', Mark: AppleMark, color: 'onAppleButton' },
  google: { label: 'Continue with Google', Mark: GoogleMark, color: 'onGoogleButton' },
} as const;

interface ProviderButtonProps {
  provider: IdentityProvider;
  isLoading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ProviderButton({
  provider,
  isLoading,
  disabled,
  onPress,
}: ProviderButtonProps): ReactElement {
  const { label, Mark, color } = PROVIDERS[provider];
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, provider === 'apple' ? styles.apple : styles.google]}
    >
      {isLoading ? <ActivityIndicator color={colors[color]} /> : <Mark />}
      <Text preset="bodyBold" color={color} style={!isNarrow && styles.largeLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  apple: { backgroundColor: colors.appleButton },
  google: {
    backgroundColor: colors.googleButton,
    borderColor: colors.googleButtonOutline,
    borderWidth: 1,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    minHeight: sizes.button,
    paddingHorizontal: 16,
    borderRadius: radii.control,
  },
  largeLabel: { fontSize: 17, lineHeight: 24, letterSpacing: -0.3 },
});
