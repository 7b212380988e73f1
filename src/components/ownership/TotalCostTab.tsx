import type { ReactElement } from 'react';
import { useFutureValue } from '../../hooks/useFutureValue';
import { useOwnershipCost } from '../../hooks/useOwnershipCost';
import { useSectionData } from '../../hooks/useSections';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { MethodRow } from '../MethodRow';
import { DetailScroll } from '../report/DetailScroll';
import { DetailSection } from '../report/DetailSection';
import { Row } from '../Row';
import { SectionHeading } from '../SectionHeading';
import { CostOverview } from './CostOverview';
import { CostTable } from './CostTable';
import { DrivingForm } from './DrivingForm';
import { FuelCostSummary } from './FuelCostSummary';
import { FutureValueSummary } from './FutureValueSummary';
import { TOTAL_COST_METHOD } from './methods';
import { OwnershipField } from './OwnershipField';
import type { OwnershipTabProps } from './OwnershipTabProps';
import { OwnershipToggle } from './OwnershipToggle';

export function TotalCostTab({ vehicle, moduleKey }: OwnershipTabProps): ReactElement {
  const { vin } = vehicle;
  const cost = useOwnershipCost(vin);
  const futureValue = useFutureValue(vin);
  const costRates = useSectionData(vin, 'costRates');

  return (
    <DetailScroll
      vin={vin}
      moduleKey={moduleKey}
      parts={{
        ownershipCost: (
          <DetailSection hasOwnSource vin={vin} sections={['costRates']} title="Total cost">
            {() => cost && <CostOverview vin={vin} cost={cost} />}
          </DetailSection>
        ),
        fuelCost: costRates && (
          <>
            <SectionHeading title="Your driving" />
            <DrivingForm vin={vin} energyPrices={costRates.energyPrices} />
            <Card>
              <FuelCostSummary vehicle={vehicle} />
            </Card>
          </>
        ),
        depreciation: futureValue && (
          <>
            <SectionHeading title="Future value" />
            <Card>
              <FutureValueSummary vehicle={vehicle} />
              <Divider />
              <OwnershipToggle
                vin={vin}
                name="isCashPurchase"
                label="I'm paying cash"
                caption="Leaves out the loan and its interest."
              />
            </Card>
            <Row>
              <OwnershipField
                vin={vin}
                name="depreciationPct"
                defaultValue={futureValue.defaultDepreciationPct}
                defaultHint="Estimated for its age, type and your miles"
              />
            </Row>
          </>
        ),
        table: cost && (
          <>
            <CostTable cost={cost} />
            <MethodRow paragraphs={TOTAL_COST_METHOD} />
          </>
        ),
      }}
    />
  );
}
