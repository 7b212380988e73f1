import { hasValidCheckDigit } from './checkDigit';

const LOOK_ALIKE_PAIRS = ['5S', '8B', '2Z', '6G', '0D', 'UV'];

/** Replaces the letters that no VIN contains with the digits that they resemble. */
export function replaceForbiddenLetters(text: string): string {
  return text.replaceAll('I', '1').replace(/[OQ]/g, '0');
}

function replaceWithLookAlike(vin: string, index: number): string {
  const character = vin.charAt(index);
  const lookAlike = LOOK_ALIKE_PAIRS.find(pair => pair.includes(character))?.replace(character, '');
  return vin.slice(0, index) + (lookAlike ?? character) + vin.slice(index + 1);
}

/** The last four characters of a US VIN are digits, and its year code is never 0, U or Z. */
export function hasUsVinStructure(vin: string): boolean {
  return /^.{9}[^0UZ].{3}\d{4}$/.test(vin);
}

/** Returns the valid VINs that differ from `mistypedVin` by one look-alike character. */
export function suggestCorrections(mistypedVin: string): string[] {
  return [...mistypedVin]
    .map((_, index) => replaceWithLookAlike(mistypedVin, index))
    .filter(hasUsVinStructure)
    .filter(hasValidCheckDigit);
}
