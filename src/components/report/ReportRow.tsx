import type { ReactElement } from 'react';
import { useVehicle } from '../../hooks/useReportHeader';
import { useReportInput } from '../../hooks/useReportInput';
import { useVehicleImage } from '../../hooks/useVehicleImage';
import { formatDate, formatMiles, formatOptional, joinDetails } from '../../utils/format';
import { Text } from '../Text';
import { VehicleRow, type VehicleRowProps } from '../vehicle/VehicleRow';

interface ReportRowProps extends Omit<VehicleRowProps, 'image' | 'captions'> {
  vin: string;
  /** When the report was searched or saved. */
  date: string;
}

/** A recent or saved report in a list. */
export function ReportRow({ vin, date, ...rowProps }: ReportRowProps): ReactElement {
  const vehicle = useVehicle(vin).data;
  const [mileage] = useReportInput(vin, 'mileage');
  const caption = joinDetails([vehicle?.displayTrim, formatOptional(mileage, formatMiles)]);

  return (
    <VehicleRow image={useVehicleImage(vin)} captions={[caption || vin]} {...rowProps}>
      <Text preset="caption" color="foregroundMuted">
        {formatDate(date, 'monthAndDay')}
      </Text>
    </VehicleRow>
  );
}
