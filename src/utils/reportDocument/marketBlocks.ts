import type { DealerListing } from '../../services/api/generated/schema';
import type { Block } from '../documents/page';
import { formatCount, formatDollars, formatMiles, formatOptional, joinDetails } from '../format';
import { describeListingStatus } from '../market/dealerListings';
import {
  describeEstimate,
  describeSearchArea,
  formatDollarRange,
  getMarketValues,
} from '../market/marketValues';
import { getPriceVerdict, type PriceVerdict } from '../market/priceVerdict';
import { createSection } from './createSection';
import { createFigureRow, createParagraph } from './reportBlocks';
import type { ReportFacts } from './reportFacts';
import { createTable } from './reportTable';

const MAX_COMPARABLE_COUNT = 5;
const MAX_LISTING_COUNT = 3;

function describeVerdict({ label, difference, scope, advice }: PriceVerdict): string {
  const direction = difference < 0 ? 'under' : 'over';
  return `${label}: ${formatDollars(Math.abs(difference))} ${direction} ${scope} retail. ${advice ?? ''}`;
}

export function createValueBlock({ sections, askingPrice, enteredMileage }: ReportFacts): Block {
  return createSection(sections, 'market', market => {
    const { scope, retail, low, high, privateSale, tradeIn } = getMarketValues(market);
    const verdict = getPriceVerdict(market, { askingPrice, mileage: enteredMileage });
    const rows = market.comparables.slice(0, MAX_COMPARABLE_COUNT).map(comparable => ({
      label: joinDetails([comparable.year, comparable.trim, comparable.dealerName]),
      detail: formatMiles(comparable.mileage),
      value: formatDollars(comparable.price),
    }));
    return [
      createFigureRow([
        { label: `Dealer retail, ${scope}`, value: formatDollars(retail) },
        { label: 'Private sale', value: formatDollars(privateSale) },
        { label: 'Trade-in', value: formatDollars(tradeIn) },
      ]),
      createParagraph(formatOptional(verdict, describeVerdict), 'strong'),
      createParagraph(
        joinDetails([
          describeEstimate(market),
          `Likely retail ${formatDollarRange(low, high)}`,
          describeSearchArea(market),
        ]),
      ),
      createTable(rows, market.compCount, 'nearby listing'),
    ];
  });
}

function describeListing(listing: DealerListing): string {
  return joinDetails([
    listing.source,
    describeListingStatus(listing),
    `${formatCount(listing.daysListed, 'day')} listed`,
    listing.totalPriceCut > 0 && `Cut ${formatDollars(listing.totalPriceCut)}`,
  ]);
}

export function createListingsBlock({ sections }: ReportFacts): Block {
  return createSection(sections, 'listings', ({ dealerListings }) => {
    const rows = dealerListings.slice(0, MAX_LISTING_COUNT).map(listing => ({
      label: describeListing(listing),
      detail: formatOptional(listing.mileage, formatMiles) ?? '',
      value: formatOptional(listing.price, formatDollars) ?? 'No price',
    }));
    return [createTable(rows, dealerListings.length, 'listing')];
  });
}
