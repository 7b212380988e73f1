import type { Vehicle } from '../../src/decoder/vehicleSchema.ts';

export const ACCORD_VIN = '1HGCM82633A004352';

/** Returns a distinct VIN for each `serialNumber`. Its check digit is not recalculated. */
export function buildVin(serialNumber: number): string {
  return ACCORD_VIN.slice(0, 11) + String(serialNumber).padStart(6, '0');
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    vin: ACCORD_VIN,
    year: 2003,
    make: 'HONDA',
    model: 'Accord',
    trim: null,
    series: null,
    displayMake: 'Honda',
    displayModel: 'Accord',
    displayTrim: null,
    bodyType: 'coupe',
    bodyStyle: null,
    doorCount: null,
    seatCount: null,
    grossWeightClass: null,
    engine: null,
    displacementLiters: null,
    cylinderCount: null,
    horsepower: null,
    isTurbocharged: null,
    batteryKwh: null,
    fuelType: 'Gasoline',
    powertrain: 'gasoline',
    transmission: null,
    drivetrain: null,
    msrp: null,
    manufacturer: null,
    plant: { city: null, state: null, country: null },
    safetyFeatures: [],
    ...overrides,
  };
}
