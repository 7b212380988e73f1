import type { ReactElement, ReactNode } from 'react';
import { useVehicle } from '../../hooks/useReportHeader';
import type { Vehicle } from '../../services/api/generated/schema';
import { formatVehicleName } from '../../utils/vehicleNames';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScreenScroll } from '../ScreenScroll';
import { OfflineBanner } from './OfflineBanner';
import { ReportPlaceholder } from './ReportPlaceholder';

interface VehicleScreenProps {
  vin: string;
  title?: string;
  /** Defaults to the vehicle's name. */
  subtitle?: string;
  actions?: ReactNode;
  footer?: ReactNode;
  /** Returns the body, usually a `ScreenScroll` or a `ScreenList`. */
  children: (vehicle: Vehicle) => ReactNode;
}

/** The frame of the Report and its detail screens: header, offline banner and vehicle loading. */
export function VehicleScreen({
  vin,
  title,
  subtitle,
  actions,
  footer,
  children,
}: VehicleScreenProps): ReactElement {
  const vehicle = useVehicle(vin).data;
  return (
    <Screen footer={vehicle && footer}>
      <ScreenHeader
        title={title}
        subtitle={subtitle ?? (vehicle && formatVehicleName(vehicle))}
        actions={vehicle && actions}
      />
      <OfflineBanner vin={vin} />
      {vehicle ? (
        children(vehicle)
      ) : (
        <ScreenScroll>
          <ReportPlaceholder vin={vin} />
        </ScreenScroll>
      )}
    </Screen>
  );
}
