import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useVehicle } from '../../hooks/useReportHeader';
import { useReportInput } from '../../hooks/useReportInput';
import { useVehicleImage } from '../../hooks/useVehicleImage';
import { formatDate, formatMiles, formatOptional, joinDetails } from '../../utils/format';
import { formatVehicleName } from '../../utils/vehicleNames';
import { Row } from '../Row';
import { Text } from '../Text';
import { VehicleRow, type VehicleRowProps } from '../vehicle/VehicleRow';

interface ReportRowProps extends Omit<VehicleRowProps, 'image' | 'captions'> {
  vin: string;
  /** When the report was searched or saved. */
  date: string;
}

/** A recent or saved report in a list. `children` follow the date on the bottom line. */
export function ReportRow({ vin, date, children, ...rowProps }: ReportRowProps): ReactElement {
  const vehicle = useVehicle(vin).data;
  const [mileage] = useReportInput(vin, 'mileage');
  const caption = joinDetails([vehicle?.displayTrim, formatOptional(mileage, formatMiles)]);
  const vehicleName = vehicle ? formatVehicleName(vehicle) : '';
  const captions = [vehicleName === rowProps.title ? '' : vehicleName, caption || vin];

  return (
    <VehicleRow image={useVehicleImage(vin)} captions={captions} {...rowProps}>
      <Row wrap rowGap={4} style={styles.bottomLine}>
        <Text preset="caption" color="foregroundMuted">
          {formatDate(date, 'monthAndDay')}
        </Text>
        {children}
      </Row>
    </VehicleRow>
  );
}

const styles = StyleSheet.create({
  // Clears the options button of `DeletableRow`.
  bottomLine: { paddingRight: 28 },
});
