import { formatCount, formatDollars, formatList, formatMiles } from '../format';
import { findOdometerWarning, rateMileage } from '../market/mileageCheck';
import { DEFAULT_MILES_PER_YEAR } from '../ownership/projection';
import {
  describeRemainingCoverage,
  describeWarrantyAssumptions,
  WARRANTY_KINDS,
} from '../ownership/warrantyCopy';
import { hasAdvisory } from '../safety/recalls';
import type { OfferEvidence, TalkingPoint } from './talkingPoint';

/** A service or the end of a warranty is a point when it is at most this far away. */
const HORIZON_MONTHS = 12;

export function findOdometerPoint({
  listings,
  enteredMileage,
}: OfferEvidence): TalkingPoint | null {
  const warning = listings && findOdometerWarning(listings, enteredMileage);
  return (
    warning && { kind: 'odometer', title: 'Ask about the odometer', evidence: warning.message }
  );
}

export function findMileagePoint({
  enteredMileage,
  mileageBaseline,
}: OfferEvidence): TalkingPoint | null {
  if (enteredMileage === null || mileageBaseline === null) return null;

  const { label, tone, milesPerYear } = rateMileage(enteredMileage, mileageBaseline);
  if (tone !== 'warning') return null;
  return {
    kind: 'mileage',
    title: label,
    evidence: `About ${formatMiles(milesPerYear)} a year, against a typical ${formatMiles(mileageBaseline.typicalMilesPerYear)}.`,
  };
}

export function findServicePoint({
  maintenance,
  enteredMileage,
}: OfferEvidence): TalkingPoint | null {
  const visit = maintenance?.visits.find(({ isMajor }) => isMajor);
  if (enteredMileage === null || !visit || visit.monthsUntilDue > HORIZON_MONTHS) return null;

  const tasks = visit.services.filter(({ isMajor }) => isMajor).map(({ task }) => task);
  return {
    kind: 'service',
    title: 'Major service due soon',
    evidence: `${tasks.join(' · ')} at ${formatMiles(visit.mileage)}, on a typical schedule. The visit costs about ${formatDollars(visit.cost)}.`,
  };
}

export function findWarrantyPoint({ warranty }: OfferEvidence): TalkingPoint | null {
  const coverage = warranty?.primaryCoverage;
  if (!warranty || !coverage || coverage.isAssumed) return null;

  const isNearMileageLimit =
    !warranty.isMileageAssumed && (coverage.milesLeft ?? Infinity) <= DEFAULT_MILES_PER_YEAR;
  if (coverage.monthsLeft >= HORIZON_MONTHS && !isNearMileageLimit) return null;
  return {
    kind: 'warranty',
    title: `${WARRANTY_KINDS[coverage.kind].label} warranty ends soon`,
    evidence:
      `${describeRemainingCoverage(coverage)} left. ${describeWarrantyAssumptions(warranty) ?? ''}`.trim(),
  };
}

export function findRecallsPoint({ recalls }: OfferEvidence): TalkingPoint | null {
  if (!recalls || recalls.length === 0) return null;

  const urgentComponents = new Set(recalls.filter(hasAdvisory).map(({ component }) => component));
  const urgentNotice =
    urgentComponents.size > 0 ? `Urgent: ${formatList([...urgentComponents])}. ` : '';
  return {
    kind: 'recalls',
    title: `${formatCount(recalls.length, 'recall')} for this model year`,
    evidence: `${urgentNotice}We can't tell what is open on this VIN. Check at NHTSA, and ask for any repair before you buy.`,
  };
}
