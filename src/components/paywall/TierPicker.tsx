import type { UseQueryResult } from '@tanstack/react-query';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { radii } from '../../constants/theme';
import type { PaidTier } from '../../services/api/generated/schema';
import type { TierOffer } from '../../services/billing/Billing';
import { describeYearlyPrice } from '../../utils/tierPrices';
import { Card } from '../Card';
import { Column } from '../Column';
import { IconLabel } from '../IconLabel';
import { Skeleton } from '../Skeleton';
import { TIER_OPTION_HEIGHT, TierOption } from './TierOption';

interface TierPickerProps {
  tiersQuery: UseQueryResult<TierOffer[]>;
  selectedTierId: PaidTier | undefined;
  disabled: boolean;
  onSelect: (tierId: PaidTier) => void;
}

export function TierPicker({
  tiersQuery,
  selectedTierId,
  disabled,
  onSelect,
}: TierPickerProps): ReactElement {
  const tiers = tiersQuery.data;
  if (tiersQuery.isPending) {
    return (
      <Column accessible role="progressbar" aria-label="Loading prices">
        <Skeleton height={TIER_OPTION_HEIGHT} radius={radii.card} />
        <Skeleton height={TIER_OPTION_HEIGHT} radius={radii.card} />
      </Column>
    );
  }
  if (!tiers) {
    return (
      <Card role="alert">
        <IconLabel
          icon={Store}
          tone="warning"
          title="We can't reach the store"
          subtitle="Check your connection and that this phone is signed in to its app store."
        />
      </Card>
    );
  }

  const monthlyTier = tiers.find(tier => tier.tierId === 'tier1');
  return (
    <Column role="radiogroup" aria-label="Plan">
      {tiers.map(tier => (
        <TierOption
          key={tier.tierId}
          tier={tier}
          caption={
            tier === monthlyTier ? 'Cancel any time' : describeYearlyPrice(tier, monthlyTier)
          }
          isSelected={tier.tierId === selectedTierId}
          disabled={disabled}
          onPress={() => onSelect(tier.tierId)}
        />
      ))}
    </Column>
  );
}
