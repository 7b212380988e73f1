import { formatCompact, formatDollars, formatList, joinDetails } from '../format';
import { getMarketValues } from '../market/marketValues';
import { DEFAULT_MILES_PER_YEAR } from '../ownership/projection';
import type { ComparedVehicle } from './ComparedVehicle';
import { type ComparisonCell, createExactRange } from './ranking';

const OUTDATED_NOTE = 'For an earlier ZIP or mileage';

export function getAskingPriceCell({ askingPrice }: ComparedVehicle): ComparisonCell {
  if (askingPrice === null) return { text: null, note: 'Not entered' };
  return { text: formatDollars(askingPrice), scoreRange: createExactRange(-askingPrice) };
}

/** A value is not ranked: a higher one is better for a seller and worse for a buyer. */
export function getValueCell({ market, outdatedSections }: ComparedVehicle): ComparisonCell | null {
  if (!market) return null;
  const { retail, scope } = getMarketValues(market);
  const note = outdatedSections.includes('market')
    ? OUTDATED_NOTE
    : joinDetails([
        scope === 'national' && 'National',
        market.isMileageAssumed && 'Mileage assumed',
      ]);
  return { text: formatDollars(retail), note };
}

export function getVerdictCell(vehicle: ComparedVehicle): ComparisonCell | null {
  const { market, verdict, askingPrice, isMileageAssumed, outdatedSections } = vehicle;
  if (!market) return null;
  if (askingPrice === null) return { text: null, note: 'Needs a price' };
  if (isMileageAssumed) return { text: null, note: 'Needs mileage' };
  if (!verdict || outdatedSections.includes('market')) {
    return { text: null, note: 'Needs a refresh' };
  }

  const { difference, label, rating, scope } = verdict;
  const arrow = difference < 0 ? '↓' : '↑';
  return {
    text: `${difference === 0 ? '' : arrow}${formatDollars(Math.abs(difference))}`,
    note: label,
    // An unusually low price is a warning, not an advantage.
    scoreRange: rating === 'unusuallyLow' ? undefined : createExactRange(-difference),
    basis: scope,
  };
}

export function getCostCell(vehicle: ComparedVehicle): ComparisonCell | null {
  const { cost, costInputs, priceSource, isMileageAssumed, outdatedSections } = vehicle;
  if (!cost || cost.total === 0) return null;

  const text = formatDollars(cost.monthlyAverage);
  if (cost.missingParts.length > 0) {
    return { text: `${text}+`, note: `Without ${formatList(cost.missingParts)}` };
  }
  if (outdatedSections.length > 0) return { text, note: OUTDATED_NOTE };

  const { milesPerYear = DEFAULT_MILES_PER_YEAR, isCashPurchase, coverageLevel } = costInputs;
  const assumedInputs = [
    ...(priceSource === 'local' || priceSource === 'national' ? ['price'] : []),
    ...(isMileageAssumed ? ['mileage'] : []),
  ];
  const basis = joinDetails([
    isCashPurchase && 'No loan',
    coverageLevel &&
      coverageLevel !== vehicle.defaultCoverageLevel &&
      `With ${coverageLevel} coverage`,
    milesPerYear !== DEFAULT_MILES_PER_YEAR && `${formatCompact(milesPerYear)} mi a year`,
  ]);
  return {
    text,
    note: joinDetails([basis, assumedInputs.length > 0 && `Assumes ${formatList(assumedInputs)}`]),
    scoreRange: createExactRange(-Math.round(cost.monthlyAverage)),
    basis,
  };
}
