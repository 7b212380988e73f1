import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useProfile } from '../../hooks/useProfile';
import { formatCount } from '../../utils/format';
import { countFreeSearchesLeft } from '../../utils/profile';
import { Chip } from '../Chip';

/** The free search counter. Subscribers do not see it. */
export function QuotaChip(): ReactElement | null {
  const navigation = useNavigation();
  const profile = useProfile().data;
  if (profile?.tier !== 'free') return null;

  const remainingCount = countFreeSearchesLeft(profile);
  return (
    <Chip
      icon={Sparkles}
      tone={remainingCount > 0 ? 'accent' : 'warning'}
      label={`${formatCount(remainingCount, 'free search', 'free searches')} left`}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
