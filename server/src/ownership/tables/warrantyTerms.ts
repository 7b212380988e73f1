// US new-vehicle warranty terms, from two compilations of the makers' warranty pages.
// Corrosion terms are the current ones; applying them to earlier model years is an assumption.

/** The model years that the compilations cover. */
export const SOURCED_YEARS = { first: 2012, last: 2027 };

/** A null `miles` is unlimited. */
export type Term = [months: number, miles: number | null];

export interface WarrantyTerms {
  basic?: Term;
  powertrain?: Term;
  laterOwnerPowertrain?: Term;
  corrosion?: Term;
  battery?: Term;
}

export interface WarrantyException extends WarrantyTerms {
  makes: string[];
  fromYear?: number;
  toYear?: number;
  /** Matched against the model, series and trim. */
  namePattern?: RegExp;
  powertrainType?: 'diesel' | 'electric';
  /** Marks terms that neither compilation has. */
  isAssumed?: boolean;
}

/** An assumption, for a hybrid or EV whose make has no `battery` term. */
export const TYPICAL_BATTERY_TERM: Term = [96, 100_000];

/** An assumption, for a make with no `corrosion` term. */
export const TYPICAL_CORROSION_TERM: Term = [48, 50_000];

const MAINSTREAM: WarrantyTerms = {
  basic: [36, 36_000],
  powertrain: [60, 60_000],
  corrosion: [60, null],
};
const GENERAL_MOTORS: WarrantyTerms = { ...MAINSTREAM, corrosion: [72, 100_000] };
const PREMIUM: WarrantyTerms = { basic: [48, 50_000], powertrain: [72, 70_000] };
const FOUR_YEAR: WarrantyTerms = { basic: [48, 50_000], powertrain: [48, 50_000] };
const FIVE_YEAR: WarrantyTerms = { basic: [60, 60_000], powertrain: [60, 60_000] };
const EUROPEAN: WarrantyTerms = { ...FOUR_YEAR, corrosion: [144, null] };
const EXOTIC: WarrantyTerms = { basic: [36, null], powertrain: [36, null] };
const TEN_YEAR: WarrantyTerms = {
  basic: [60, 60_000],
  powertrain: [120, 100_000],
  laterOwnerPowertrain: [60, 60_000],
};

/** The current terms, by vPIC make. */
export const WARRANTY_TERMS_BY_MAKE: Record<string, WarrantyTerms> = {
  ACURA: { ...PREMIUM, corrosion: [60, null] },
  'ALFA ROMEO': FOUR_YEAR,
  'ASTON MARTIN': EXOTIC,
  AUDI: EUROPEAN,
  BENTLEY: EXOTIC,
  BMW: EUROPEAN,
  BUICK: GENERAL_MOTORS,
  CADILLAC: { ...PREMIUM, corrosion: [72, 100_000] },
  CHEVROLET: GENERAL_MOTORS,
  CHRYSLER: MAINSTREAM,
  DODGE: MAINSTREAM,
  FERRARI: EXOTIC,
  FIAT: FOUR_YEAR,
  FORD: MAINSTREAM,
  GENESIS: { ...TEN_YEAR, corrosion: [84, null] },
  GMC: GENERAL_MOTORS,
  HONDA: MAINSTREAM,
  HYUNDAI: { ...TEN_YEAR, corrosion: [84, null] },
  INEOS: FIVE_YEAR,
  INFINITI: { ...PREMIUM, basic: [48, 60_000], corrosion: [84, null] },
  JAGUAR: FIVE_YEAR,
  JEEP: MAINSTREAM,
  KIA: { ...TEN_YEAR, corrosion: [60, 100_000] },
  LAMBORGHINI: EXOTIC,
  'LAND ROVER': FOUR_YEAR,
  LEXUS: { ...PREMIUM, corrosion: [72, null] },
  LINCOLN: { ...PREMIUM, corrosion: [60, null] },
  LOTUS: { basic: [36, 36_000], powertrain: [36, 36_000] },
  LUCID: { basic: [48, 50_000], battery: [96, 100_000] },
  MASERATI: FOUR_YEAR,
  MAZDA: MAINSTREAM,
  MCLAREN: EXOTIC,
  'MERCEDES-BENZ': FOUR_YEAR,
  MINI: EUROPEAN,
  MITSUBISHI: { ...TEN_YEAR, corrosion: [84, 100_000] },
  NISSAN: MAINSTREAM,
  POLESTAR: { basic: [48, 50_000], battery: [96, 100_000] },
  PORSCHE: EUROPEAN,
  RAM: MAINSTREAM,
  RIVIAN: { basic: [48, 50_000] },
  'ROLLS-ROYCE': { basic: [48, null], powertrain: [48, null] },
  SCION: MAINSTREAM,
  SMART: FOUR_YEAR,
  SUBARU: MAINSTREAM,
  SUZUKI: { basic: [36, 36_000], powertrain: [84, 100_000] },
  TESLA: { basic: [48, 50_000], corrosion: [144, null], battery: [96, 100_000] },
  TOYOTA: MAINSTREAM,
  VINFAST: { basic: [120, 125_000], battery: [120, null] },
  VOLKSWAGEN: { ...FOUR_YEAR, corrosion: [84, 100_000] },
  VOLVO: EUROPEAN,
};

/** Each matching row overrides the make's terms and the rows before it. */
export const WARRANTY_EXCEPTIONS: WarrantyException[] = [
  {
    makes: ['CHEVROLET', 'GMC', 'CHRYSLER', 'DODGE', 'JEEP', 'RAM'],
    toYear: 2015,
    powertrain: [60, 100_000],
  },
  { makes: ['CHEVROLET'], namePattern: /\bBolt\b/i, battery: [96, 100_000] },
  { makes: ['BUICK'], toYear: 2019, ...PREMIUM },
  { makes: ['BUICK', 'CADILLAC'], toYear: 2012, powertrain: [60, 100_000] },
  { makes: ['JAGUAR'], toYear: 2015, ...FOUR_YEAR },
  {
    makes: ['MITSUBISHI'],
    namePattern: /Lancer.*(Evo|Ralliart)/i,
    basic: [36, 36_000],
    powertrain: [60, 60_000],
  },
  { makes: ['VOLKSWAGEN'], toYear: 2017, basic: [36, 36_000], powertrain: [60, 60_000] },
  {
    makes: ['VOLKSWAGEN'],
    fromYear: 2018,
    toYear: 2019,
    basic: [72, 72_000],
    powertrain: [72, 72_000],
  },
  {
    makes: ['TESLA'],
    namePattern: /Model [3Y].*(Long Range|Performance|Premium)/i,
    battery: [96, 120_000],
  },
  { makes: ['TESLA'], fromYear: 2020, namePattern: /Model [SX]/i, battery: [96, 150_000] },
  {
    makes: ['TESLA'],
    toYear: 2019,
    namePattern: /Model [SX]/i,
    battery: [96, null],
    isAssumed: true,
  },
  { makes: ['TOYOTA'], fromYear: 2020, battery: [120, 150_000] },
  { makes: ['LEXUS'], fromYear: 2020, battery: [120, 150_000], isAssumed: true },
  {
    makes: ['TOYOTA', 'LEXUS'],
    powertrainType: 'electric',
    battery: TYPICAL_BATTERY_TERM,
    isAssumed: true,
  },
  {
    makes: ['FORD', 'CHEVROLET', 'GMC', 'RAM'],
    powertrainType: 'diesel',
    namePattern: /F-[2-5]50|Silverado|Sierra|[2-5]500/i,
    powertrain: [60, 100_000],
    isAssumed: true,
  },
];
