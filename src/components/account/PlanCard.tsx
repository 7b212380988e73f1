import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import type { Profile } from '../../services/api/generated/schema';
import { formatCount, formatInteger } from '../../utils/format';
import { countFreeSearchesLeft, formatRenewal } from '../../utils/profile';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProgressBar } from '../charts/ProgressBar';
import { Figure } from '../Figure';
import { IconLabel } from '../IconLabel';
import { TIER_NAMES } from '../paywall/tierCopy';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

interface PlanCardProps {
  profile: Profile;
}

export function PlanCard({ profile }: PlanCardProps): ReactElement {
  const navigation = useNavigation();
  const { entitlement, freeSearchLimit } = profile;

  if (entitlement) {
    return (
      <Card>
        <IconLabel
          icon={BadgeCheck}
          tone="success"
          title={`${TIER_NAMES[entitlement.tier]} plan`}
          subtitle={formatRenewal(entitlement)}
        />
        <Figure value="Unlimited" suffix="searches" color="success" />
        <ManageSubscriptionButton />
      </Card>
    );
  }

  const remainingCount = countFreeSearchesLeft(profile);
  const tone = remainingCount > 0 ? 'accent' : 'warning';
  return (
    <Card>
      <IconLabel
        icon={Sparkles}
        tone={tone}
        title="Free plan"
        subtitle="Saved reports always reopen free"
      />
      <Figure
        value={formatInteger(remainingCount)}
        suffix={`of ${formatCount(freeSearchLimit, 'search', 'searches')} left`}
        color={tone}
      />
      <ProgressBar fraction={remainingCount / Math.max(1, freeSearchLimit)} />
      <Button
        isCompact
        label="Get unlimited searches"
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}
