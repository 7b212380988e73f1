import { LinearGradient } from 'expo-linear-gradient';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { AuthProvider, Profile } from '../../services/api/generated/schema';
import { Card } from '../Card';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';

const SIGN_IN_METHODS: Record<AuthProvider, string> = {
  apple: 'Signed in with Apple',
  google: 'Signed in with Google',
  email: 'Signed in by email',
};

interface ProfileCardProps {
  profile: Profile;
}

export function ProfileCard({ profile: { email, authProvider } }: ProfileCardProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Card>
      <Row accessible gap={14}>
        {!isNarrow && (
          <LinearGradient
            aria-hidden
            colors={[colors.accent, colors.accentDark]}
            style={styles.avatar}
          >
            <UserRound size={24} color={colors.onAccent} strokeWidth={2.2} />
          </LinearGradient>
        )}
        <Column fill gap={2}>
          <Text preset={isNarrow ? 'smallBold' : 'cardTitle'}>{email ?? 'No email address'}</Text>
          <Text preset="small" color="foregroundMuted">
            {SIGN_IN_METHODS[authProvider]}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
