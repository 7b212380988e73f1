import { formatCompact, formatInteger } from '../format';
import { formatEpaRange, getEpaRange, isPlugInHybrid, UNIT_LABELS } from '../fuelEconomy';
import { formatDuration } from '../ownership/formatOwnership';
import { DEFAULT_MILES_PER_YEAR } from '../ownership/projection';
import { isCoverageEstimated } from '../ownership/warranty';
import { getOverallStars } from '../safety/overallStars';
import { hasAdvisory } from '../safety/recalls';
import type { ComparedVehicle } from './ComparedVehicle';
import { type ComparisonCell, createExactRange } from './ranking';

export function getFuelEconomyCell({ fuelEconomy }: ComparedVehicle): ComparisonCell | null {
  if (!fuelEconomy) return null;
  const { candidates, configuration } = fuelEconomy;
  const unitLabel = `${UNIT_LABELS[configuration.unit]}${isPlugInHybrid(configuration) ? ' on gas' : ''}`;
  return {
    text: formatEpaRange(candidates, ({ mpgCombined }) => mpgCombined),
    note: unitLabel,
    scoreRange: getEpaRange(candidates, ({ mpgCombined }) => mpgCombined) ?? undefined,
    basis: unitLabel,
  };
}

export function getStarsCell({ safetyRatings }: ComparedVehicle): ComparisonCell | null {
  if (!safetyRatings) return null;
  const stars = getOverallStars(safetyRatings);
  if (!stars) return { text: null, note: 'Not rated overall' };

  const text = `${stars.text} / 5`;
  if (stars.hasUnratedVariant) return { text, note: 'Some versions only' };
  const note = safetyRatings.overall === null ? 'Varies by version' : undefined;
  return { text, note, scoreRange: stars.range };
}

export function getRecallsCell({ recalls }: ComparedVehicle): ComparisonCell | null {
  if (!recalls) return null;
  const recallCount = recalls.recalls.length;
  const urgentCount = recalls.recalls.filter(hasAdvisory).length;
  const text = formatInteger(recallCount);
  // One "do not drive" recall is not better than two ordinary ones.
  if (urgentCount > 0) return { text, note: `${urgentCount} urgent` };
  return { text, scoreRange: createExactRange(-recallCount) };
}

/** Complaint counts are not ranked, because they are not divided by the number of vehicles sold. */
export function getComplaintsCell({ complaints }: ComparedVehicle): ComparisonCell | null {
  return complaints && { text: formatInteger(complaints.totalCount) };
}

export function getWarrantyCell({ warranty }: ComparedVehicle): ComparisonCell | null {
  const coverage = warranty?.coverages.find(({ kind }) => kind === 'powertrain');
  if (!warranty || !coverage) return null;

  const { status, hasTimeLeft, monthsLeft, milesLeft } = coverage;
  if (status === 'unknown') {
    return { text: null, note: hasTimeLeft ? 'Needs mileage' : 'Needs the sale date' };
  }
  if (status === 'expired') {
    const note = coverage.isAssumed ? 'Terms assumed' : undefined;
    return { text: 'Expired', note, scoreRange: createExactRange(-1) };
  }

  const monthsToMileageLimit = ((milesLeft ?? Infinity) / DEFAULT_MILES_PER_YEAR) * 12;
  return {
    text: formatDuration(monthsLeft),
    note: [
      milesLeft !== null && `or ${formatCompact(milesLeft)} mi`,
      isCoverageEstimated(coverage, warranty) && '(estimated)',
    ]
      .filter(Boolean)
      .join(' '),
    scoreRange: createExactRange(Math.floor(Math.min(monthsLeft, monthsToMileageLimit))),
  };
}
