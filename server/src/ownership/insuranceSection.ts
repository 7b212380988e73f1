import type { Vehicle } from '../decoder/vehicleSchema.ts';
import {
  defineSection,
  type SectionRequest,
  type SectionResult,
} from '../reports/defineSection.ts';
import {
  classifyVehicle,
  getAgeYears,
  isExoticMake,
  type VehicleClass,
} from './classifyVehicle.ts';
import {
  type CoverageLevel,
  coverageLevelSchema,
  type Insurance,
  insuranceSchema,
} from './insuranceSchema.ts';
import { listProjectionAges } from './listProjectionAges.ts';
import { findStateCode, STATE_NAMES } from './states.ts';
import {
  PREMIUM_INFLATION_FACTOR,
  type Premiums,
  PREMIUMS_SOURCE,
  STATE_PREMIUMS,
} from './tables/insurancePremiums.ts';

// Every factor below is an assumption.
const CLASS_FACTORS: Record<Exclude<VehicleClass, 'other'>, number> = {
  car: 1,
  luxuryCar: 1.45,
  suv: 0.95,
  luxurySuv: 1.35,
  pickup: 1.05,
  van: 0.9,
};
const ELECTRIC_FACTOR = 1.15;
const AGE_CURVE = { newFactor: 1.35, yearlyRatio: 0.945, minimumFactor: 0.4 };
const LEVEL_FACTORS: Record<CoverageLevel, { liability: number; damage: number }> = {
  liability: { liability: 1, damage: 0 },
  standard: { liability: 1, damage: 1 },
  full: { liability: 1.25, damage: 1.2 },
};
const LIABILITY_ONLY_AGE_YEARS = 18;

function calculateNationalPremiums(): Premiums {
  const rows = Object.values(STATE_PREMIUMS);
  const getMean = (index: 0 | 1 | 2): number =>
    rows.reduce((total, row) => total + row[index], 0) / rows.length;
  return [getMean(0), getMean(1), getMean(2)];
}

function getAgeFactor(ageYears: number): number {
  return Math.max(AGE_CURVE.minimumFactor, AGE_CURVE.newFactor * AGE_CURVE.yearlyRatio ** ageYears);
}

function getPowertrainFactor({ powertrain }: Vehicle): number {
  return powertrain === 'electric' ? ELECTRIC_FACTOR : 1;
}

export function readInsurance(
  { vehicle, location }: SectionRequest,
  now: Date,
): SectionResult<Insurance> {
  const vehicleClass = classifyVehicle(vehicle);
  if (vehicleClass === 'other') {
    return {
      status: 'unavailable',
      reason: 'Our insurance averages cover cars, SUVs, vans and pickups.',
    };
  }
  if (isExoticMake(vehicle)) {
    return {
      status: 'unavailable',
      reason: 'Exotic cars cost far more to insure than our averages. Ask an insurer for a quote.',
    };
  }

  const stateCode = findStateCode(location);
  const [liability, collision, comprehensive] = stateCode
    ? STATE_PREMIUMS[stateCode]
    : calculateNationalPremiums();
  const damage =
    (collision + comprehensive) * CLASS_FACTORS[vehicleClass] * getPowertrainFactor(vehicle);
  const currentAgeYears = getAgeYears(vehicle, now);

  function calculateMonthlyPremium(level: CoverageLevel, ageYears: number): number {
    const factors = LEVEL_FACTORS[level];
    const yearly = liability * factors.liability + damage * factors.damage * getAgeFactor(ageYears);
    return Math.round((yearly * PREMIUM_INFLATION_FACTOR) / 12);
  }

  return {
    status: 'available',
    ...PREMIUMS_SOURCE,
    data: {
      stateName: stateCode && STATE_NAMES[stateCode],
      defaultLevel: currentAgeYears >= LIABILITY_ONLY_AGE_YEARS ? 'liability' : 'standard',
      quotes: coverageLevelSchema.options.map(level => ({
        level,
        monthly: calculateMonthlyPremium(level, currentAgeYears),
        monthlyByYear: listProjectionAges(vehicle, now).map(ageYears =>
          calculateMonthlyPremium(level, ageYears),
        ),
      })),
    },
  };
}

export const insuranceSection = defineSection({
  name: 'insurance',
  dataSchema: insuranceSchema,
  createReader:
    ({ clock }) =>
    request =>
      readInsurance(request, clock()),
});
