import type { ReactElement } from 'react';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { Profile } from '../../services/api/generated/schema';
import { formatCount } from '../../utils/format';
import { countFreeSearchesLeft } from '../../utils/profile';
import { Column } from '../Column';
import { Text } from '../Text';

function describeQuota(profile: Profile): string {
  if (profile.entitlement) return 'You have unlimited searches';
  const remainingCount = countFreeSearchesLeft(profile);
  if (remainingCount === 0 && profile.freeSearchLimit > 1) {
    return `Your ${profile.freeSearchLimit} free searches are used`;
  }
  return `${formatCount(remainingCount, 'free search', 'free searches')} left`;
}

interface PaywallIntroductionProps {
  profile: Profile;
}

export function PaywallIntroduction({ profile }: PaywallIntroductionProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Column gap={4}>
      <Text preset="overline" color="accent">
        {describeQuota(profile)}
      </Text>
      <Text role="heading" preset={isNarrow ? 'sectionTitle' : 'headline'}>
        {'Check every car\non the lot.'}
      </Text>
    </Column>
  );
}
