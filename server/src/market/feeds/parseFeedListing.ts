import type { Vehicle } from '../../decoder/vehicleSchema.ts';
import { vinSchema } from '../../reports/reportSchemas.ts';
import type { ListedPaint } from '../paint/resolvePaint.ts';
import type { ListingLocation, ListingLocator } from './createListingLocator.ts';
import { type DecodedColumns, getDecodedColumns } from './decodeListings.ts';
import type { FeedRow } from './feedColumns.ts';
import type { DateParser } from './parseFeedDate.ts';
import { parseFeedNumber } from './parseFeedNumber.ts';
import { cleanName, cleanText, parsePhotoUrls, parseWebUrl } from './parseFeedText.ts';

export interface FeedListing extends DecodedColumns, ListingLocation, ListedPaint {
  vin: string;
  price: number | null;
  mileage: number | null;
  isNew: boolean;
  dealerName: string | null;
  url: string | null;
  historyReportUrl: string | null;
  inStockDate: string | null;
  inServiceDate: string | null;
  photoUrls: string[];
}

export type SkipReason = 'invalid VIN' | 'invalid price' | 'invalid mileage' | 'sold';

export interface FeedContext {
  decodeVin(vin: string): Vehicle | null;
  locateListing: ListingLocator;
  parseDate: DateParser;
  defaultDealerName: string | null;
  currentYear: number;
}

/** A lower figure is a teaser or a monthly payment. */
const MIN_PRICE = 500;
const MAX_PRICE = 5_000_000;
/** Dealer systems write this value for an unknown price or mileage. */
const UNKNOWN_VALUE = 999_999;
const MAX_DELIVERY_MILEAGE = 200;
const KILOMETERS_PER_MILE = 1.609344;

const SOLD_PATTERN = /^(sold|unavailable|not[ _]available|out[ _]of[ _]stock)$/i;
const NEW_PATTERN = /^(n|new)$/i;
const USED_PATTERN = /^(u|used|c|cpo|certified.*|pre[ -]?owned)$/i;
const TRUE_PATTERN = /^(1|y|yes|t|true|new)$/i;

export function parseVin(row: FeedRow): string | undefined {
  return vinSchema.safeParse(row.getValue('vin')).data;
}

/** HomeNet and others leave 0 in the price columns that a dealer does not use. */
function parsePrice(row: FeedRow): number | null {
  const prices = row.getValues('price').flatMap(text => parseFeedNumber(text) ?? []);
  const price = prices.find(value => value >= MIN_PRICE && value !== UNKNOWN_VALUE);
  if (price !== undefined) return Math.round(price);
  return prices.some(Number.isNaN) ? NaN : null;
}

export function parseMileage(row: FeedRow): number | null {
  const mileageText = row.getValue('mileage');
  const distance = parseFeedNumber(mileageText ?? row.getValue('kilometers') ?? '');
  if (distance === null || distance === UNKNOWN_VALUE) return null;

  const isMetric = !mileageText || /km|kilomet/i.test(row.getValue('mileageUnit') ?? mileageText);
  return Math.round(isMetric ? distance / KILOMETERS_PER_MILE : distance);
}

function parseIsNew(row: FeedRow): boolean | undefined {
  for (const condition of row.getValues('condition')) {
    if (NEW_PATTERN.test(condition)) return true;
    if (USED_PATTERN.test(condition)) return false;
  }
  const flag = row.getValue('isNew');
  return flag === undefined ? undefined : TRUE_PATTERN.test(flag);
}

function parsePaint(row: FeedRow): ListedPaint {
  const paintCode = row.getValue('paintCode')?.toUpperCase() ?? '';
  const hexDigits = /^#?([0-9a-f]{6})$/i.exec(row.getValue('paintHex') ?? '')?.[1];
  return {
    paintName: cleanName(row.getValues('paintName').find(name => !/^other$/i.test(name))),
    paintCode: /^[A-Z0-9][A-Z0-9 /-]{0,19}$/.test(paintCode) ? paintCode : null,
    paintHex: hexDigits ? `#${hexDigits.toUpperCase()}` : null,
  };
}

/** Returns the listing in `row`, or the reason why the row is skipped. */
export function parseFeedListing(row: FeedRow, context: FeedContext): FeedListing | SkipReason {
  const vin = parseVin(row);
  const price = parsePrice(row);
  const mileage = parseMileage(row);
  if (vin === undefined) return 'invalid VIN';
  if (row.getValues('availability').some(value => SOLD_PATTERN.test(value))) return 'sold';
  if (Number.isNaN(price) || (price ?? 0) > MAX_PRICE) return 'invalid price';
  if (Number.isNaN(mileage) || (mileage ?? 0) > UNKNOWN_VALUE) return 'invalid mileage';

  const vehicle = context.decodeVin(vin);
  const isCurrentModel = vehicle !== null && vehicle.year >= context.currentYear - 1;
  const isNew = parseIsNew(row) ?? (isCurrentModel && (mileage ?? 0) <= MAX_DELIVERY_MILEAGE);
  return {
    vin,
    price,
    // On a used car, 0 or 1 means that the dealer did not enter the mileage.
    mileage: isNew || (mileage ?? 0) > 1 ? mileage : null,
    isNew,
    dealerName: cleanText(row.getValue('dealerName')) ?? context.defaultDealerName,
    url: parseWebUrl(row.getValue('url')),
    historyReportUrl: parseWebUrl(row.getValue('historyReportUrl')),
    inStockDate: context.parseDate(row.getValue('inStockDate')),
    inServiceDate: context.parseDate(row.getValue('inServiceDate')),
    photoUrls: parsePhotoUrls(row.getValues('photoUrls')),
    ...getDecodedColumns(vehicle),
    ...context.locateListing(row),
    ...parsePaint(row),
  };
}
