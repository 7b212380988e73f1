import type { ReactElement } from 'react';
import { usePayment } from '../../hooks/usePayment';
import { useSections } from '../../hooks/useSections';
import { formatDollars, formatOptional } from '../../utils/format';
import { sumValues } from '../../utils/math';
import { COST_PARTS, type OwnershipCost } from '../../utils/ownership/ownershipCost';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Row } from '../Row';
import { CostBasisNote } from './CostBasisNote';
import { CostChart } from './CostChart';
import { COST_PART_STYLES } from './costParts';
import { Legend } from './Legend';
import { OwnershipField } from './OwnershipField';

const MISSING_STATUSES = ['unavailable', 'error'];

interface CostOverviewProps {
  vin: string;
  cost: OwnershipCost;
}

/** The chart with each part's total, and a field for each figure that has no estimate. */
export function CostOverview({ vin, cost }: CostOverviewProps): ReactElement {
  const needsPrice = usePayment(vin)?.defaults.price === null;
  const needsInsurance = MISSING_STATUSES.includes(useSections(vin, ['insurance']).status);
  const needsMaintenance = MISSING_STATUSES.includes(useSections(vin, ['maintenance']).status);

  return (
    <>
      {/* The fields come first, so that the chart cannot push one under the keyboard. */}
      {needsPrice && (
        <Row>
          <OwnershipField vin={vin} name="price" hint="For depreciation and interest." />
        </Row>
      )}
      {needsInsurance && (
        <Row>
          <OwnershipField vin={vin} name="monthlyPremium" hint="For insurance." />
        </Row>
      )}
      {needsMaintenance && (
        <Row>
          <OwnershipField vin={vin} name="yearlyMaintenance" hint="For maintenance and repairs." />
        </Row>
      )}
      <Card>
        <CostChart cost={cost} height={132} />
        <Divider />
        <Legend
          items={COST_PARTS.map(part => ({
            ...COST_PART_STYLES[part],
            value:
              formatOptional(cost.parts[part], amounts => formatDollars(sumValues(amounts))) ??
              'Unknown',
          }))}
        />
        <CostBasisNote vin={vin} />
      </Card>
    </>
  );
}
