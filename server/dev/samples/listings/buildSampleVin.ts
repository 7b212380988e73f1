const YEAR_CODES = '123456789ABCDEFGHJKLMNPRSTVWXY';
/** A character's check digit value is its index here, modulo 10. */
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];

interface VinVariation {
  /** Positions 1-8. */
  prefix: string;
  yearOffset: number;
  /** Positions 13-17. */
  serialNumber: number;
}

/** Returns a VIN from the plant of `baseVin`, with a valid check digit. */
export function buildSampleVin(baseVin: string, variation: VinVariation): string {
  const { prefix, yearOffset, serialNumber } = variation;
  const yearCode = YEAR_CODES.charAt(YEAR_CODES.indexOf(baseVin.charAt(9)) + yearOffset);
  const suffix = `${yearCode}${baseVin.slice(10, 12)}${String(serialNumber).padStart(5, '0')}`;
  const characters = `${prefix}0${suffix}`;
  const weightedSum = WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (TRANSLITERATION.indexOf(characters.charAt(index)) % 10),
    0,
  );
  return `${prefix}${'0123456789X'.charAt(weightedSum % 11)}${suffix}`;
}
