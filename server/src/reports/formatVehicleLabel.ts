import type { Vehicle } from '../decoder/vehicleSchema.ts';

/** Returns display text such as "2019 Honda Accord" or "2017 Mazda3". */
export function formatVehicleLabel({ year, displayMake, displayModel }: Vehicle): string {
  const names = displayModel.startsWith(displayMake) ? [displayModel] : [displayMake, displayModel];
  return [year, ...names].join(' ');
}
