import type { ReactElement } from 'react';
import { Card } from '../components/Card';
import { DecodedVehicleCard } from '../components/decode/DecodedVehicleCard';
import { DecodeSourceNote } from '../components/decode/DecodeSourceNote';
import { PowertrainSummary } from '../components/decode/powertrainModule';
import { SpecificationGrid } from '../components/decode/SpecificationGrid';
import { listEngineSpecifications } from '../components/decode/specifications';
import { VinSegments } from '../components/decode/VinSegments';
import { EmissionsCard } from '../components/fuel/emissionsModule';
import { FuelEconomyDetail } from '../components/fuel/FuelEconomyDetail';
import { Note } from '../components/Note';
import { PaintDetails } from '../components/paint/PaintDetails';
import { DetailScroll } from '../components/report/DetailScroll';
import { DetailSection } from '../components/report/DetailSection';
import { VehicleScreen } from '../components/report/VehicleScreen';
import { SectionHeading } from '../components/SectionHeading';
import type { StackScreenProps } from '../navigation/routes';

export function DecodeScreen({ route }: StackScreenProps<'Decode'>): ReactElement {
  const { vin } = route.params;
  return (
    <VehicleScreen vin={vin} title="Decode">
      {vehicle => (
        <DetailScroll
          {...route.params}
          parts={{
            specifications: <DecodedVehicleCard vehicle={vehicle} />,
            paint: <PaintDetails vehicle={vehicle} />,
            powertrain: (
              <>
                <SectionHeading title="Engine and drivetrain" />
                <Card>
                  <PowertrainSummary vehicle={vehicle} />
                  <SpecificationGrid specifications={listEngineSpecifications(vehicle)} />
                </Card>
              </>
            ),
            fuelEconomy: (
              <DetailSection vin={vin} sections={['fuelEconomy']} title="Fuel economy">
                {() => <FuelEconomyDetail vehicle={vehicle} />}
              </DetailSection>
            ),
            emissions: (
              <DetailSection vin={vin} sections={['fuelEconomy']} title="Emissions">
                {() => (
                  <>
                    <SectionHeading title="Emissions" />
                    <Card>
                      <EmissionsCard vehicle={vehicle} />
                    </Card>
                  </>
                )}
              </DetailSection>
            ),
            vinBreakdown: (
              <>
                <SectionHeading title="VIN and origin" />
                <Card>
                  <VinSegments vehicle={vehicle} />
                </Card>
                <Note preset="small">
                  We leave out what the maker didn't report. A VIN doesn't list a vehicle's options.
                </Note>
                <DecodeSourceNote vin={vin} />
              </>
            ),
          }}
        />
      )}
    </VehicleScreen>
  );
}
