import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { useCachedSectionData } from '../../hooks/useCachedSectionData';
import { useCurrentValuation } from '../../hooks/useCurrentValuation';
import { useVehicle } from '../../hooks/useReportHeader';
import { useReportInput } from '../../hooks/useReportInput';
import { useVehicleImage } from '../../hooks/useVehicleImage';
import {
  formatDate,
  formatDollars,
  formatMiles,
  formatOptional,
  joinDetails,
} from '../../utils/format';
import { listHighlights } from '../../utils/highlights';
import { findOdometerWarning } from '../../utils/market/mileageCheck';
import { formatVehicleName } from '../../utils/vehicleNames';
import { Row } from '../Row';
import { UpdateBadges } from '../saved/UpdateBadges';
import { Text } from '../Text';
import { VehicleRow, type VehicleRowProps } from '../vehicle/VehicleRow';

interface ReportRowProps extends Omit<VehicleRowProps, 'image' | 'captions' | 'children'> {
  vin: string;
  /** When the report was searched or saved. It stands in for a missing value or highlight. */
  date: string;
}

function SummaryRow({ vin, date, ...rowProps }: ReportRowProps): ReactElement {
  const vehicle = useVehicle(vin).data;
  const [mileage] = useReportInput(vin, 'mileage');
  const valuation = useCurrentValuation(vin);
  const listings = useCachedSectionData(vin, 'listings');
  const [highlight] = listHighlights({
    odometerWarning: listings && findOdometerWarning(listings, mileage),
    verdict: valuation?.verdict,
    recalls: useCachedSectionData(vin, 'recalls'),
    safetyRatings: useCachedSectionData(vin, 'safetyRatings'),
  });

  const mileageText = formatOptional(mileage, formatMiles) ?? (valuation && 'Miles assumed');
  const caption = joinDetails([mileageText, vehicle?.displayTrim]);
  const vehicleName = vehicle ? formatVehicleName(vehicle) : '';
  const captions = [vehicleName === rowProps.title ? '' : vehicleName, caption || vin];

  return (
    <VehicleRow
      image={useVehicleImage(vin)}
      captions={captions}
      footer={<UpdateBadges vin={vin} />}
      {...rowProps}
    >
      <Row wrap gap={8} rowGap={0} justify="space-between" style={styles.bottomLine}>
        {valuation && <Text preset="numeric">{formatDollars(valuation.retail)}</Text>}
        {!(valuation && highlight) && (
          <Text preset="caption" color="foregroundMuted">
            {formatDate(date, 'monthAndDay')}
          </Text>
        )}
        {highlight && (
          <Text preset="caption" color={highlight.tone}>
            {highlight.label}
          </Text>
        )}
      </Row>
    </VehicleRow>
  );
}

/** A recent or saved report in a list. It shows what is cached and requests no section. */
export function ReportRow({ vin, date, ...rowProps }: ReportRowProps): ReactElement {
  return (
    <ErrorBoundary
      fallback={<VehicleRow image={{ bodyType: null }} captions={[vin]} {...rowProps} />}
    >
      <SummaryRow vin={vin} date={date} {...rowProps} />
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  // Clears the options button of `DeletableRow`.
  bottomLine: { paddingRight: 28 },
});
