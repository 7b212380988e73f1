import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useManageSubscription } from '../../hooks/useManageSubscription';
import type { Entitlement } from '../../services/api/generated/schema';
import { formatDate } from '../../utils/format';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconLabel } from '../IconLabel';
import { TIER_NAMES } from './tierCopy';

interface CurrentPlanCardProps {
  entitlement: Entitlement;
}

export function CurrentPlanCard({ entitlement }: CurrentPlanCardProps): ReactElement {
  const manageSubscription = useManageSubscription();
  const { tier, expiresAt, willRenew } = entitlement;
  return (
    <Card>
      <IconLabel
        icon={BadgeCheck}
        tone="success"
        title={`You're on the ${TIER_NAMES[tier]} plan`}
        subtitle={
          expiresAt ? `${willRenew ? 'Renews' : 'Ends'} ${formatDate(expiresAt)}` : undefined
        }
      />
      {manageSubscription && (
        <Button
          variant="secondary"
          isCompact
          label="Manage subscription"
          onPress={manageSubscription}
        />
      )}
    </Card>
  );
}
