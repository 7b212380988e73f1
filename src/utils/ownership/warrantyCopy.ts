import type { Tone } from '../../constants/theme';
import type { WarrantyKind } from '../../services/api/generated/schema';
import {
  formatCompact,
  formatDate,
  formatList,
  formatMiles,
  formatOptional,
  joinDetails,
} from '../format';
import { formatDuration } from './formatOwnership';
import type { CoverageStatus, WarrantyState, WarrantyStatus } from './warranty';

export const WARRANTY_KINDS: Record<WarrantyKind, { label: string; description: string }> = {
  basic: { label: 'Basic', description: 'Defects in most parts, other than those that wear out.' },
  powertrain: { label: 'Powertrain', description: 'The engine or motor, transmission and axles.' },
  battery: { label: 'Hybrid or EV battery', description: 'The high-voltage battery.' },
  corrosion: { label: 'Corrosion', description: 'Body panels that rust through.' },
};

export const WARRANTY_STATES: Record<WarrantyState, { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'success' },
  expired: { label: 'Expired', tone: 'neutral' },
  unknown: { label: 'Unknown', tone: 'warning' },
};

export function describeTerm({ term, isAssumed }: CoverageStatus): string {
  return joinDetails([
    `${formatDuration(term.months)} / ${formatOptional(term.miles, formatMiles) ?? 'unlimited mi'}`,
    isAssumed && 'assumed',
  ]);
}

export function describeRemainingCoverage({
  status,
  hasTimeLeft,
  endTime,
  monthsLeft,
  milesLeft,
}: CoverageStatus): string {
  if (status === 'unknown') return hasTimeLeft ? 'Depends on mileage' : 'Depends on sale date';
  if (!hasTimeLeft) return `Ended ${formatDate(endTime, 'monthAndYear')}`;
  if (milesLeft === 0) return 'Over the mileage';
  return `${formatDuration(monthsLeft)}${milesLeft === null ? '' : ` or ${formatCompact(milesLeft)} mi`}`;
}

export function describeWarrantyAssumptions({
  inServiceDate,
  isMileageAssumed,
  mileage,
}: WarrantyStatus): string | null {
  const assumptions = [
    ...(inServiceDate.source === 'assumed'
      ? [`a first sale in ${formatDate(inServiceDate.date, 'monthAndYear')}`]
      : []),
    ...(isMileageAssumed ? [formatMiles(mileage)] : []),
  ];
  return assumptions.length > 0 ? `Assumes ${formatList(assumptions)}.` : null;
}

/** Explains the overall status in one sentence. */
export function describeWarrantyStatus({
  status,
  primaryCoverage,
  coverages,
}: WarrantyStatus): string {
  if (primaryCoverage) {
    const { kind, endTime, term } = primaryCoverage;
    const mileageLimit = term.miles === null ? '' : ` or ${formatMiles(term.miles)}`;
    return `${WARRANTY_KINDS[kind].label} coverage until ${formatDate(endTime, 'monthAndYear')}${mileageLimit}.`;
  }
  if (coverages.length === 0) {
    return "We don't have this vehicle's warranty terms. A dealer can look them up by VIN.";
  }
  if (status === 'unknown') return 'Some coverage may be left.';

  const repairCoverages = coverages.filter(({ kind }) => kind !== 'corrosion');
  if (repairCoverages.some(({ hasTimeLeft }) => hasTimeLeft)) {
    return 'It has too many miles for repair coverage.';
  }
  // "By", because the mileage limit may have ended the coverage earlier.
  const lastEndTime = Math.max(...repairCoverages.map(({ endTime }) => endTime));
  return `Repair coverage ended by ${formatDate(lastEndTime, 'monthAndYear')}.`;
}
