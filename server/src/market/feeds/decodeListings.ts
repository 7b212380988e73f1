import { gt } from 'drizzle-orm';
import { listings } from '../../database/catalogSchema/listings.ts';
import type { Database } from '../../database/openDatabase.ts';
import { createVinDecoder } from '../../decoder/createVinDecoder.ts';
import type { Vehicle } from '../../decoder/vehicleSchema.ts';
import { refitValuations } from '../valuation/refitValuations.ts';

const BATCH_SIZE = 10_000;

export const DECODED_COLUMNS = 'make, model, year, series, trim, display_trim, body_type';
export const DECODED_VALUES = '@make, @model, @year, @series, @trim, @displayTrim, @bodyType';

export type DecodedColumns = Pick<
  typeof listings.$inferSelect,
  'make' | 'model' | 'year' | 'series' | 'trim' | 'displayTrim' | 'bodyType'
>;

export function getDecodedColumns(vehicle: Vehicle | null): DecodedColumns {
  const { make = null, model = null, year = null, series = null, trim = null } = vehicle ?? {};
  const { displayTrim = null, bodyType = null } = vehicle ?? {};
  return { make, model, year, series, trim, displayTrim, bodyType };
}

/**
 * Decodes every listing again and refits the values. Call it inside the transaction of a vPIC
 * import: vPIC renames models, and a report finds its comparables by name.
 */
export function decodeListings(catalog: Database, now: Date): void {
  const { decodeVin } = createVinDecoder(catalog, () => now);
  const updateListing = catalog.$client.prepare<DecodedColumns & { id: number }>(`
    UPDATE listings SET (${DECODED_COLUMNS}) = (${DECODED_VALUES})
    WHERE id = @id AND (${DECODED_COLUMNS}) IS NOT (${DECODED_VALUES})`);

  let lastId: number | undefined = 0;
  while (lastId !== undefined) {
    const batch: { id: number; vin: string }[] = catalog
      .select({ id: listings.id, vin: listings.vin })
      .from(listings)
      .where(gt(listings.id, lastId))
      .orderBy(listings.id)
      .limit(BATCH_SIZE)
      .all();
    for (const { id, vin } of batch) {
      updateListing.run({ id, ...getDecodedColumns(decodeVin(vin)) });
    }
    lastId = batch.at(-1)?.id;
  }
  refitValuations(catalog, now);
}
