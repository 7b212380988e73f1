import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { colors } from '../../constants/theme';
import type { Profile } from '../../services/api/generated/schema';
import { formatCount } from '../../utils/format';
import { countFreeSearchesLeft } from '../../utils/profile';
import { Column } from '../Column';
import { Row } from '../Row';
import { Text } from '../Text';

const BENEFITS = [
  'Unlimited VIN reports',
  'Local values and nearby listings',
  'Recalls, crash tests and 5-year costs',
];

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
  areBenefitsVisible: boolean;
}

export function PaywallIntroduction({
  profile,
  areBenefitsVisible,
}: PaywallIntroductionProps): ReactElement {
  return (
    <Column gap={10}>
      <Column gap={4}>
        <Text preset="overline" color="accent">
          {describeQuota(profile)}
        </Text>
        <Text role="heading" preset="headline">
          {'Check every car\non the lot.'}
        </Text>
      </Column>
      {areBenefitsVisible &&
        BENEFITS.map(benefit => (
          <Row key={benefit}>
            <Check size={18} color={colors.success} strokeWidth={2.4} />
            <Text fill preset="bodyBold">
              {benefit}
            </Text>
          </Row>
        ))}
    </Column>
  );
}
