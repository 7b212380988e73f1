export const VIN_LENGTH = 17;

const VIN_FORMAT = /^[A-HJ-NPR-Z0-9]{17}$/;
const CHECK_DIGIT_INDEX = 8;
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];

/** The characters of each value from 0 to 9, as 49 CFR 565.15 assigns them. */
const CHARACTERS_BY_VALUE = '0 1AJ 2BKS 3CLT 4DMU 5ENV 6FW 7GPX 8HY 9RZ'.split(' ');

/** Whether `text` is 17 upper-case letters and digits without I, O or Q. */
export function hasVinFormat(text: string): boolean {
  return VIN_FORMAT.test(text);
}

/** Returns the character that position 9 of `vin` must hold. */
export function calculateCheckDigit(vin: string): string {
  const weightedSum = POSITION_WEIGHTS.reduce((total, weight, index) => {
    const value = CHARACTERS_BY_VALUE.findIndex(group => group.includes(vin.charAt(index)));
    return total + weight * value;
  }, 0);
  const remainder = weightedSum % 11;
  return remainder === 10 ? 'X' : String(remainder);
}

export function hasValidCheckDigit(text: string): boolean {
  return hasVinFormat(text) && text[CHECK_DIGIT_INDEX] === calculateCheckDigit(text);
}
