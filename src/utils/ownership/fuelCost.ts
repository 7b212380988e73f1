import type {
  CostRates,
  EpaConfiguration,
  FuelGrade,
  OwnershipInputs,
  Vehicle,
} from '../../services/api/generated/schema';
import { DEFAULT_MILES_PER_YEAR } from './projection';

export const FUEL_FIELD_NAMES = [
  'milesPerYear',
  'fuelPrice',
  'mpg',
  'electricityPrice',
  'kwhPer100Miles',
  'electricSharePct',
] as const;

export type FuelFieldName = (typeof FUEL_FIELD_NAMES)[number];

/** A null figure is unknown. */
interface FuelFigures {
  milesPerYear: number;
  fuelPrice: number | null;
  mpg: number | null;
  electricityPrice: number;
  kwhPer100Miles: number | null;
  electricSharePct: number;
}

export interface FuelCost {
  /** `electricity` only for a vehicle that uses nothing else. */
  grade: FuelGrade;
  isPlugInHybrid: boolean;
  /** The value of each field that the user has not entered. */
  defaults: FuelFigures;
  figures: FuelFigures;
  /** Dollars a year. Null when a figure that it needs is unknown. */
  yearly: { fuel: number; electricity: number; total: number } | null;
}

interface FuelCostOptions {
  powertrain: Vehicle['powertrain'];
  configuration: EpaConfiguration | null;
  energyPrices: CostRates['energyPrices'];
  inputs: Pick<OwnershipInputs, FuelFieldName>;
}

const GRADES_BY_POWERTRAIN: Record<NonNullable<Vehicle['powertrain']>, FuelGrade> = {
  gasoline: 'regular',
  hybrid: 'regular',
  plugInHybrid: 'regular',
  diesel: 'diesel',
  electric: 'electricity',
  fuelCell: 'hydrogen',
  other: 'other',
};

function calculateYearlyCost(figures: FuelFigures): FuelCost['yearly'] {
  const { milesPerYear, fuelPrice, mpg, electricityPrice, kwhPer100Miles } = figures;
  const electricMiles = (milesPerYear * figures.electricSharePct) / 100;
  const fuelMiles = milesPerYear - electricMiles;
  let fuel = 0;
  let electricity = 0;

  if (fuelMiles > 0) {
    if (mpg === null || fuelPrice === null) return null;
    fuel = Math.round((fuelMiles / mpg) * fuelPrice);
  }
  if (electricMiles > 0) {
    if (kwhPer100Miles === null) return null;
    electricity = Math.round((electricMiles / 100) * kwhPer100Miles * electricityPrice);
  }
  return { fuel, electricity, total: fuel + electricity };
}

export function calculateFuelCost({
  powertrain,
  configuration,
  energyPrices,
  inputs,
}: FuelCostOptions): FuelCost {
  const grade = configuration?.fuelGrade ?? GRADES_BY_POWERTRAIN[powertrain ?? 'gasoline'];
  const electric = configuration?.electric;
  const isPlugInHybrid =
    grade !== 'electricity' && (Boolean(electric) || powertrain === 'plugInHybrid');
  const defaults: FuelFigures = {
    milesPerYear: DEFAULT_MILES_PER_YEAR,
    fuelPrice:
      grade === 'hydrogen' || grade === 'other' || grade === 'electricity'
        ? null
        : energyPrices[grade].price,
    mpg: configuration?.mpgCombined ?? null,
    electricityPrice: energyPrices.electricity.price,
    kwhPer100Miles: electric?.kwhPer100Miles ?? null,
    electricSharePct:
      grade === 'electricity' ? 100 : Math.round((electric?.electricShare ?? 0) * 100),
  };
  const figures = { ...defaults, ...inputs };
  // A share entered for a plug-in configuration does not apply after another one is chosen.
  if (!isPlugInHybrid) figures.electricSharePct = defaults.electricSharePct;

  return { grade, isPlugInHybrid, defaults, figures, yearly: calculateYearlyCost(figures) };
}

/** Returns the fields that this vehicle's fuel cost depends on. */
export function listFuelFields({ grade, isPlugInHybrid }: FuelCost): readonly FuelFieldName[] {
  if (isPlugInHybrid) return FUEL_FIELD_NAMES;
  return grade === 'electricity'
    ? ['milesPerYear', 'electricityPrice', 'kwhPer100Miles']
    : ['milesPerYear', 'fuelPrice', 'mpg'];
}

/** Returns the keys of `CostRates['sources']` that price this vehicle's energy. */
export function listEnergyNames({ grade, isPlugInHybrid }: FuelCost): ('fuel' | 'electricity')[] {
  if (isPlugInHybrid) return ['fuel', 'electricity'];
  return grade === 'electricity' ? ['electricity'] : ['fuel'];
}
