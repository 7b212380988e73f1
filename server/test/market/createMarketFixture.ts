import { onTestFinished } from 'vitest';
import { openDatabase } from '../../src/database/openDatabase.ts';
import { locateZip } from '../../src/geography/locateZip.ts';
import { marketSchema } from '../../src/market/marketSchema.ts';
import { createMarketReader } from '../../src/market/marketSection.ts';
import { buildVehicle } from '../support/buildVehicle.ts';
import { createFeedFixture, type FeedRecord } from '../support/createFeedFixture.ts';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.ts';

export const ATLANTA_ZIP = '30301';
/** About 75 miles from Atlanta. */
export const MACON_ZIP = '31201';
export const SEATTLE_ZIP = '98101';

export const BASE_VARIANT = 'CV1F1';
export const PREMIUM_VARIANT = 'CV2F9';
export const OTHER_MODEL_VARIANT = 'FC2F6';

const FIRST_YEAR = 2010;
const YEAR_CODES = 'ABCDEFGHJKLMNPRST';

interface VinOptions {
  year?: number;
  variant?: string;
}

export function buildMarketVin(
  serialNumber: number,
  { year = 2019, variant = BASE_VARIANT }: VinOptions = {},
): string {
  return `1HG${variant}0${YEAR_CODES[year - FIRST_YEAR]}A${String(serialNumber).padStart(6, '0')}`;
}

export const SUBJECT_VIN = buildMarketVin(0);

function decodeVin(vin: string) {
  const trim = vin.includes(PREMIUM_VARIANT) ? 'Touring' : 'LX';
  return buildVehicle({
    vin,
    year: FIRST_YEAR + YEAR_CODES.indexOf(vin.charAt(9)),
    model: vin.includes(OTHER_MODEL_VARIANT) ? 'Civic' : 'Accord',
    trim,
    displayTrim: trim,
  });
}

interface MarketQuery extends VinOptions {
  zip?: string | null;
  mileage?: number | null;
}

/** Listings and requests default to a base 2019 Accord in Atlanta: 50,000 miles and $20,000. */
export function createMarketFixture() {
  const feedFixture = createFeedFixture(decodeVin);
  const appDatabase = openDatabase(createTemporaryDirectory(), 'app');
  onTestFinished(() => {
    appDatabase.$client.close();
  });
  const reader = createMarketReader({ ...feedFixture, appDatabase });
  let serialNumber = 0;

  function readResult({ zip = ATLANTA_ZIP, mileage = 50_000, ...vinOptions }: MarketQuery = {}) {
    const vehicle = decodeVin(buildMarketVin(0, vinOptions));
    return reader({ vehicle, location: zip ? locateZip(zip) : null, mileage });
  }

  return {
    ...feedFixture,
    appDatabase,
    readResult,
    readMarket(query?: MarketQuery) {
      const result = readResult(query);
      return marketSchema.parse(result.status === 'available' ? result.data : result);
    },
    /** Returns `count` records, each with a VIN that no earlier call returned. */
    buildRecords(count: number, record: FeedRecord = {}, vinOptions?: VinOptions): FeedRecord[] {
      return Array.from({ length: count }, () => ({
        VIN: buildMarketVin((serialNumber += 1), vinOptions),
        Zip: ATLANTA_ZIP,
        ...record,
      }));
    },
  };
}

export type MarketFixture = ReturnType<typeof createMarketFixture>;
