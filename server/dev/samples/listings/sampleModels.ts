import { SAMPLE_VINS } from '../sampleVehicles.ts';
import { SAMPLE_PAINTS, type SamplePalette } from './samplePaints.ts';
import type { SampleArt } from './samplePhotos.ts';

/** One sample vehicle and its market. Every price and mileage is invented. */
export interface SampleModel {
  vin: string;
  art: SampleArt;
  paints: SamplePalette;
  mileage: number;
  askingPrice: number;
  /** The national price of this year and trim at `mileage`. */
  typicalPrice: number;
  listingsPerMetro: number;
  /** Price factors of the comparables, by VIN positions 1-8. */
  trimFactors: Record<string, number>;
  /** The model years of the comparables, relative to this VIN's. */
  yearOffsets?: number[];
  /** Adds an ended listing at another dealer. */
  earlierMileage?: number;
}

export const SAMPLE_MODELS: SampleModel[] = [
  {
    vin: SAMPLE_VINS.accord,
    art: 'sedan',
    paints: SAMPLE_PAINTS.accord,
    mileage: 58_200,
    askingPrice: 20_900,
    typicalPrice: 21_700,
    listingsPerMetro: 22,
    trimFactors: { '1HGCV1F3': 1, '1HGCV1F1': 0.9, '1HGCV1F4': 1.02, '1HGCV1F5': 1.09 },
    earlierMileage: 53_900,
  },
  {
    vin: SAMPLE_VINS.camry,
    art: 'sedan',
    paints: SAMPLE_PAINTS.camry,
    mileage: 61_400,
    askingPrice: 22_995,
    typicalPrice: 22_400,
    listingsPerMetro: 18,
    trimFactors: { '4T1G11AK': 1, '4T1C11AK': 0.94, '4T1F11AK': 1.11, '4T1K61AK': 1.19 },
  },
  {
    vin: SAMPLE_VINS.rav4,
    art: 'suv',
    paints: SAMPLE_PAINTS.rav4,
    mileage: 54_800,
    askingPrice: 24_490,
    typicalPrice: 26_100,
    listingsPerMetro: 18,
    trimFactors: { '2T3P1RFV': 1, '2T3F1RFV': 0.92, '2T3N1RFV': 1.16 },
  },
  {
    vin: SAMPLE_VINS.grandCherokee,
    art: 'suv',
    paints: SAMPLE_PAINTS.grandCherokee,
    mileage: 78_450,
    askingPrice: 17_495,
    typicalPrice: 18_300,
    listingsPerMetro: 12,
    trimFactors: { '1C4RJFBG': 1, '1C4RJFAG': 0.9, '1C4RJFCG': 1.14 },
    earlierMileage: 104_300,
  },
  {
    vin: SAMPLE_VINS.outback,
    art: 'wagon',
    paints: SAMPLE_PAINTS.outback,
    mileage: 66_900,
    askingPrice: 22_750,
    typicalPrice: 22_900,
    listingsPerMetro: 10,
    trimFactors: { '4S4BTANC': 1, '4S4BTACC': 0.9, '4S4BTAPC': 1.07 },
    yearOffsets: [0, 0, 1],
  },
  {
    vin: SAMPLE_VINS.v60,
    art: 'wagon',
    paints: SAMPLE_PAINTS.v60,
    mileage: 49_300,
    askingPrice: 27_900,
    typicalPrice: 25_400,
    listingsPerMetro: 4,
    trimFactors: { YV1102EK: 1, YV1102EM: 1.08, YV1102EL: 1.11 },
  },
  {
    vin: SAMPLE_VINS.f150,
    art: 'pickup',
    paints: SAMPLE_PAINTS.f150,
    mileage: 72_600,
    askingPrice: 29_850,
    typicalPrice: 30_200,
    listingsPerMetro: 18,
    trimFactors: { '1FTEW1EP': 1, '1FTEW1E5': 1.07, '1FTEW1CP': 0.89 },
  },
  {
    vin: SAMPLE_VINS.prius,
    art: 'hatchback',
    paints: SAMPLE_PAINTS.prius,
    mileage: 81_200,
    askingPrice: 18_995,
    typicalPrice: 19_400,
    listingsPerMetro: 8,
    trimFactors: { JTDKARFU: 1 },
  },
  {
    vin: SAMPLE_VINS.rav4Prime,
    art: 'suv',
    paints: SAMPLE_PAINTS.rav4Prime,
    mileage: 41_700,
    askingPrice: 32_400,
    typicalPrice: 31_900,
    listingsPerMetro: 5,
    trimFactors: { JTMAB3FV: 1, JTMEB3FV: 1.12 },
    yearOffsets: [0, 0, 1],
  },
  {
    vin: SAMPLE_VINS.model3,
    art: 'sedan',
    paints: SAMPLE_PAINTS.model3,
    mileage: 52_300,
    askingPrice: 22_490,
    typicalPrice: 23_300,
    listingsPerMetro: 12,
    trimFactors: { '5YJ3E1EB': 1, '5YJ3E1EA': 0.86, '5YJ3E1EC': 1.12 },
  },
  {
    vin: SAMPLE_VINS.telluride,
    art: 'suv',
    paints: SAMPLE_PAINTS.telluride,
    mileage: 19_800,
    askingPrice: 41_900,
    typicalPrice: 41_200,
    listingsPerMetro: 8,
    trimFactors: { '5XYP5DGC': 1, '5XYP3DGC': 0.91, '5XYP6DGC': 0.84 },
    yearOffsets: [-1, 0, 0],
  },
  {
    vin: SAMPLE_VINS.accord2003,
    art: 'coupe',
    paints: SAMPLE_PAINTS.accord2003,
    mileage: 168_500,
    askingPrice: 4_495,
    typicalPrice: 4_700,
    listingsPerMetro: 2,
    trimFactors: { '1HGCM826': 1 },
    yearOffsets: [0, 0, 1],
  },
];
