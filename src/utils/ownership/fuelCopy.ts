import type { FuelGrade } from '../../services/api/generated/schema';
import { formatDollarsAndCents, formatMiles, joinDetails } from '../format';
import { formatDecimal } from './formatOwnership';
import type { FuelCost } from './fuelCost';

const GRADE_LABELS: Record<FuelGrade, string> = {
  regular: 'Regular',
  midgrade: 'Midgrade',
  premium: 'Premium',
  diesel: 'Diesel',
  electricity: 'Electricity',
  hydrogen: 'Hydrogen',
  other: 'Fuel',
};

/** "Regular, a gallon" */
export function describeFuelUnit(grade: FuelGrade): string {
  // EPA counts a kilogram of hydrogen as about one gallon.
  return `${GRADE_LABELS[grade]}, a ${grade === 'hydrogen' ? 'kilogram' : 'gallon'}`;
}

export function describeFuelBasis({ grade, figures }: FuelCost): string {
  const { milesPerYear, mpg, fuelPrice, electricityPrice, electricSharePct } = figures;
  const usesFuel = electricSharePct < 100;
  return joinDetails([
    `${formatMiles(milesPerYear)} a year`,
    usesFuel && mpg !== null && `${formatDecimal(mpg)} MPG`,
    usesFuel &&
      fuelPrice !== null &&
      `${GRADE_LABELS[grade]} at ${formatDollarsAndCents(fuelPrice)}`,
    usesFuel && electricSharePct > 0 && `${electricSharePct}% electric`,
    electricSharePct > 0 && `Home charging at ${formatDollarsAndCents(electricityPrice)} a kWh`,
  ]);
}

export function describeMissingFuelFigures({ figures }: FuelCost): string {
  const usesFuel = figures.electricSharePct < 100;
  const names = [
    usesFuel && figures.mpg === null && 'MPG',
    usesFuel && figures.fuelPrice === null && 'fuel price',
    figures.electricSharePct > 0 && figures.kwhPer100Miles === null && 'electricity use',
  ].filter(name => name !== false);
  return `We have no ${names.join(' or ')} for this vehicle. Add your own to see the cost.`;
}
