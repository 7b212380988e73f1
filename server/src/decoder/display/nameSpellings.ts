/** Makers' own spellings of names that vPIC writes in several cases. */
const SPELLINGS = [
  '4Motion',
  '4xe',
  'Base',
  'BlueTEC',
  'C-Max',
  'Crosstrek',
  'Electric',
  'EX-L',
  'FHEV',
  'GranTurismo',
  'IROC',
  'Line',
  'LXi',
  'MHEV',
  'NISMO',
  'PHEV',
  'Plus',
  'ProMaster',
  'PZEV',
  'Sport',
  'Sportback',
  'SULEV',
  'Supercharged',
  'Tech',
  'TFSI',
  'Turbo',
  'ULEV',
  'VIII',
];

/** Abbreviated or misspelled words of trim names, in upper case, and their display text. */
export const TRIM_ABBREVIATIONS: Record<string, string> = {
  ADV: 'Advance',
  BLK: 'Black',
  DELUX: 'Deluxe',
  EXL: 'EX-L',
  GC: 'Gran Coupe',
  LONESTAR: 'Lone Star',
  LTD: 'Limited',
  OFFROAD: 'Off-Road',
  PERFOMANCE: 'Performance',
  PREM: 'Premium',
  PRM: 'Premium',
  RSV: 'Reserve',
  STD: 'Base',
  TOURISMO: 'Turismo',
  TRG: 'Touring',
  VSPORT: 'V-Sport',
};

/** The display spelling of a word in a model or trim name, by the word in upper case. */
export const NAME_SPELLINGS: ReadonlyMap<string, string> = new Map(
  SPELLINGS.map(word => [word.toUpperCase(), word]),
);

/** Spellings that span more than one word. */
export const PHRASE_SPELLINGS: [pattern: RegExp, replacement: string][] = [
  [/[- ]?\b4[- ]?M(?:atic)?\b/i, ' 4MATIC'],
  [/\b4[- ]Motion/i, '4Motion'],
  [/\bAuto[- ]?bio(?:graphy)?\b/i, 'Autobiography'],
  [/\bSuper charged/i, 'Supercharged'],
  [/ ?Bi-T(?:urbo)?\b/i, ' Biturbo'],
  [/\b(Grand|Trans) AM\b/, '$1 Am'],
  [/\b([sx]Drive) e?(?=\d)/, '$1'],
  [/-(V\d)$/, ' $1'],
  [/\bTown and Country/i, 'Town & Country'],
];
