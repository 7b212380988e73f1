import { locateZip } from '../geography/locateZip.ts';
import { parseZip } from '../market/feeds/createListingLocator.ts';
import type { FeedRow } from '../market/feeds/feedColumns.ts';
import { parseMileage } from '../market/feeds/parseFeedListing.ts';
import type { SectionRequest } from '../reports/defineSection.ts';
import { mileageSchema } from '../reports/reportInputsSchema.ts';

export type ReportRow = Omit<SectionRequest, 'vehicle'> | { error: string };

/** Returns an `error` that names the column if the mileage or ZIP code is present and invalid. */
export function parseReportRow(row: FeedRow): ReportRow {
  const mileageText = row.getValue('mileage') ?? row.getValue('kilometers');
  const mileage = parseMileage(row);
  if (mileageText && !mileageSchema.safeParse(mileage).success) {
    return { error: `invalid mileage "${mileageText}"` };
  }
  const zip = parseZip(row);
  const location = zip ? locateZip(zip) : null;
  if (!location && row.getValue('zip')) return { error: `invalid zip "${row.getValue('zip')}"` };
  return { mileage, location };
}
