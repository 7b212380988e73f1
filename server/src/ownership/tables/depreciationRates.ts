import type { VehicleClass } from '../classifyVehicle.ts';

export const EARLY_LOSSES_SOURCE = { source: 'iSeeCars resale study', asOf: '2025' };
export const LATER_LOSSES_SOURCE = { source: 'Resale rates from US listings', asOf: '2017' };

/** iSeeCars: the share of its value that a new vehicle loses in five years. */
export const FIVE_YEAR_LOSSES = {
  overall: 0.456,
  pickup: 0.404,
  hybrid: 0.407,
  suv: 0.489,
  electric: 0.588,
};

/** An assumption: each year's share of the logarithm of the five-year loss. */
export const EARLY_YEAR_WEIGHTS = [0.3, 0.19, 0.17, 0.17, 0.17];

/** The mean yearly loss at ages 5 to 11, computed from US used-vehicle listings. */
export const LATER_YEARLY_LOSSES: Record<VehicleClass, number> = {
  car: 0.091,
  luxuryCar: 0.116,
  suv: 0.106,
  luxurySuv: 0.122,
  pickup: 0.092,
  van: 0.121,
  // An assumption: the mean of all classes.
  other: 0.102,
};

/** An assumption. */
export const LATER_ELECTRIC_YEARLY_LOSS = 0.14;
