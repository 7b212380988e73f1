import type { Vehicle } from '../../services/api/generated/schema';
import { formatDollars, formatInteger, formatOptional } from '../../utils/format';
import { DRIVETRAIN_NAMES, formatPlant, POWERTRAIN_NAMES } from '../../utils/vehicleNames';
import type { DetailRow } from '../DetailTable';

export function listVehicleRows(vehicle: Vehicle): DetailRow[] {
  return [
    { label: 'Year', value: vehicle.year },
    { label: 'Make', value: vehicle.displayMake },
    { label: 'Model', value: vehicle.displayModel },
    { label: 'Trim', value: vehicle.displayTrim },
    { label: 'Body style', value: vehicle.bodyStyle },
    { label: 'Doors', value: vehicle.doorCount },
    { label: 'Seats', value: vehicle.seatCount },
    { label: 'Gross weight', value: vehicle.grossWeightClass },
    { label: 'Base price new', value: formatOptional(vehicle.msrp, formatDollars) },
  ];
}

export function listPowertrainRows(vehicle: Vehicle): DetailRow[] {
  const powertrainName = vehicle.powertrain && POWERTRAIN_NAMES[vehicle.powertrain];
  return [
    { label: vehicle.powertrain === 'electric' ? 'Motor' : 'Engine', value: vehicle.engine },
    { label: 'Cylinders', value: vehicle.cylinderCount },
    { label: 'Horsepower', value: formatOptional(vehicle.horsepower, formatInteger) },
    { label: 'Powertrain', value: powertrainName === vehicle.fuelType ? null : powertrainName },
    { label: 'Fuel', value: vehicle.fuelType },
    { label: 'Battery', value: formatOptional(vehicle.batteryKwh, kwh => `${kwh} kWh`) },
    { label: 'Transmission', value: vehicle.transmission },
    { label: 'Drivetrain', value: vehicle.drivetrain && DRIVETRAIN_NAMES[vehicle.drivetrain] },
  ];
}

export function listOriginRows(vehicle: Vehicle): DetailRow[] {
  return [
    { label: 'Manufacturer', value: vehicle.manufacturer },
    { label: 'Built in', value: formatPlant(vehicle) },
  ];
}
