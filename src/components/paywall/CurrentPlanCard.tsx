import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import type { Entitlement } from '../../services/api/generated/schema';
import { formatRenewal } from '../../utils/profile';
import { ManageSubscriptionButton } from '../account/ManageSubscriptionButton';
import { Card } from '../Card';
import { IconLabel } from '../IconLabel';
import { TIER_NAMES } from './tierCopy';

interface CurrentPlanCardProps {
  entitlement: Entitlement;
}

export function CurrentPlanCard({ entitlement }: CurrentPlanCardProps): ReactElement {
  return (
    <Card>
      <IconLabel
        icon={BadgeCheck}
        tone="success"
        title={`You're on the ${TIER_NAMES[entitlement.tier]} plan`}
        subtitle={formatRenewal(entitlement)}
      />
      <ManageSubscriptionButton />
    </Card>
  );
}
