import type { ReactElement } from 'react';
import { Card } from '../components/Card';
import { ComparableList } from '../components/market/ComparableList';
import { MarketSummaryCard } from '../components/market/marketSummaryModule';
import { PriceMileageCard } from '../components/market/PriceMileageCard';
import { SparseMarketNotice } from '../components/market/SparseMarketNotice';
import { ValueFigures } from '../components/market/ValueFigures';
import { VALUE_METHOD } from '../components/market/valueMethod';
import { ValueStepsTable } from '../components/market/ValueStepsTable';
import { MethodRow } from '../components/MethodRow';
import { DetailScroll } from '../components/report/DetailScroll';
import { DetailSection } from '../components/report/DetailSection';
import { AskingPriceTile, MileageTile } from '../components/report/ReportInputTiles';
import { VehicleScreen } from '../components/report/VehicleScreen';
import { Row } from '../components/Row';
import { SectionHeading } from '../components/SectionHeading';
import { ZipChip } from '../components/ZipChip';
import { useSectionData } from '../hooks/useSections';
import type { StackScreenProps } from '../navigation/routes';
import { getMarketValues } from '../utils/market/marketValues';

export function MarketScreen({ route }: StackScreenProps<'Market'>): ReactElement {
  const { vin } = route.params;
  const market = useSectionData(vin, 'market');
  return (
    <VehicleScreen vin={vin} title="Market" actions={<ZipChip />}>
      {vehicle => (
        <DetailScroll
          {...route.params}
          parts={{
            localValue: (
              <>
                {/* Outside the section, so that a mileage too high to value can be corrected. */}
                <Row>
                  <MileageTile vin={vin} />
                  <AskingPriceTile vin={vin} />
                </Row>
                <DetailSection vin={vin} sections={['market']} title="Market value">
                  {data => (
                    <>
                      <Card>
                        <SparseMarketNotice {...data} />
                        <ValueFigures {...data} values={getMarketValues(data.market)} />
                      </Card>
                      <PriceMileageCard vehicle={vehicle} {...data} />
                    </>
                  )}
                </DetailSection>
              </>
            ),
            ...(market && {
              comparables: <ComparableList vehicle={vehicle} market={market} />,
              ...(market.medianAsk !== null && {
                marketSummary: (
                  <>
                    <SectionHeading title="Market summary" />
                    <Card>
                      <MarketSummaryCard vehicle={vehicle} market={market} />
                    </Card>
                  </>
                ),
              }),
              nationalValue: (
                <>
                  <SectionHeading title="How it adds up" />
                  <ValueStepsTable vehicle={vehicle} market={market} />
                </>
              ),
            }),
            method: <MethodRow paragraphs={VALUE_METHOD} />,
          }}
        />
      )}
    </VehicleScreen>
  );
}
