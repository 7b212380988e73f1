import { useVehicle } from '../../hooks/useReportHeader';
import { useSavedReports } from '../../hooks/useSavedReports';
import { formatVehicleName } from '../../utils/vehicleNames';

/** Returns the user's own label, which tells two of one model apart, or else "2019 Accord". */
export function useColumnTitle(vin: string): string {
  const vehicle = useVehicle(vin).data;
  const label = useSavedReports().data?.find(report => report.vin === vin)?.label;
  if (!vehicle) return label ?? vin;
  const isCustomLabel = label !== undefined && label !== formatVehicleName(vehicle);
  return isCustomLabel ? label : `${vehicle.year} ${vehicle.displayModel}`;
}
