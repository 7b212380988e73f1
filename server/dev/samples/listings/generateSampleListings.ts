import { SAMPLE_VINS } from '../sampleVehicles.ts';
import { buildSampleVin } from './buildSampleVin.ts';
import { createRandom, type Random } from './createRandom.ts';
import { listDealersByMetro, type SampleDealer } from './sampleDealers.ts';
import { SAMPLE_MODELS, type SampleModel } from './sampleModels.ts';
import type { SamplePaint } from './samplePaints.ts';
import { SAMPLE_VIEW_COUNT, type SampleArt } from './samplePhotos.ts';

export interface SampleListing {
  vin: string;
  art: SampleArt;
  paint: SamplePaint;
  dealer: SampleDealer;
  mileage: number;
  finalPrice: number;
  /** Dollars by which the price drops from one snapshot to the next. */
  priceCut: number;
  listedDaysAgo: number;
  lastSeenDaysAgo: number;
  photoCount: number;
  hasHistoryReport: boolean;
}

const RANDOM_SEED = 20_270_108;
const FIRST_SERIAL_NUMBER = 90_000;
const LOG_PRICE_PER_YEAR = 0.06;
const LOG_PRICE_PER_MILE = -0.04 / 10_000;

const CURRENT_DEALER = { name: 'Sample Motors', zip: '30341' };
const EARLIER_DEALER = { name: 'Example Auto Group', zip: '37203' };

function listOwnListings(model: SampleModel): SampleListing[] {
  const currentListing: SampleListing = {
    vin: model.vin,
    art: model.art,
    paint: model.paints[0],
    dealer: CURRENT_DEALER,
    mileage: model.mileage,
    finalPrice: model.askingPrice,
    priceCut: Math.round(model.askingPrice / 4000) * 100,
    // One listing spans all snapshots, because the importer refuses an empty one.
    listedDaysAgo: model.vin === SAMPLE_VINS.accord2003 ? 190 : 47,
    lastSeenDaysAgo: 0,
    photoCount: SAMPLE_VIEW_COUNT,
    hasHistoryReport: model.vin !== SAMPLE_VINS.accord2003,
  };
  if (model.earlierMileage === undefined) return [currentListing];

  const earlierListing = {
    ...currentListing,
    dealer: EARLIER_DEALER,
    mileage: model.earlierMileage,
    finalPrice: calculatePrice(model, model.earlierMileage, 1.03),
    listedDaysAgo: 190,
    lastSeenDaysAgo: 165,
    photoCount: 2,
  };
  return [earlierListing, currentListing];
}

/** The result ends in 95, as dealers' prices often do. */
function calculatePrice(model: SampleModel, mileage: number, priceFactor: number): number {
  const mileageFactor = Math.exp(LOG_PRICE_PER_MILE * (mileage - model.mileage));
  return Math.round((model.typicalPrice * mileageFactor * priceFactor) / 100) * 100 - 5;
}

interface Metro {
  dealers: SampleDealer[];
  priceFactor: number;
}

function generateComparables(model: SampleModel, metros: Metro[], random: Random): SampleListing[] {
  const { drawFactor, pickItem } = random;
  return metros
    .flatMap(metro => Array<Metro>(model.listingsPerMetro).fill(metro))
    .map((metro, index) => {
      const [prefix, trimFactor] = pickItem(Object.entries(model.trimFactors));
      const yearOffset = pickItem(model.yearOffsets ?? [-1, 0, 0, 0, 1]);
      const mileage = Math.round((model.mileage - 7000 * yearOffset) * drawFactor(0.28));
      const yearFactor = Math.exp(LOG_PRICE_PER_YEAR * yearOffset);
      const priceFactor = metro.priceFactor * trimFactor * yearFactor * drawFactor(0.05);
      const serialNumber = FIRST_SERIAL_NUMBER + index;
      return {
        vin: buildSampleVin(model.vin, { prefix, yearOffset, serialNumber }),
        art: model.art,
        paint: pickItem(model.paints),
        dealer: pickItem(metro.dealers),
        mileage,
        finalPrice: calculatePrice(model, mileage, priceFactor),
        priceCut: pickItem([0, 0, 300, 500]),
        listedDaysAgo: pickItem([1, 3, 5, 6, 8, 12, 17, 23, 31, 44]),
        lastSeenDaysAgo: 0,
        photoCount: 3,
        hasHistoryReport: pickItem([true, false]),
      };
    });
}

/** Returns the listings of the sample VINs, and of their comparables in every metro area. */
export function generateSampleListings(): SampleListing[] {
  const random = createRandom(RANDOM_SEED);
  const metros = listDealersByMetro().map(dealers => ({
    dealers,
    priceFactor: random.drawFactor(0.02),
  }));
  return SAMPLE_MODELS.flatMap(model => [
    ...listOwnListings(model),
    ...generateComparables(model, metros, random),
  ]);
}
