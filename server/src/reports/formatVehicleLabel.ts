import type { Vehicle } from '../decoder/vehicleSchema.ts';

/** Returns display text such as "2019 Honda Accord". */
export function formatVehicleLabel({ year, displayMake, displayModel }: Vehicle): string {
  return `${year} ${displayMake} ${displayModel}`;
}
