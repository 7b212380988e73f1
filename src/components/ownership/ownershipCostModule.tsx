import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useOwnershipCost } from '../../hooks/useOwnershipCost';
import { COST_PARTS } from '../../utils/ownership/ownershipCost';
import { defineModule, type ModuleCardProps } from '../report/defineModule';
import { CostBasisNote } from './CostBasisNote';
import { CostChart } from './CostChart';
import { COST_PART_STYLES } from './costParts';
import { Legend } from './Legend';
import { MissingPrice } from './MissingPrice';

function OwnershipCostCard({ vehicle: { vin } }: ModuleCardProps): ReactElement | null {
  const cost = useOwnershipCost(vin);
  return (
    cost && (
      <>
        <CostChart cost={cost} height={84} />
        <Legend
          items={COST_PARTS.filter(part => cost.parts[part]).map(part => COST_PART_STYLES[part])}
        />
        {cost.missingParts.includes('depreciation') && (
          <MissingPrice vin={vin} subject="depreciation and interest" />
        )}
        <CostBasisNote vin={vin} />
      </>
    )
  );
}

export const ownershipCostModule = defineModule({
  title: 'Cost to own',
  icon: Wallet,
  sections: ['costRates'],
  Card: OwnershipCostCard,
  hasOwnSource: true,
  detailRoute: 'Ownership',
});
