import type { Vehicle } from '../decoder/vehicleSchema.ts';
import { classifyVehicle, getMakeKey, hasTractionBattery } from './classifyVehicle.ts';
import {
  SOURCED_YEARS,
  type Term,
  TYPICAL_BATTERY_TERM,
  TYPICAL_CORROSION_TERM,
  WARRANTY_EXCEPTIONS,
  WARRANTY_TERMS_BY_MAKE,
  type WarrantyException,
  type WarrantyTerms,
} from './tables/warrantyTerms.ts';
import type { WarrantyCoverage } from './warrantySchema.ts';

type TermsRow = WarrantyTerms & { isAssumed?: boolean };

const TYPICAL_TERMS: TermsRow = {
  battery: TYPICAL_BATTERY_TERM,
  corrosion: TYPICAL_CORROSION_TERM,
  isAssumed: true,
};

function matchesVehicle(exception: WarrantyException, vehicle: Vehicle): boolean {
  const { makes, fromYear = 0, toYear = Infinity, namePattern, powertrainType } = exception;
  return (
    makes.includes(getMakeKey(vehicle)) &&
    vehicle.year >= fromYear &&
    vehicle.year <= toYear &&
    (!powertrainType || powertrainType === vehicle.powertrain) &&
    (!namePattern || namePattern.test([vehicle.model, vehicle.series, vehicle.trim].join(' ')))
  );
}

function convertTerm([months, miles]: Term): WarrantyCoverage['term'] {
  return { months, miles };
}

/** Returns the sourced model year that is nearest to that of `vehicle`. */
export function getTermsYear(vehicle: Vehicle): number {
  return Math.min(Math.max(vehicle.year, SOURCED_YEARS.first), SOURCED_YEARS.last);
}

/** Returns no coverages for an unlisted make, or for a motorcycle of a make that also builds cars. */
export function findWarrantyCoverages(vehicle: Vehicle): WarrantyCoverage[] {
  const makeTerms = WARRANTY_TERMS_BY_MAKE[getMakeKey(vehicle)];
  if (!makeTerms || classifyVehicle(vehicle) === 'other') return [];

  const rows: TermsRow[] = [
    TYPICAL_TERMS,
    makeTerms,
    ...WARRANTY_EXCEPTIONS.filter(exception => matchesVehicle(exception, vehicle)),
  ];
  const kinds: WarrantyCoverage['kind'][] = hasTractionBattery(vehicle)
    ? ['basic', 'powertrain', 'battery', 'corrosion']
    : ['basic', 'powertrain', 'corrosion'];

  return kinds.flatMap(kind => {
    // Makers of only EVs have no powertrain term: they cover the drive unit with the battery.
    const termKey = kind === 'powertrain' && !makeTerms.powertrain ? 'battery' : kind;
    const row = rows.findLast(candidate => candidate[termKey]);
    const term = row?.[termKey];
    if (!term) return [];

    const laterOwnerTerm = kind === 'powertrain' && row.laterOwnerPowertrain;
    return {
      kind,
      term: convertTerm(term),
      laterOwnerTerm: laterOwnerTerm ? convertTerm(laterOwnerTerm) : null,
      isAssumed: row.isAssumed === true || vehicle.year !== getTermsYear(vehicle),
    };
  });
}
