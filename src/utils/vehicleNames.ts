import type { Drivetrain, Powertrain, Vehicle } from '../services/api/generated/schema';

export const DRIVETRAIN_NAMES: Record<Drivetrain, string> = {
  FWD: 'Front-wheel drive',
  RWD: 'Rear-wheel drive',
  AWD: 'All-wheel drive',
  '4WD': 'Four-wheel drive',
  '2WD': 'Two-wheel drive',
};

export const POWERTRAIN_NAMES: Record<Powertrain, string> = {
  gasoline: 'Gasoline',
  diesel: 'Diesel',
  hybrid: 'Hybrid',
  plugInHybrid: 'Plug-in hybrid',
  electric: 'Electric',
  fuelCell: 'Hydrogen fuel cell',
  other: 'Alternative fuel',
};

/** "Honda Accord", but "Mazda3" rather than "Mazda Mazda3". */
export function formatMakeAndModel({ displayMake, displayModel }: Vehicle): string {
  return displayModel.startsWith(displayMake) ? displayModel : `${displayMake} ${displayModel}`;
}

/** "2019 Honda Accord" */
export function formatVehicleName(vehicle: Vehicle): string {
  return `${vehicle.year} ${formatMakeAndModel(vehicle)}`;
}

/** "Marysville, Ohio" or "Hofu, Japan". Null when the plant is not reported. */
export function formatPlant({ plant }: Vehicle): string | null {
  const region = plant.country === 'United States' ? (plant.state ?? plant.country) : plant.country;
  return [plant.city, region].filter(Boolean).join(', ') || null;
}
