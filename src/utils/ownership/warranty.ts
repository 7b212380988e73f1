import { addMonths } from 'date-fns/addMonths';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { WarrantyCoverage, WarrantyTerm } from '../../services/api/generated/schema';
import type { InServiceDate } from './inServiceDate';

/** An assumption: a first sale can be this much later than the assumed in-service date. */
const SALE_WINDOW_MONTHS = 12;

export type WarrantyState = 'active' | 'expired' | 'unknown';

export interface CoverageStatus extends Pick<WarrantyCoverage, 'kind' | 'isAssumed'> {
  status: WarrantyState;
  /** The term that applies to this owner. */
  term: WarrantyTerm;
  /** Epoch milliseconds. */
  endTime: number;
  hasTimeLeft: boolean;
  /** Whole months, so 0 during the last one. */
  monthsLeft: number;
  /** Null when the mileage is unlimited. */
  milesLeft: number | null;
}

export interface WarrantyUsage {
  inServiceDate: InServiceDate;
  mileage: number;
  isMileageAssumed: boolean;
  isFirstOwner: boolean;
  now: Date;
}

export interface WarrantyStatus extends Omit<WarrantyUsage, 'now'> {
  /** Ignores corrosion coverage, which pays for no mechanical repair. */
  status: WarrantyState;
  /** The broadest active coverage other than corrosion. */
  primaryCoverage: CoverageStatus | null;
  coverages: CoverageStatus[];
}

function getCoverageStatus(coverage: WarrantyCoverage, usage: WarrantyUsage): CoverageStatus {
  const term = usage.isFirstOwner ? coverage.term : (coverage.laterOwnerTerm ?? coverage.term);
  const endDate = addMonths(parseISO(usage.inServiceDate.date), term.months);
  const hasTimeLeft = endDate > usage.now;
  const milesLeft = term.miles === null ? null : Math.max(0, term.miles - usage.mileage);

  function getState(): WarrantyState {
    if (hasTimeLeft && milesLeft !== 0) return 'active';

    // An assumed date or mileage alone is no evidence that a limit has been passed.
    const uncertainMonths = usage.inServiceDate.source === 'assumed' ? SALE_WINDOW_MONTHS : 0;
    const isPastTime = addMonths(endDate, uncertainMonths) <= usage.now;
    const isPastMileage = milesLeft === 0 && !usage.isMileageAssumed;
    return isPastTime || isPastMileage ? 'expired' : 'unknown';
  }

  return {
    kind: coverage.kind,
    isAssumed: coverage.isAssumed,
    status: getState(),
    term,
    endTime: endDate.getTime(),
    hasTimeLeft,
    monthsLeft: Math.max(0, differenceInMonths(endDate, startOfDay(usage.now))),
    milesLeft,
  };
}

export function getWarrantyStatus(terms: WarrantyCoverage[], usage: WarrantyUsage): WarrantyStatus {
  const { inServiceDate, mileage, isMileageAssumed, isFirstOwner } = usage;
  const coverages = terms.map(coverage => getCoverageStatus(coverage, usage));
  const repairCoverages = coverages.filter(({ kind }) => kind !== 'corrosion');
  const primaryCoverage = repairCoverages.find(({ status }) => status === 'active') ?? null;
  const isExpired =
    repairCoverages.length > 0 && repairCoverages.every(({ status }) => status === 'expired');
  const inactiveState = isExpired ? 'expired' : 'unknown';

  return {
    status: primaryCoverage ? 'active' : inactiveState,
    primaryCoverage,
    coverages,
    inServiceDate,
    mileage,
    isMileageAssumed,
    isFirstOwner,
  };
}

/** Returns true when what is left of `coverage` rests on an assumed term, mileage or sale date. */
export function isCoverageEstimated(
  coverage: CoverageStatus,
  { isMileageAssumed, inServiceDate }: WarrantyStatus,
): boolean {
  return coverage.isAssumed || isMileageAssumed || inServiceDate.source === 'assumed';
}

/** Returns the unused shares of the time and mileage limits, from 0 to 1. */
export function getRemainingShares({ term, monthsLeft, milesLeft }: CoverageStatus): {
  time: number;
  miles: number;
} {
  return {
    time: monthsLeft / term.months,
    miles: milesLeft === null || term.miles === null ? 1 : milesLeft / term.miles,
  };
}
