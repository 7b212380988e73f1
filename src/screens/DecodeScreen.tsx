import type { ReactElement } from 'react';
import { Card } from '../components/Card';
import {
  listOriginRows,
  listPowertrainRows,
  listVehicleRows,
} from '../components/decode/decodeRows';
import { DecodeSourceNote } from '../components/decode/DecodeSourceNote';
import { VinSegments } from '../components/decode/VinSegments';
import { DetailTable } from '../components/DetailTable';
import { EmissionsDetail } from '../components/fuel/EmissionsDetail';
import { FuelEconomyDetail } from '../components/fuel/FuelEconomyDetail';
import { PaintDetails } from '../components/paint/PaintDetails';
import { DetailScroll } from '../components/report/DetailScroll';
import { DetailSection } from '../components/report/DetailSection';
import { VehicleScreen } from '../components/report/VehicleScreen';
import { SectionHeading } from '../components/SectionHeading';
import { Text } from '../components/Text';
import type { StackScreenProps } from '../navigation/routes';

export function DecodeScreen({ route }: StackScreenProps<'Decode'>): ReactElement {
  const { vin } = route.params;
  return (
    <VehicleScreen vin={vin} title="Decode">
      {vehicle => (
        <DetailScroll
          {...route.params}
          parts={{
            specifications: <DetailTable rows={listVehicleRows(vehicle)} />,
            paint: <PaintDetails vehicle={vehicle} />,
            powertrain: (
              <DetailTable title="Engine and drivetrain" rows={listPowertrainRows(vehicle)} />
            ),
            fuelEconomy: (
              <DetailSection vin={vin} sections={['fuelEconomy']} title="Fuel economy">
                {() => <FuelEconomyDetail vehicle={vehicle} />}
              </DetailSection>
            ),
            emissions: (
              <DetailSection vin={vin} sections={['fuelEconomy']} title="Emissions">
                {() => <EmissionsDetail vehicle={vehicle} />}
              </DetailSection>
            ),
            vinBreakdown: (
              <>
                <SectionHeading title="VIN and origin" />
                <Card>
                  <VinSegments vehicle={vehicle} />
                </Card>
                <DetailTable rows={listOriginRows(vehicle)} />
                <Text preset="small" color="foregroundMuted">
                  We leave out what the maker didn't report. A VIN doesn't list a vehicle's options.
                </Text>
                <DecodeSourceNote vin={vin} />
              </>
            ),
          }}
        />
      )}
    </VehicleScreen>
  );
}
